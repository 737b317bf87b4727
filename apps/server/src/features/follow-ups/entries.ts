import { randomUUID } from 'node:crypto';

import { COORDINATORS_CHANNEL } from '@relief/domain/live/channels';

import { toFlag } from '../../db/rows/core';
import type { FollowUpRow } from '../../db/rows/follow-ups';
import type { Transaction } from '../../db/transaction';
import type { Timer } from '../../feature';

function signal(tx: Transaction, rows: { id: string }[], state: 'listed' | 'ended'): void {
  for (const { id } of rows) {
    tx.publish.signal(COORDINATORS_CHANNEL, { type: 'follow_up', id, state });
  }
}

/** An entry that falls due later stays off the queue until then. */
export async function addEntry(tx: Transaction, entry: Omit<FollowUpRow, 'id' | 'listed'>) {
  const row = { ...entry, id: randomUUID(), listed: toFlag(entry.due_at <= tx.now) };
  await tx.db
    .insertInto('follow_ups')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (row.listed) signal(tx, [row], 'listed');
}

export async function endEntries(tx: Transaction, match: Partial<FollowUpRow>): Promise<void> {
  const ended = await tx.db
    .deleteFrom('follow_ups')
    .where((entry) => entry.and(match))
    .returning(['id', 'listed'])
    .execute();
  const wereShown = ended.filter((row) => row.listed);
  signal(tx, wereShown, 'ended');
}

export const listDueEntries: Timer = async ({ database, clock }) => {
  const due = await database.read
    .selectFrom('follow_ups')
    .select('id')
    .where('listed', '=', 0)
    .where('due_at', '<=', clock())
    .limit(100)
    .execute();
  if (due.length === 0) return false;
  const ids = due.map(({ id }) => id);
  await database.write(async (tx) => {
    await tx.db.updateTable('follow_ups').set({ listed: 1 }).where('id', 'in', ids).execute();
    signal(tx, due, 'listed');
  });
  return true;
};
