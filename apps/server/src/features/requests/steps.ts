import { randomUUID } from 'node:crypto';

import { Refusal } from '@relief/domain/errors';
import type { RequestAction } from '@relief/domain/requests/actions';
import type { Cancellation, StepOptions } from '@relief/domain/requests/routes';
import { isLive } from '@relief/domain/requests/vocabulary';

import { lockActor, type Actor } from '../../auth/actor';
import type { RequestRow } from '../../db/rows/requests';
import type { Transaction } from '../../db/transaction';
import { changeRequest, renewed } from './change';
import { lockRequest, requireAction } from './rows';

/** False when this step was applied before, and is being sent again. */
async function recordOperation(tx: Transaction, id: string, actor: Actor, requestId: string) {
  const query = tx.db.selectFrom('operations').selectAll().where('id', '=', id);
  const earlier = await query.executeTakeFirst();
  if (earlier?.user_id === actor.id && earlier.request_id === requestId) return false;
  if (earlier) throw new Refusal('id_taken');
  await tx.db
    .insertInto('operations')
    .values({ id, user_id: actor.id, request_id: requestId, at: tx.now })
    .execute();
  return true;
}

/** A command that a device may queue: applied once, and never to a later claim. */
export function step<Options extends StepOptions = StepOptions>(
  action: RequestAction,
  apply: (tx: Transaction, actor: Actor, row: RequestRow, options: Options) => Promise<RequestRow>,
) {
  return async (tx: Transaction, actor: Actor, requestId: string, options: Options) => {
    await lockActor(tx, actor);
    const row = await lockRequest(tx, requestId);
    const { operationId, claimId } = options;
    if (operationId && !(await recordOperation(tx, operationId, actor, requestId))) return row;
    const boundToClaim = claimId && action !== 'cancel' && action !== 'confirm';
    if (boundToClaim && claimId !== row.claim_id) throw new Refusal('claim_ended');
    requireAction(action, row, actor);
    return apply(tx, actor, row, options);
  };
}

/** The claim has no responder, so it opens the address, phone and thread to nobody new. */
export const sendCrew = step('send_crew', (tx, actor, row) =>
  changeRequest(tx, row, {
    actor,
    action: 'crew_sent',
    patch: { state: 'claimed', claim_id: randomUUID(), assigned_by: actor.id, claimed_at: tx.now },
  }),
);

function setOut(tx: Transaction, actor: Actor, row: RequestRow) {
  return changeRequest(tx, row, { actor, action: 'en_route', patch: { state: 'en_route' } });
}

export const markEnRoute = step('en_route', setOut);

export const fulfilRequest = step('fulfil', async (tx, actor, row) => {
  const arrived = row.state === 'claimed' ? await setOut(tx, actor, row) : row;
  return changeRequest(tx, arrived, { actor, action: 'fulfilled', patch: { state: 'fulfilled' } });
});

export const checkIn = step('check_in', (tx, actor, row) => {
  const patch = { progress_at: tx.now, updated_at: tx.now };
  return changeRequest(tx, row, { actor, action: 'checked_in', patch });
});

export const releaseRequest = step('release', async (tx, actor, row) => {
  if (row.responder_id === actor.id) {
    await tx.db
      .updateTable('claims')
      .set({ given_up_at: tx.now })
      .where('id', '=', row.claim_id)
      .execute();
  }
  return changeRequest(tx, row, { actor, action: 'released', patch: { state: 'open' } });
});

export const confirmRequest = step('confirm', (tx, actor, row) =>
  changeRequest(tx, row, { actor, action: 'confirmed', patch: renewed(tx.now) }),
);

/** The survivor is locked, so that two requests cannot be merged into each other. */
async function requireSurvivor(tx: Transaction, row: RequestRow, survivorId: string) {
  const survivor = await lockRequest(tx, survivorId);
  if (survivor.id === row.id || !isLive(survivor.state) || survivor.hidden) {
    throw new Refusal('wrong_state', { field: 'duplicateOf' });
  }
}

export const cancelRequest = step<Cancellation>('cancel', async (tx, actor, row, options) => {
  const { reason = null, duplicateOf = null } = options;
  if (duplicateOf) await requireSurvivor(tx, row, duplicateOf);
  return changeRequest(tx, row, {
    actor,
    action: 'cancelled',
    patch: {
      state: 'cancelled',
      cancel_reason: duplicateOf ? 'duplicate' : reason,
      duplicate_of: duplicateOf,
    },
  });
});
