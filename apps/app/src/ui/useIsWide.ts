import { useWindowDimensions } from 'react-native';

import { useTextScale } from './useTextScale';

/** From this many pixels there is a side bar, and list, map and detail sit side by side. */
const WIDE_FROM = 900;

export function useIsWide(): boolean {
  // Larger text needs as much more room.
  return useWindowDimensions().width / useTextScale() >= WIDE_FROM;
}
