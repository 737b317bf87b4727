import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useT } from '../i18n/useT';
import { Text } from './Text';
import { space, useTheme } from './theme';

export function LoadingState({ label }: { label?: string }) {
  const t = useT();
  const { colors } = useTheme();
  return (
    <View role="status" aria-busy style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.textMuted} />
      <Text muted>{label ?? t('ui.loading')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
});
