import { randomUUID } from 'node:crypto';

import { Refusal } from '@relief/domain/errors';
import { CAPS, DAY, HOUR } from '@relief/domain/limits';
import { HELD_STATES } from '@relief/domain/requests/vocabulary';

import { lockActor, toActor, type Actor } from '../../auth/actor';
import { requireNoBlock } from '../../auth/blocks';
import type { Queries } from '../../db/engine';
import type { RequestRow } from '../../db/rows/requests';
import type { Transaction } from '../../db/transaction';
import { changeRequest } from './change';
import { lockRequest, requireAction, standingOf } from './rows';

export function selectHeldRequests(db: Queries, responderId: string) {
  return db
    .selectFrom('requests')
    .selectAll()
    .where('responder_id', '=', responderId)
    .where('state', 'in', HELD_STATES);
}

/** A claim reveals an address, so a responder whom nobody has verified gets only so many. */
async function requireBelowCaps(tx: Transaction, responderId: string): Promise<void> {
  const refuseAt = (limit: number, count: number, code: Refusal['code']) => {
    if (count >= limit) throw new Refusal(code, { values: { limit } });
  };
  const held = await selectHeldRequests(tx.db, responderId)
    .where('assigned_by', 'is', null)
    .execute();
  const recent = await tx.db
    .selectFrom('claims')
    .selectAll()
    .where('responder_id', '=', responderId)
    .where((claim) => claim('claimed_at', '>', tx.now - HOUR).or('given_up_at', '>', tx.now - DAY))
    .execute();
  const givenUp = recent.filter((claim) => claim.given_up_at !== null);
  const lastHour = recent.filter((claim) => claim.claimed_at > tx.now - HOUR);

  refuseAt(CAPS.unverifiedReleasesPerDay, givenUp.length, 'too_many_releases');
  refuseAt(CAPS.unverifiedActiveClaims, held.length, 'too_many_claims');
  refuseAt(CAPS.unverifiedClaimsPerHour, lastHour.length, 'claiming_too_fast');
}

/** The first claim wins. `assignedBy` is the coordinator whose assignment is being accepted. */
export async function claimRequest(
  tx: Transaction,
  caller: Actor,
  requestId: string,
  assignedBy: string | null = null,
): Promise<RequestRow> {
  const actor = toActor(await lockActor(tx, caller));
  const row = await lockRequest(tx, requestId);
  // The winner asks again when the reply was lost.
  if (standingOf(row, actor).activeResponder) return row;
  requireAction('claim', row, actor);
  await requireNoBlock(tx.db, actor.id, row.user_id, 'wrong_state');

  const claimId = randomUUID();
  if (!assignedBy) {
    if (!actor.verified) await requireBelowCaps(tx, actor.id);
    await tx.db
      .insertInto('claims')
      .values({ id: claimId, responder_id: actor.id, claimed_at: tx.now, given_up_at: null })
      .execute();
  }
  return changeRequest(tx, row, {
    actor,
    action: 'claimed',
    patch: {
      state: 'claimed',
      responder_id: actor.id,
      claim_id: claimId,
      assigned_by: assignedBy,
      claimed_at: tx.now,
    },
  });
}
