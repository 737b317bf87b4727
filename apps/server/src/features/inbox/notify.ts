import { randomUUID } from 'node:crypto';

import type { NotificationKind } from '@relief/domain/inbox/routes';
import { userChannel } from '@relief/domain/live/channels';

import type { Transaction } from '../../db/transaction';

/** Puts a notification in a user's inbox and pushes it. `subject` is usually a request's row. */
export async function notify(
  tx: Transaction,
  userId: string,
  kind: NotificationKind,
  subject: { id: string; reference?: string },
): Promise<void> {
  const id = randomUUID();
  await tx.db
    .insertInto('notifications')
    .values({
      id,
      user_id: userId,
      kind,
      subject_id: subject.id,
      reference: subject.reference ?? null,
      read: 0,
      at: tx.now,
    })
    .execute();
  const requestId = subject.reference ? subject.id : undefined;
  tx.publish.signal(userChannel(userId), { type: 'notification', id, state: kind, requestId });
}
