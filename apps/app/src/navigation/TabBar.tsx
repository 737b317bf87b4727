import { View } from 'react-native';

import { themedStyles } from '../ui/theme';
import { useIsWide } from '../ui/useIsWide';
import { BarItems } from './BarItems';

export function TabBar({ section }: { section: string | undefined }) {
  const styles = useStyles();
  if (useIsWide()) return null;
  return (
    <View role="navigation" style={styles.bar}>
      <BarItems section={section} bar="tab" style={styles.items} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.background },
  items: { flexDirection: 'row' },
}));
