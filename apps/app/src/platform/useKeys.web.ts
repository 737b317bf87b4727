import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { KeyActions } from './useKeys';

/** These have uses of their own for plain keys. */
const TAKES_PLAIN_KEYS = 'input, textarea, select, .maplibregl-map';

export function useKeys(actions: KeyActions): void {
  const isFocused = useIsFocused();
  const answer = useEffectEvent((event: KeyboardEvent) => {
    const withMod = event.ctrlKey || event.metaKey;
    const action = actions[`${withMod ? 'Mod+' : ''}${event.shiftKey ? 'Shift+' : ''}${event.key}`];
    if (!action || event.altKey || event.isComposing) return;
    if (document.querySelector('[aria-modal="true"]')) return;
    if (!withMod && event.target instanceof Element && event.target.closest(TAKES_PLAIN_KEYS))
      return;
    event.preventDefault();
    event.stopPropagation();
    action();
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    const listener = (event: KeyboardEvent) => answer(event);
    // On the way down, because react-native-web stops a text input's keys from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isFocused]);
}
