import type { NotificationKind } from '@relief/domain/inbox/routes';
import { isHeld, type RequestState } from '@relief/domain/requests/vocabulary';

import type { Actor } from '../../auth/actor';
import type { RequestRow } from '../../db/rows/requests';
import type { Transaction } from '../../db/transaction';
import { notify } from '../inbox/index';
import { isTakenCall } from './rows';

const OWNER_NOTICES: Record<RequestState, NotificationKind> = {
  open: 'request_released',
  claimed: 'request_claimed',
  en_route: 'request_en_route',
  fulfilled: 'request_fulfilled',
  cancelled: 'request_cancelled',
  expired: 'request_expired',
};

/** Tells the owner, and a responder who lost the claim, of what someone else did. */
export async function notifyParties(
  tx: Transaction,
  before: RequestRow,
  after: RequestRow,
  actor: Actor | null,
): Promise<void> {
  if (after.warned && !before.warned) await notify(tx, after.user_id, 'request_expiring', after);
  if (after.state === before.state) return;

  // A coordinator with hundreds of calls follows their progress on the dashboard.
  const isRoutine = isTakenCall(after) && after.state !== 'expired';
  if (actor?.id !== after.user_id && !isRoutine) {
    await notify(tx, after.user_id, OWNER_NOTICES[after.state], after);
  }
  const claimEnded = isHeld(before.state) && !isHeld(after.state);
  if (claimEnded && before.responder_id && before.responder_id !== actor?.id) {
    await notify(tx, before.responder_id, 'claim_ended', after);
  }
}
