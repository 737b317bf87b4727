import { useSyncExternalStore } from 'react';

function subscribe(onChange: () => void) {
  addEventListener('languagechange', onChange);
  return () => removeEventListener('languagechange', onChange);
}

export function useDeviceLanguages(): readonly string[] {
  return useSyncExternalStore(subscribe, () => navigator.languages.join()).split(',');
}
