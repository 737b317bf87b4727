import { toast } from 'burnt';

import type { showToast as showPhoneToast } from './toast';

/** The browser's toasts sit in a live region of their own, so they need no announcement. */
export const showToast: typeof showPhoneToast = (title, kind = 'done') => {
  toast({ title, preset: kind, duration: 4 });
};
