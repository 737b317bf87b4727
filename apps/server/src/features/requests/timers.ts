import { coarsePoint } from '@relief/domain/geo/point';
import type { RequestTimer } from '@relief/domain/requests/timers';

import type { RequestRow } from '../../db/rows/requests';
import type { Transaction } from '../../db/transaction';
import type { Timer } from '../../feature';
import { changeRequest, type RequestChange } from './change';
import { lockRequest, timerOf } from './rows';

const BATCH = 50;

function effectOf(kind: RequestTimer['kind'], row: RequestRow): Omit<RequestChange, 'actor'> {
  switch (kind) {
    case 'warn':
      return { patch: { warned: 1 } };
    case 'expire':
      return { action: 'expired', patch: { state: 'expired' } };
    case 'lapse':
      return { action: 'lapsed', patch: { state: 'open' } };
    case 'fade': {
      const { lat, lng } = coarsePoint(row);
      // The finer point stays out of the change log.
      return { patch: { faded: 1, public_lat: lat, public_lng: lng }, reach: {} };
    }
  }
}

async function fire(tx: Transaction, requestId: string): Promise<void> {
  const row = await lockRequest(tx, requestId);
  const timer = timerOf(row);
  if (timer && timer.dueAt <= tx.now) {
    await changeRequest(tx, row, { actor: null, ...effectOf(timer.kind, row) });
  } else if (row.due_at !== (timer?.dueAt ?? null)) {
    // It was stored under other periods, and would be found due for ever. Any change renews it.
    await changeRequest(tx, row, { actor: null, patch: {} });
  }
}

export const fireRequestTimers: Timer = async ({ database, clock }) => {
  const due = await database.read
    .selectFrom('requests')
    .select('id')
    .where('due_at', '<=', clock())
    .orderBy('due_at')
    .limit(BATCH)
    .execute();
  if (due.length === 0) return false;
  await database.write(async (tx) => {
    for (const { id } of due) await fire(tx, id);
  });
  // One timer may lead straight to the next, as a warning does to an expiry after a long stop.
  return true;
};
