import { type ComponentType, useEffect, useState } from 'react';

import { useConnection } from '../data/useConnection';
import type { ScreenEntry } from './screenEntry';

interface ScreenCode {
  Content?: ComponentType<object>;
  hasFailed?: boolean;
}

/**
 * Fetches a screen's code, and again when the connection returns. It is fetched in an effect
 * because a navigator takes orders only after its own effects, so no screen may mount with it.
 */
export function useScreenCode(load: ScreenEntry['load']): ScreenCode {
  const { online } = useConnection();
  const [code, setCode] = useState<ScreenCode>({});
  const isLoaded = code.Content !== undefined;

  useEffect(() => {
    if (isLoaded) return;
    load().then(
      (loaded) => setCode({ Content: loaded.default as ComponentType<object> }),
      () => setCode((last) => (last.Content ? last : { hasFailed: true })),
    );
  }, [load, isLoaded, online]);

  return code;
}
