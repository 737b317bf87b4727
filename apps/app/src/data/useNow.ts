import { startTransition, useEffect, useState } from 'react';

import { useClient } from './useClient';

/** The server's time in milliseconds, whatever the device's clock says. */
export function useNow(everyMs = 30_000): number {
  const { serverClock } = useClient();
  const [now, setNow] = useState(() => serverClock.now());

  useEffect(() => {
    // Every age on screen is worded again, which must not hold up a key or a gesture.
    const tick = () => startTransition(() => setNow(serverClock.now()));
    const timer = setInterval(tick, everyMs);
    const unsubscribe = serverClock.skew.subscribe(tick);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [serverClock, everyMs]);

  return now;
}
