import { SECOND } from '@relief/domain/limits';
import { useEffect } from 'react';

import { screens } from './screens';

/** Long enough for the first screen to have had the connection to itself. */
const DELAY = 2 * SECOND;

/** Over plain HTTP there is no service worker, so this is all that keeps a form usable offline. */
export function usePreloadedScreens(): void {
  useEffect(() => {
    const timer = setTimeout(() => {
      void Promise.allSettled(screens.filter(({ preload }) => preload).map(({ load }) => load()));
    }, DELAY);
    return () => clearTimeout(timer);
  }, []);
}
