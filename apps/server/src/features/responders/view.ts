import { hasRole } from '@relief/domain/accounts/roles';
import { Refusal } from '@relief/domain/errors';
import { REMOVED, type Marker } from '@relief/domain/live/change';
import type { Equipment, Responder } from '@relief/domain/responders/responder';

import { toActor, type Actor } from '../../auth/actor';
import { toIso } from '../../clock';
import type { Queries } from '../../db/engine';
import type { UserRow } from '../../db/rows/core';
import type { ResponderRow } from '../../db/rows/responders';

export function isActiveResponder(user: UserRow): boolean {
  return hasRole(toActor(user), 'responder') && !user.suspended && !user.deleted;
}

/** A responder starts offline, with no position. */
export async function readResponderRow(db: Queries, user: UserRow): Promise<ResponderRow> {
  const query = db.selectFrom('responders').selectAll().where('user_id', '=', user.id);
  return (
    (await query.executeTakeFirst()) ?? {
      user_id: user.id,
      status: 'offline',
      lat: null,
      lng: null,
      public_lat: null,
      public_lng: null,
      equipment: '[]',
      seats: 0,
      updated_at: user.created_at,
      version: 0,
    }
  );
}

export function presentResponder(
  row: ResponderRow,
  account: Pick<UserRow, 'display_name' | 'verified'>,
  viewer: Actor | null,
): Responder {
  const exact = row.user_id === viewer?.id || hasRole(viewer, 'coordinator');
  return {
    id: row.user_id,
    displayName: account.display_name,
    verified: account.verified === 1,
    status: row.status,
    lat: exact ? row.lat : row.public_lat,
    lng: exact ? row.lng : row.public_lng,
    equipment: JSON.parse(row.equipment) as Equipment[],
    seats: row.seats,
    updatedAt: toIso(row.updated_at),
  };
}

export async function viewResponder(
  db: Queries,
  userId: string,
  viewer: Actor | null,
): Promise<Responder> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!user || !isActiveResponder(user)) throw new Refusal('not_found');
  return presentResponder(await readResponderRow(db, user), user, viewer);
}

/** Null for a responder who has no position. */
export function responderMarker(row: ResponderRow, removed = false): Marker | null {
  if (row.public_lat === null || row.public_lng === null) return null;
  return {
    type: 'responder',
    id: row.user_id,
    state: removed ? REMOVED : row.status,
    lat: row.public_lat,
    lng: row.public_lng,
    userType: 'responder',
    at: toIso(row.updated_at),
    version: row.version,
  };
}
