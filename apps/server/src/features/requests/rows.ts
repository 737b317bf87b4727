import { hasRole } from '@relief/domain/accounts/roles';
import { Refusal } from '@relief/domain/errors';
import { REMOVED, type Marker } from '@relief/domain/live/change';
import { refusalOf, type RequestAction, type Standing } from '@relief/domain/requests/actions';
import { nextTimer, type RequestTimer } from '@relief/domain/requests/timers';
import { isHeld } from '@relief/domain/requests/vocabulary';
import { sql } from 'kysely';

import type { Actor } from '../../auth/actor';
import { toIso } from '../../clock';
import type { Queries } from '../../db/engine';
import type { RequestRow } from '../../db/rows/requests';
import type { Transaction } from '../../db/transaction';

const notFound = () => new Refusal('not_found');

function selectRequest(db: Queries, id: string) {
  return db.selectFrom('requests').selectAll().where('id', '=', id);
}

export function readRequest(db: Queries, id: string): Promise<RequestRow> {
  return selectRequest(db, id).executeTakeFirstOrThrow(notFound);
}

/** Up to 500, in the order of the ids. An unknown id is left out. */
export async function readRequests(db: Queries, ids: readonly string[]): Promise<RequestRow[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('requests').selectAll().where('id', 'in', ids).execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** Live ones first, then newest first. */
export function selectOwnRequests(db: Queries, userId: string) {
  return db
    .selectFrom('requests')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy(sql`closed_at is not null`)
    .orderBy('created_at', 'desc')
    .orderBy('id');
}

export function lockRequest(tx: Transaction, id: string): Promise<RequestRow> {
  return tx.lock(selectRequest(tx.db, id)).executeTakeFirstOrThrow(notFound);
}

/** A call that a coordinator took for someone else. */
export function isTakenCall(row: Pick<RequestRow, 'for_someone_else' | 'author_type'>): boolean {
  return row.for_someone_else === 1 && row.author_type === 'coordinator';
}

export function standingOf(row: RequestRow, user: Actor | null): Standing {
  const owner = row.user_id === user?.id;
  const coordinator = hasRole(user, 'coordinator');
  return {
    signedIn: user !== null,
    owner,
    keeper: owner || (coordinator && isTakenCall(row)),
    activeResponder: row.responder_id === user?.id && isHeld(row.state),
    responder: hasRole(user, 'responder'),
    coordinator,
  };
}

export function requireAction(action: RequestAction, row: RequestRow, user: Actor): void {
  const refusal = refusalOf(action, row.state, standingOf(row, user));
  if (refusal) throw new Refusal(refusal);
  const reachesNewPeople = action === 'claim' || action === 'assign' || action === 'offer_help';
  if (row.hidden && reachesNewPeople) throw notFound();
}

export function timerOf(row: RequestRow): RequestTimer | null {
  return nextTimer({
    state: row.state,
    activeAt: row.active_at,
    progressAt: row.progress_at,
    closedAt: row.closed_at,
    warned: row.warned === 1,
    faded: row.faded === 1,
  });
}

export const REQUEST_MARKER_COLUMNS = [
  'id',
  'state',
  'hidden',
  'public_lat',
  'public_lng',
  'author_type',
  'updated_at',
  'waiting_since',
  'version',
  'event_id',
  'category',
  'urgency',
  'headcount',
] as const;

export function requestMarker(
  row: Pick<RequestRow, (typeof REQUEST_MARKER_COLUMNS)[number]>,
): Marker {
  return {
    type: 'request',
    id: row.id,
    state: row.hidden ? REMOVED : row.state,
    lat: row.public_lat,
    lng: row.public_lng,
    userType: row.author_type,
    at: toIso(row.updated_at),
    version: row.version,
    eventId: row.event_id,
    category: row.category,
    urgency: row.urgency,
    headcount: row.headcount,
    since: row.waiting_since === row.updated_at ? undefined : toIso(row.waiting_since),
  };
}
