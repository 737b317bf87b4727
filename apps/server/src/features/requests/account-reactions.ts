import { hasRole } from '@relief/domain/accounts/roles';
import { Refusal } from '@relief/domain/errors';
import { coarsePoint } from '@relief/domain/geo/point';
import { isLive } from '@relief/domain/requests/vocabulary';

import { toActor, type Actor } from '../../auth/actor';
import type { RequestRow } from '../../db/rows/requests';
import type { Transaction } from '../../db/transaction';
import type { Announcements } from '../../reactions';
import { changeRequest, type RequestPatch } from './change';
import { selectHeldRequests } from './claim';
import { isTakenCall } from './rows';
import { releaseRequest } from './steps';

function erased(row: RequestRow): RequestPatch {
  const { lat, lng } = coarsePoint(row);
  return {
    description: '',
    private_details: null,
    address: null,
    needs: '[]',
    behalf_name: null,
    behalf_phone: null,
    lat,
    lng,
    public_lat: lat,
    public_lng: lng,
  };
}

/** Someone may still be waiting on the other end of a call that is live or has just expired. */
function passesToCoordinators(row: RequestRow): boolean {
  const awaitsFollowUp = row.state === 'expired' && !row.faded && !row.reposted_as;
  return isTakenCall(row) && (isLive(row.state) || awaitsFollowUp);
}

export async function eraseRequests(tx: Transaction, { user }: Announcements['accountDeleted']) {
  const actor = toActor(user);
  for (const row of await tx.lock(selectHeldRequests(tx.db, user.id)).execute()) {
    await changeRequest(tx, row, { actor, action: 'released', patch: { state: 'open' } });
  }

  const own = tx.db.selectFrom('requests').selectAll().where('user_id', '=', user.id);
  const rows = await tx.lock(own).execute();
  const erasable = rows.filter((row) => !passesToCoordinators(row));
  tx.publish.forget(
    'request',
    erasable.map((row) => row.id),
  );
  for (const row of erasable) {
    const cancels = isLive(row.state);
    await changeRequest(tx, row, {
      actor,
      action: cancels ? 'cancelled' : undefined,
      patch: { ...erased(row), state: cancels ? 'cancelled' : row.state },
      reach: { everywhere: true },
    });
  }
}

/** What the responder marked as fulfilled by themselves, and nobody confirmed or posted again. */
function selectUnconfirmedFulfilments(tx: Transaction, responderId: string) {
  return tx.db
    .selectFrom('requests')
    .selectAll()
    .where('responder_id', '=', responderId)
    .where('state', '=', 'fulfilled')
    .where('closed_by', '=', responderId)
    .where('outcome', 'is', null)
    .where('reposted_as', 'is', null)
    .where('faded', '=', 0)
    .where('description', '!=', '');
}

async function reopen(tx: Transaction, rows: RequestRow[], actor: Actor | null) {
  for (const row of rows) {
    await changeRequest(tx, row, { actor, action: 'reopened', patch: { state: 'open' } });
  }
}

/** Nobody holds a claim without being a responder in good standing. */
export async function reopenClaims(tx: Transaction, change: Announcements['accountChanged']) {
  const { before, after, actor } = change;
  if (hasRole(toActor(after), 'responder') && !after.suspended) return;

  const held = await tx.lock(selectHeldRequests(tx.db, after.id)).execute();
  if (held.length > 0 && actor?.id === after.id) throw new Refusal('has_active_claims');
  await reopen(tx, held, actor);
  if (after.suspended && !before.suspended) {
    await reopen(tx, await tx.lock(selectUnconfirmedFulfilments(tx, after.id)).execute(), actor);
  }
}

/** Owners who are waiting for this responder learn at once whether they are verified. */
export async function showVerification(tx: Transaction, change: Announcements['accountChanged']) {
  const { before, after, actor } = change;
  if (before.verified === after.verified) return;
  for (const row of await tx.lock(selectHeldRequests(tx.db, after.id)).execute()) {
    await changeRequest(tx, row, { actor, patch: {} });
  }
}

/** It is an ordinary release by the one who blocks, so the other learns nothing more from it. */
export async function releaseClaimsBetween(tx: Transaction, block: Announcements['userBlocked']) {
  const { blocker, blockedId } = block;
  const held = [
    ...(await selectHeldRequests(tx.db, blockedId).where('user_id', '=', blocker.id).execute()),
    ...(await selectHeldRequests(tx.db, blocker.id).where('user_id', '=', blockedId).execute()),
  ];
  for (const { id } of held) await releaseRequest(tx, blocker, id, {});
}
