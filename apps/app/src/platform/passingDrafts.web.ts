import type { passingDrafts as phoneDrafts } from './passingDrafts';

const PREFIX = 'reliefmap.draft ';

/** They outlast a reload, and end with the tab. */
export const passingDrafts: typeof phoneDrafts = {
  read: (key) => sessionStorage.getItem(PREFIX + key) ?? undefined,
  write(key, text) {
    if (text === undefined) sessionStorage.removeItem(PREFIX + key);
    else sessionStorage.setItem(PREFIX + key, text);
  },
  clear() {
    for (const key of Object.keys(sessionStorage))
      if (key.startsWith(PREFIX)) sessionStorage.removeItem(key);
  },
};
