import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from './theme';

interface SplitViewProps {
  /** A list, before the main pane. */
  start?: ReactNode;
  /** Usually the map. It takes the room that is left. */
  children: ReactNode;
  /** The chosen item, after the main pane. */
  end?: ReactNode;
}

/** Up to three panes side by side, for screens where `useIsWide` is true. */
export function SplitView({ start, children, end }: SplitViewProps) {
  const styles = useStyles();
  return (
    <View style={styles.split}>
      {start ? (
        <View style={[styles.side, styles.start, !end && styles.alone]}>{start}</View>
      ) : null}
      <View style={styles.main}>{children}</View>
      {end ? <View style={[styles.side, styles.end]}>{end}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  split: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  main: { flex: 1 },
  side: { width: '33%', minWidth: 270, maxWidth: 380, borderColor: colors.divider },
  start: { borderEndWidth: 1 },
  // Rows are made for the width of a phone, and give it up only to a third pane.
  alone: { minWidth: 360 },
  end: { borderStartWidth: 1 },
}));
