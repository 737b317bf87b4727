import { COORDINATORS_CHANNEL } from '@relief/domain/live/channels';

import type { Queries } from '../../db/engine';
import type { Transaction } from '../../db/transaction';

/** Marks requests as looked at and found to be no duplicates. */
export async function keepRequests(tx: Transaction, requestIds: string[]): Promise<void> {
  for (const id of requestIds) {
    await tx.db
      .insertInto('kept_requests')
      .values({ request_id: id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    tx.publish.signal(COORDINATORS_CHANNEL, { type: 'duplicate', id, state: 'kept' });
  }
}

export async function whichAreKept(db: Queries, requestIds: string[]): Promise<Set<string>> {
  if (requestIds.length === 0) return new Set();
  const query = db.selectFrom('kept_requests').selectAll().where('request_id', 'in', requestIds);
  return new Set((await query.execute()).map((row) => row.request_id));
}
