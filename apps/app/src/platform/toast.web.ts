import type { showToast as showPhoneToast } from './toast';

/** The browser's toasts sit in a live region of their own, so they need no announcement. */
export const showToast: typeof showPhoneToast = (title, kind = 'done') => {
  import('burnt').then(
    ({ toast }) => toast({ title, preset: kind, duration: 4 }),
    () => undefined,
  );
};
