import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '../i18n/useFormat';
import { Text } from './Text';
import { space, themedStyles } from './theme';
import { useTextScale } from './useTextScale';

/** In pixels at normal text size. */
const NARROWEST = 118;

interface StatProps {
  label: string;
  value: number | string;
  danger?: boolean;
}

/** One large figure. It goes inside a `StatRow`. */
export function Stat({ label, value, danger }: StatProps) {
  const styles = useStyles();
  const format = useFormat();
  const textScale = useTextScale();
  return (
    <View accessible style={[styles.stat, { flexBasis: NARROWEST * textScale }]}>
      <Text variant="display" color={danger ? 'danger' : 'text'}>
        {typeof value === 'number' ? format.number(value) : value}
      </Text>
      <Text variant="small" muted>
        {label}
      </Text>
    </View>
  );
}

/** Figures from edge to edge, on as many lines as they need. */
export function StatRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.clip}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Hides the divider after the last figure of each line.
  clip: { overflow: 'hidden' },
  row: { flexDirection: 'row', flexWrap: 'wrap', marginEnd: -1 },
  stat: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingStart: space.lg,
    paddingEnd: space.xs,
    paddingVertical: 10,
    borderEndWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
}));
