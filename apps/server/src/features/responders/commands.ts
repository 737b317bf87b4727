import { Refusal } from '@relief/domain/errors';
import { coarsePoint, publicPoint, type Point } from '@relief/domain/geo/point';
import { PERIODS } from '@relief/domain/limits';
import type { Responder } from '@relief/domain/responders/responder';
import type { ResponderUpdate } from '@relief/domain/responders/routes';

import { lockActor, lockUser, type Actor } from '../../auth/actor';
import type { Queries } from '../../db/engine';
import type { UserRow } from '../../db/rows/core';
import type { ResponderRow } from '../../db/rows/responders';
import type { Transaction } from '../../db/transaction';
import type { Timer } from '../../feature';
import { isActiveResponder, presentResponder, readResponderRow, responderMarker } from './view';

async function save(tx: Transaction, row: ResponderRow): Promise<void> {
  await tx.db
    .insertInto('responders')
    .values(row)
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(row))
    .execute();
}

function positionColumns(point: Point) {
  const shown = publicPoint(point);
  return { lat: point.lat, lng: point.lng, public_lat: shown.lat, public_lng: shown.lng };
}

export async function setResponder(
  tx: Transaction,
  actor: Actor,
  { status, lat, lng, equipment, seats }: ResponderUpdate,
): Promise<Responder> {
  const user = await lockActor(tx, actor);
  if (!isActiveResponder(user)) throw new Refusal('forbidden');
  const before = await readResponderRow(tx.db, user);
  const sharesPosition = status !== 'offline' && lat !== undefined && lng !== undefined;
  const after: ResponderRow = {
    ...before,
    // Off duty, the grey marker stays where it was, and the exact point is dropped.
    ...(sharesPosition
      ? positionColumns({ lat, lng })
      : { lat: before.public_lat, lng: before.public_lng }),
    status,
    equipment: equipment ? JSON.stringify([...new Set(equipment)]) : before.equipment,
    seats: seats ?? before.seats,
    updated_at: tx.now,
    version: before.version + 1,
  };
  await save(tx, after);
  const marker = responderMarker(after);
  if (marker) tx.publish.marker(marker, { from: responderMarker(before) ?? undefined });
  return presentResponder(after, user, actor);
}

/** A position report that crosses a change of status must not undo it, or share a place off duty. */
export async function moveResponder(
  tx: Transaction,
  actor: Actor,
  point: Point,
): Promise<Responder> {
  const user = await lockActor(tx, actor);
  const row = await readResponderRow(tx.db, user);
  if (row.status === 'offline') return presentResponder(row, user, actor);
  return setResponder(tx, actor, { status: row.status, ...point });
}

async function takeOffMap(tx: Transaction, before: ResponderRow): Promise<void> {
  const last = { ...before, updated_at: tx.now, version: before.version + 1 };
  const nowhere = { lat: null, lng: null, public_lat: null, public_lng: null };
  await save(tx, { ...last, ...nowhere, status: 'offline' });
  const marker = responderMarker(last, true);
  if (marker) tx.publish.marker({ ...marker, ...coarsePoint(marker) }, { everywhere: true });
}

/** For an account that is no longer a responder: off the map, with no position kept. */
export async function retireResponder(tx: Transaction, user: UserRow): Promise<void> {
  const row = await readResponderRow(tx.db, user);
  if (row.public_lat !== null) tx.publish.forget('responder', [user.id]);
  if (row.version > 0) await takeOffMap(tx, row);
}

/** Where someone last went off duty is often their home. */
export const fadeResponders: Timer = async ({ database, clock }) => {
  const selectDue = (db: Queries) =>
    db
      .selectFrom('responders')
      .selectAll()
      .where('public_lat', 'is not', null)
      .where('updated_at', '<=', clock() - PERIODS.postFade);
  const due = await selectDue(database.read).limit(100).execute();
  if (due.length === 0) return false;
  await database.write(async (tx) => {
    for (const { user_id: userId } of due) {
      await lockUser(tx, userId);
      const row = await selectDue(tx.db).where('user_id', '=', userId).executeTakeFirst();
      if (row) await takeOffMap(tx, row);
    }
  });
  return true;
};
