import type { NotificationKind } from '@relief/domain/inbox/routes';
import { PERIODS } from '@relief/domain/limits';
import { isHeld, type RequestState } from '@relief/domain/requests/vocabulary';
import { sql } from 'kysely';

import type { Actor } from '../../auth/actor';
import type { Queries } from '../../db/engine';
import type { RequestRow } from '../../db/rows/requests';
import type { Transaction } from '../../db/transaction';
import { notify, notifyUnlessRecent } from '../inbox/index';
import { isTakenCall } from './rows';

const OWNER_NOTICES: Record<RequestState, NotificationKind> = {
  open: 'request_released',
  claimed: 'request_claimed',
  en_route: 'request_en_route',
  fulfilled: 'request_fulfilled',
  cancelled: 'request_cancelled',
  expired: 'request_expired',
};

/** A coordinator may hold thousands of calls, and follows their progress on the dashboard. */
const CALL_SUMMARIES: Partial<Record<NotificationKind, NotificationKind>> = {
  request_expiring: 'calls_expiring',
  request_expired: 'calls_expired',
};

/** Who hears in the owner's name: for a call whose coordinator has left, all the others. */
export async function ownersToTell(db: Queries, row: RequestRow): Promise<string[]> {
  if (!isTakenCall(row)) return [row.user_id];
  const coordinators = db
    .selectFrom('users')
    .select('id')
    .where((user) => user('user_type', '=', sql.lit('coordinator')))
    .where((user) => user.and({ approved: 1, suspended: 0, deleted: 0 }));
  if (await coordinators.where('id', '=', row.user_id).executeTakeFirst()) return [row.user_id];
  return (await coordinators.execute()).map(({ id }) => id);
}

async function tellOwner(tx: Transaction, row: RequestRow, kind: NotificationKind) {
  if (!isTakenCall(row)) return notify(tx, row.user_id, kind, row);
  const summary = CALL_SUMMARIES[kind];
  if (!summary) return;
  for (const userId of await ownersToTell(tx.db, row)) {
    await notifyUnlessRecent(tx, userId, summary, PERIODS.callsNotice);
  }
}

/** Tells the owner, and a responder who lost the claim, of what someone else did. */
export async function notifyParties(
  tx: Transaction,
  before: RequestRow,
  after: RequestRow,
  actor: Actor | null,
): Promise<void> {
  if (after.warned && !before.warned) await tellOwner(tx, after, 'request_expiring');
  if (after.state === before.state) return;

  if (actor?.id !== after.user_id) await tellOwner(tx, after, OWNER_NOTICES[after.state]);
  const claimEnded = isHeld(before.state) && !isHeld(after.state);
  if (claimEnded && before.responder_id && before.responder_id !== actor?.id) {
    await notify(tx, before.responder_id, 'claim_ended', after);
  }
}
