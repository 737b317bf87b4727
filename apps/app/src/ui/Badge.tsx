import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { radius, space, useTheme } from './theme';

interface BadgeProps {
  label: string;
  /** A meaning colour, under white text. Without one the badge is grey. */
  fill?: string;
}

export function Badge({ label, fill }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: fill ?? colors.selected }]}>
      <Text variant="caption" color={fill ? 'onFill' : 'text'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
});
