import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { Pane, type PaneProps } from './Pane';
import { Screen } from './Screen';
import { themedStyles } from './theme';
import { useIsWide } from './useIsWide';

export interface Embedding {
  /** Beside a map or a list, and not a screen of its own. */
  embedded?: boolean;
  onClose?: () => void;
}

interface DetailFrameProps extends PaneProps, Embedding {
  /** Fills the rest of a wide window. On a narrow one it goes where the body has `<MapSlot />`. */
  map?: ReactNode;
}

const SlotContext = createContext<ReactNode>(null);

/** A record's detail is the same on a screen of its own and in a `SplitView`. */
export function DetailFrame({ embedded, map, ...props }: DetailFrameProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  // On a narrow screen even an embedded one has the window to itself.
  if (embedded) return <Pane level={isWide ? 2 : 1} {...props} />;
  return (
    <View style={styles.frame}>
      <View style={isWide ? styles.column : styles.whole}>
        <SlotContext value={isWide ? null : map}>
          <Screen {...props} footerFollows={false} />
        </SlotContext>
      </View>
      {isWide && <View style={styles.ground}>{map}</View>}
    </View>
  );
}

export function MapSlot() {
  return use(SlotContext);
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, flexDirection: 'row' },
  whole: { flex: 1 },
  column: { width: 480, borderEndWidth: 1, borderColor: colors.divider },
  ground: { flex: 1, backgroundColor: colors.surface },
}));
