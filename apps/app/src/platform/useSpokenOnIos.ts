import { useEffect } from 'react';
import { Platform } from 'react-native';

import { announce } from './announce';

/** iOS has no live regions, so what they say in a browser and on Android is announced there. */
export function useSpokenOnIos(text: string | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') announce(text);
  }, [text]);
}
