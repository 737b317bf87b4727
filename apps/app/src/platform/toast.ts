import { toast } from 'burnt';
import { Platform } from 'react-native';

import { announce } from './announce';

/** A passing word on a result. A failure must also stay on the screen. */
export function showToast(title: string, kind: 'done' | 'error' | 'none' = 'done'): void {
  toast({ title, preset: kind, duration: 3, from: 'top' });
  // TalkBack reads Android's toasts by itself.
  if (Platform.OS === 'ios') announce(title);
}
