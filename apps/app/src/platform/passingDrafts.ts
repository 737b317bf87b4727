import type { Store } from '@relief/client/storage/store';

const drafts = new Map<string, string>();

/** Drafts on a shared device. Like its token, they last only until the app closes. */
export const passingDrafts: Pick<Store, 'read' | 'write' | 'remove' | 'clear'> = {
  read: async (key) => drafts.get(key),
  write: async (key, text) => void drafts.set(key, text),
  remove: async (key) => void drafts.delete(key),
  clear: async () => drafts.clear(),
};
