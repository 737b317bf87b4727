import { SECOND } from '@relief/domain/limits';
import { useEffect, useState } from 'react';

import { useConnection } from '../data/useConnection';
import { downloadLater, downloadUrgently } from '../platform/downloads';
import type { ScreenName } from './screenParams';
import { screens } from './screens';

/** What it takes to ask for help or to say "Safe", and where that leads. */
const URGENT: ScreenName[] = ['NewRequest', 'SignUp', 'Request', 'PostStatus', 'Map'];

/** Long enough for the first screen to have had the processor to itself. */
const DELAY = 2 * SECOND;

/**
 * After the first screen come the urgent ones, ahead of the map, and then the rest. Over plain
 * HTTP there is no service worker, so this is all that keeps a form usable offline.
 */
export function usePreloadedScreens(current: string | undefined): void {
  const { online } = useConnection();
  const [first, setFirst] = useState(current);
  if (first === undefined && current !== undefined) setFirst(current);

  useEffect(() => {
    // A browser remembers that an import failed, and would not try it again when it is needed.
    if (first === undefined || !online) return undefined;
    for (const wanted of [first, ...URGENT]) {
      const screen = screens.find(({ name }) => name === wanted);
      if (screen) downloadUrgently(screen.load);
    }

    let isWanted = true;
    // One at a time, which leaves the browser connections for whatever the user does meanwhile.
    async function loadTheRest() {
      for (const { preload, load } of screens) {
        if (preload && isWanted) await load().catch(() => undefined);
      }
    }
    const timer = setTimeout(() => void downloadLater(loadTheRest), DELAY);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [first, online]);
}
