import { useWindowDimensions } from 'react-native';

/** From this many pixels there is a side bar, and list, map and detail sit side by side. */
const WIDE_FROM = 900;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
