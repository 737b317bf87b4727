import { createContext, use, useEffect, useEffectEvent, useRef } from 'react';
import { useWindowDimensions, type View } from 'react-native';

/** In pixels: a field, a small map and the pinned button under them. */
const ROOM_NEEDED = 450;

/** Scrolls the `Pane` around a part until the part is at its top. */
export const ScrollUpContext = createContext<((part: View) => void) | null>(null);

/** Brings a part up when it unfolds, so that what has opened is in sight. Returns its `ref`. */
export function useScrollUpWhen(isUnfolded: boolean) {
  const part = useRef<View>(null);
  const wasUnfolded = useRef(isUnfolded);
  const scrollUp = use(ScrollUpContext);
  const { height } = useWindowDimensions();
  const bringUp = useEffectEvent((view: View) =>
    view.measureInWindow((_x, y) => height - y < ROOM_NEEDED && scrollUp?.(view)),
  );
  useEffect(() => {
    if (isUnfolded && !wasUnfolded.current && part.current) bringUp(part.current);
    wasUnfolded.current = isUnfolded;
  }, [isUnfolded]);
  return part;
}
