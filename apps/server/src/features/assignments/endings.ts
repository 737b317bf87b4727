import { hasRole } from '@relief/domain/accounts/roles';
import { PERIODS } from '@relief/domain/limits';

import { toActor } from '../../auth/actor';
import type { AssignmentRow } from '../../db/rows/assignments';
import type { Transaction } from '../../db/transaction';
import type { Timer } from '../../feature';
import type { Reactions } from '../../reactions';
import { endAssignment, lockAssignment, selectPending } from './commands';

async function endAll(tx: Transaction, rows: AssignmentRow[], state: 'expired' | 'withdrawn') {
  for (const { id } of rows) {
    const { request, assignment } = await lockAssignment(tx, id);
    if (assignment.state === 'pending') await endAssignment(tx, assignment, request, state, null);
  }
}

export const expireAssignments: Timer = async ({ database, clock }) => {
  const due = await selectPending(database.read)
    .where('created_at', '<=', clock() - PERIODS.assignmentAnswer)
    .limit(50)
    .execute();
  if (due.length > 0) await database.write((tx) => endAll(tx, due, 'expired'));
  return due.length > 0;
};

/** All of a responder's assignments, or only those to one owner's requests. */
async function withdrawFrom(tx: Transaction, responderId: string, ownerId?: string): Promise<void> {
  let pending = selectPending(tx.db).where('responder_id', '=', responderId);
  if (ownerId) {
    const owned = tx.db.selectFrom('requests').select('id').where('user_id', '=', ownerId);
    pending = pending.where('request_id', 'in', owned);
  }
  await endAll(tx, await pending.execute(), 'withdrawn');
}

/** A pending assignment ends when its request or its responder is no longer there for it. */
export const assignmentReactions: Reactions<Transaction> = {
  async requestChanged(tx, { before, after, actor }) {
    if (before.state !== 'open' || (after.state === 'open' && !after.hidden)) return;
    const pending = await selectPending(tx.db)
      .where('request_id', '=', after.id)
      .executeTakeFirst();
    if (!pending) return;
    const state = after.responder_id === pending.responder_id ? 'accepted' : 'withdrawn';
    await endAssignment(tx, pending, after, state, actor);
  },
  async accountChanged(tx, { after }) {
    if (after.suspended || !hasRole(toActor(after), 'responder')) await withdrawFrom(tx, after.id);
  },
  async userBlocked(tx, { blocker, blockedId }) {
    await withdrawFrom(tx, blockedId, blocker.id);
    await withdrawFrom(tx, blocker.id, blockedId);
  },
  accountDeleted: (tx, { user }) => withdrawFrom(tx, user.id),
};
