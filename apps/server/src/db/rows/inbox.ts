import type { NotificationKind } from '@relief/domain/inbox/routes';

import type { Flag } from './core';

export interface NotificationRow {
  id: string;
  user_id: string;
  kind: NotificationKind;
  subject_id: string;
  reference: string | null;
  read: Flag;
  at: number;
}
