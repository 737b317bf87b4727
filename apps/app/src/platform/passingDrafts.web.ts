import type { passingDrafts as phoneDrafts } from './passingDrafts';

const PREFIX = 'reliefmap.draft ';

/** They outlast a reload, and end with the tab. Where storage is blocked, each call rejects. */
export const passingDrafts: typeof phoneDrafts = {
  read: async (key) => sessionStorage.getItem(PREFIX + key) ?? undefined,
  write: async (key, text) => sessionStorage.setItem(PREFIX + key, text),
  remove: async (key) => sessionStorage.removeItem(PREFIX + key),
  async clear() {
    for (const key of Object.keys(sessionStorage))
      if (key.startsWith(PREFIX)) sessionStorage.removeItem(key);
  },
};
