import { Refusal } from '@relief/domain/errors';
import type { Point } from '@relief/domain/geo/point';

import { lockActor, type Actor } from '../../auth/actor';
import type { Transaction } from '../../db/transaction';
import { createRequests, type Submission } from '../requests/index';
import { asRequest } from './as-request';
import { closeEntries, newEntry, signalCoordinators, type Call } from './entries';

export interface LoggedCall extends Call {
  /** Absent where the place is not known exactly. */
  point?: Point;
  /** The id that this call had if it was queued before someone added its position to the log. */
  queuedId?: string;
}

async function readKnown(tx: Transaction, calls: LoggedCall[]) {
  const ids = calls.flatMap(({ id, queuedId = id }) => [id, queuedId]);
  const queue = tx.db.selectFrom('intake_entries').select(['id', 'state']).where('id', 'in', ids);
  const entries = await tx.lock(queue.orderBy('id')).execute();
  const requests = await tx.db.selectFrom('requests').select('id').where('id', 'in', ids).execute();
  return {
    entries: new Map(entries.map(({ id, state }) => [id, state])),
    requestIds: new Set(requests.map(({ id }) => id)),
  };
}

/**
 * Makes a request of each call that has a position, and queues the others. Takes up to 500.
 * Calls that were taken before, by any coordinator, are left alone.
 */
export async function takeCalls(tx: Transaction, coordinator: Actor, calls: LoggedCall[]) {
  await lockActor(tx, coordinator);
  const { entries, requestIds } = await readKnown(tx, calls);
  const submissions: Submission[] = [];
  const queued: Call[] = [];
  const found: string[] = [];
  for (const call of calls) {
    const { id, queuedId = id, point } = call;
    const isHandled =
      requestIds.has(id) ||
      requestIds.has(queuedId) ||
      (entries.get(id) ?? 'waiting') !== 'waiting';
    if (isHandled) continue;
    if (point) {
      submissions.push({ author: coordinator, input: asRequest(call, point) });
      requestIds.add(id);
      if (entries.get(queuedId) === 'waiting') found.push(queuedId);
    } else if (!entries.has(id)) {
      queued.push(call);
      entries.set(id, 'waiting');
    }
  }

  const refusal = (await createRequests(tx, submissions)).find((one) => one instanceof Refusal);
  if (refusal) throw refusal;
  await closeEntries(tx, found, 'placed');
  if (queued.length > 0) {
    const rows = queued.map((call) => newEntry(call, tx.now));
    await tx.db.insertInto('intake_entries').values(rows).execute();
    signalCoordinators(tx);
  }
  return { added: submissions.length, queued: queued.length };
}
