import { parseJson } from '@relief/client/storage/json';
import { useCallback, useEffect, useState } from 'react';
import * as z from 'zod';
import { createStore, useStore } from 'zustand';

import { stores } from './stores';

/** A key is absent until it has been read. */
const preferences = createStore<Record<string, { value: unknown }>>(() => ({}));

async function load(key: string): Promise<void> {
  const text = await stores.preferences.read(key).catch(() => undefined);
  const value = parseJson(z.unknown(), text);
  preferences.setState((known) => (key in known ? known : { [key]: { value } }));
}

/**
 * A setting of this device, which outlives a sign-out: keep nothing private in it. It needs no
 * provider. If storage fails, the setting lasts until the app closes.
 */
export function usePreference<Value>(key: string, initial: Value) {
  const [fallback] = useState(initial);
  const entry = useStore(preferences, (known) => known[key]);
  const isLoaded = entry !== undefined;

  useEffect(() => {
    if (!isLoaded) void load(key);
  }, [key, isLoaded]);

  const set = useCallback(
    (value: Value) => {
      preferences.setState({ [key]: { value } });
      stores.preferences.write(key, JSON.stringify(value ?? null)).catch(() => undefined);
    },
    [key],
  );

  return [(entry?.value ?? fallback) as Value, set, isLoaded] as const;
}
