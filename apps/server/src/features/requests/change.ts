import { isHeld, isLive, type HistoryAction } from '@relief/domain/requests/vocabulary';

import type { Actor } from '../../auth/actor';
import type { Reach } from '../../db/change-log';
import type { RequestRow } from '../../db/rows/requests';
import type { Transaction } from '../../db/transaction';
import { notifyParties } from './notices';
import { requestMarker, timerOf } from './rows';

export type RequestPatch = Partial<RequestRow>;

export interface RequestChange {
  /** Null for the system. */
  actor: Actor | null;
  /** Its entry in the history. Left out for bookkeeping, such as a fade. */
  action?: HistoryAction;
  patch: RequestPatch;
  /** Who hears of it. By default, views of its old and new point. */
  reach?: Reach;
}

/** Restarts the 72 h. */
export function renewed(now: number): RequestPatch {
  return { active_at: now, warned: 0, updated_at: now };
}

/** What follows from any change of state. */
function consequences(before: RequestRow, { actor, patch }: RequestChange, now: number) {
  const { state } = patch;
  if (state === undefined || state === before.state) return {};
  const follows: RequestPatch = { ...renewed(now), progress_at: now };
  if (!isHeld(state)) follows.claim_id = null;
  if (!isHeld(state) && state !== 'fulfilled') {
    Object.assign(follows, { responder_id: null, assigned_by: null, claimed_at: null });
  }
  follows.closed_at = isLive(state) ? null : (before.closed_at ?? now);
  follows.closed_by = isLive(state) ? null : (actor?.id ?? null);
  return follows;
}

/**
 * Every change to a request goes through here, after its row was locked and the rule checked: the
 * row, its timer, the history, the change log, notifications and other features' reactions.
 */
export async function changeRequest(
  tx: Transaction,
  before: RequestRow,
  change: RequestChange,
): Promise<RequestRow> {
  const { actor, action } = change;
  const patch = { ...consequences(before, change, tx.now), ...change.patch };
  patch.version = before.version + 1;
  patch.due_at = timerOf({ ...before, ...patch })?.dueAt ?? null;
  const after = { ...before, ...patch };

  await tx.db.updateTable('requests').set(patch).where('id', '=', before.id).execute();
  if (action) {
    await tx.db
      .insertInto('request_history')
      .values({
        request_id: before.id,
        version: after.version,
        action,
        from_state: before.state,
        to_state: after.state,
        actor_id: actor?.id ?? null,
        at: tx.now,
      })
      .execute();
  }
  const from = { lat: before.public_lat, lng: before.public_lng };
  tx.publish.marker(requestMarker(after), change.reach ?? { from });
  await notifyParties(tx, before, after, actor);
  await tx.announce('requestChanged', { before, after, actor });
  return after;
}
