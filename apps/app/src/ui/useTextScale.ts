import { useWindowDimensions } from 'react-native';

import { STYLE_TEXT_SCALE } from '../platform/textScale';

/** Above this scale a word no longer fits a quarter of a phone. */
const LARGE_FROM = 1.2;
/** The width of a window in pixels, divided by the scale of its text. */
const CRAMPED_BELOW = 260;

/** How much larger than normal the user has asked text to be, from 1 to 2. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(2, Math.max(1, fontScale * STYLE_TEXT_SCALE));
}

/** What sits side by side at normal size should then stack. */
export function useIsTextLarge(): boolean {
  return useTextScale() > LARGE_FROM;
}

/** Large text in a narrow window. Only the width counts, since a keyboard changes the height. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < CRAMPED_BELOW;
}
