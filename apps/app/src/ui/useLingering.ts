import { useEffect, useState } from 'react';

/** Long enough for a send on a good connection. */
const FLICKER_MILLISECONDS = 800;

/** True once a condition has held for a moment, so that a passing state does not flicker. */
export function useLingering(condition: boolean, milliseconds = FLICKER_MILLISECONDS): boolean {
  const [lingering, setLingering] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setLingering(true), milliseconds);
    return () => {
      clearTimeout(timer);
      setLingering(false);
    };
  }, [condition, milliseconds]);
  return condition && lingering;
}
