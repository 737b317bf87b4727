import { useWindowDimensions } from 'react-native';

import { useTextScale } from './useTextScale';

/** From this many pixels there is a side bar, and list, map and detail sit side by side. */
const WIDE_FROM = 900;
/** Below this, three panes leave the side bar room for a rail only. */
const ROOMY_FROM = 1280;

export function useIsWide(): boolean {
  // Larger text needs as much more room.
  return useWindowDimensions().width / useTextScale() >= WIDE_FROM;
}

export function useIsRoomy(): boolean {
  return useWindowDimensions().width >= ROOMY_FROM;
}
