import { useSyncExternalStore } from 'react';

export const LINK_FRAGMENT = location.hash.slice(1);

let latest = LINK_FRAGMENT;
addEventListener('hashchange', ({ newURL }) => {
  latest = new URL(newURL).hash.slice(1) || latest;
});

function subscribe(onChange: () => void) {
  addEventListener('hashchange', onChange);
  return () => removeEventListener('hashchange', onChange);
}

/** A second link that is opened in the same tab changes the fragment and reloads nothing. */
export function useLinkFragment(): string {
  return useSyncExternalStore(subscribe, () => latest);
}
