import { Pane, type PaneProps } from './Pane';
import { Screen } from './Screen';
import { useIsWide } from './useIsWide';

export interface Embedding {
  /** Beside a map or a list, and not a screen of its own. */
  embedded?: boolean;
  onClose?: () => void;
}

/** A record's detail is the same on a screen of its own and in a `SplitView`. */
export function DetailFrame({ embedded, ...props }: PaneProps & Embedding) {
  // On a narrow screen even an embedded one has the window to itself.
  const level = useIsWide() ? 2 : 1;
  return embedded ? <Pane level={level} {...props} /> : <Screen {...props} />;
}
