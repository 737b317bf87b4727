import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { KeyActions } from './useKeys';

/** A field has a use of its own for every plain key, and a map for all but Escape. */
function isTaken({ target, key }: KeyboardEvent): boolean {
  if (!(target instanceof Element)) return false;
  if (target.closest('input, textarea, select')) return true;
  return key !== 'Escape' && target.closest('.maplibregl-map') !== null;
}

export function useKeys(actions: KeyActions): void {
  const isFocused = useIsFocused();
  const answer = useEffectEvent((event: KeyboardEvent) => {
    const withMod = event.ctrlKey || event.metaKey;
    const action = actions[`${withMod ? 'Mod+' : ''}${event.shiftKey ? 'Shift+' : ''}${event.key}`];
    if (!action || event.altKey || event.isComposing) return;
    if (document.querySelector('[aria-modal="true"]')) return;
    if (!withMod && isTaken(event)) return;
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
