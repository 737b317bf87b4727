import { View } from 'react-native';

import type { ColorName } from './palette';
import { radius, themedStyles, useTheme } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'info' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
}));
