import type { tokenStore as phoneTokenStore } from './tokenStore';

const KEY = 'reliefmap.session';

export const tokenStore: typeof phoneTokenStore = {
  async read() {
    return sessionStorage.getItem(KEY) ?? localStorage.getItem(KEY);
  },
  async write(value, { sharedDevice }) {
    (sharedDevice ? sessionStorage : localStorage).setItem(KEY, value);
    (sharedDevice ? localStorage : sessionStorage).removeItem(KEY);
  },
  async clear() {
    sessionStorage.removeItem(KEY);
    localStorage.removeItem(KEY);
  },
};
