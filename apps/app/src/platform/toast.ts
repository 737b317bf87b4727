import { toast } from 'burnt';

import { announce } from './announce';

/** A passing word on a result. A failure must also stay on the screen. */
export function showToast(title: string, kind: 'done' | 'error' | 'none' = 'done'): void {
  toast({ title, preset: kind, duration: 3, from: 'top' });
  announce(title);
}
