import { Pane, type PaneProps } from './Pane';
import { Screen } from './Screen';

export interface Embedding {
  /** Beside a map or a list, and not a screen of its own. */
  embedded?: boolean;
  onClose?: () => void;
}

/** A record's detail is the same on a screen of its own and in a `SplitView`. */
export function DetailFrame({ embedded, ...props }: PaneProps & Embedding) {
  return embedded ? <Pane {...props} /> : <Screen {...props} />;
}
