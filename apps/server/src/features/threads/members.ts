import { randomUUID } from 'node:crypto';

import { requestChannel } from '@relief/domain/live/channels';

import type { Actor } from '../../auth/actor';
import type { Queries } from '../../db/engine';
import type { RequestRow } from '../../db/rows/requests';
import type { ThreadMemberRow } from '../../db/rows/threads';
import type { Transaction } from '../../db/transaction';
import { standingOf } from '../requests/index';

export function selectMembers(db: Queries, requestId: string) {
  return db.selectFrom('thread_members').selectAll().where('request_id', '=', requestId);
}

/** The position after which this user may read the thread now; null if they are not in it. */
export async function readableAfter(
  db: Queries,
  request: RequestRow,
  user: Actor,
): Promise<number | null> {
  const { owner, activeResponder, coordinator } = standingOf(request, user);
  if (owner || activeResponder) return 0;
  const query = selectMembers(db, request.id).where('user_id', '=', user.id);
  const member = await query.executeTakeFirst();
  if (!member || (member.role === 'coordinator' && !coordinator)) return null;
  return member.after_position;
}

export async function lastPosition(db: Queries, requestId: string): Promise<number> {
  const last = await db
    .selectFrom('messages')
    .select('position')
    .where('request_id', '=', requestId)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.position ?? 0;
}

/** A coordinator reads the whole thread; a helper reads from this point on. */
export async function addMember(
  tx: Transaction,
  requestId: string,
  userId: string,
  role: ThreadMemberRow['role'],
): Promise<void> {
  const afterPosition = role === 'helper' ? await lastPosition(tx.db, requestId) : 0;
  const { numInsertedOrUpdatedRows } = await tx.db
    .insertInto('thread_members')
    .values({
      request_id: requestId,
      user_id: userId,
      role,
      after_position: afterPosition,
      joined_at: tx.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  if (!numInsertedOrUpdatedRows) return;
  const joined = { type: 'member', id: randomUUID(), state: 'joined', requestId } as const;
  tx.publish.signal(requestChannel(requestId), joined);
}

/** The change also makes the feed check its readers, which closes the helper's open thread. */
export async function removeHelper(tx: Transaction, requestId: string, userId: string) {
  await tx.db
    .deleteFrom('thread_members')
    .where((member) => member.and({ request_id: requestId, user_id: userId, role: 'helper' }))
    .execute();
  const left = { type: 'member', id: randomUUID(), state: 'left', requestId } as const;
  tx.publish.signal(requestChannel(requestId), left);
}
