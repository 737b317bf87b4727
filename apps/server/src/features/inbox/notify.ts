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

/** One unread notice of a kind is enough, so that strangers cannot fill an administrator's inbox. */
export async function notifyAdministrators(tx: Transaction, kind: NotificationKind): Promise<void> {
  const unread = tx.db.selectFrom('notifications').select('id').where('read', '=', 0);
  const query = tx.db.selectFrom('users').select('id');
  for (const { id } of await query.where((user) => user('admin', '=', user.lit(1))).execute()) {
    const earlier = unread.where('user_id', '=', id).where('kind', '=', kind).limit(1);
    if (!(await earlier.executeTakeFirst())) await notify(tx, id, kind, { id });
  }
}

/** For a notice that stands for many records: nothing is added within `period` of the last. */
export async function notifyUnlessRecent(
  tx: Transaction,
  userId: string,
  kind: NotificationKind,
  period: number,
): Promise<void> {
  const recent = await tx.db
    .selectFrom('notifications')
    .select('id')
    .where((row) => row.and({ user_id: userId, kind }))
    .where('at', '>', tx.now - period)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!recent) await notify(tx, userId, kind, { id: userId });
}
