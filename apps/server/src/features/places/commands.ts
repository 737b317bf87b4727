import { actingType } from '@relief/domain/accounts/roles';
import { Refusal } from '@relief/domain/errors';
import { publicPoint } from '@relief/domain/geo/point';
import { mayKeepPlace } from '@relief/domain/places/place';
import type { NewPlace, PlaceContent } from '@relief/domain/places/routes';

import type { Actor } from '../../auth/actor';
import { definedColumns } from '../../db/defined-columns';
import type { Queries } from '../../db/engine';
import { toFlag } from '../../db/rows/core';
import type { PlaceRow } from '../../db/rows/places';
import type { Created, Transaction } from '../../db/transaction';
import { isEditable, placeMarker } from './view';

export const selectPlaces = (db: Queries) =>
  db.selectFrom('places').selectAll().where('removed', '=', 0);

const notFound = () => new Refusal('not_found');

export function readPlace(db: Queries, id: string): Promise<PlaceRow> {
  return selectPlaces(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export function placeColumns({ pets, stepFree, ...same }: Partial<PlaceContent>) {
  const answer = (value?: boolean | null) => (typeof value === 'boolean' ? toFlag(value) : value);
  return definedColumns<PlaceRow>({ ...same, pets: answer(pets), step_free: answer(stepFree) });
}

/**
 * Adds up to 500 places, with one result for each. One whose id exists is left as it is. `actor` is
 * null for an import by command.
 */
export async function savePlaces(
  tx: Transaction,
  actor: Actor | null,
  places: readonly NewPlace[],
): Promise<Created<PlaceRow>[]> {
  if (places.length === 0) return [];
  if (actor && places.some(({ kind }) => !mayKeepPlace(actor, kind, true))) {
    throw new Refusal('forbidden');
  }
  const ids = places.map(({ id }) => id);
  const earlier = await tx.db.selectFrom('places').selectAll().where('id', 'in', ids).execute();
  const existing = new Map(earlier.map((row) => [row.id, row]));

  const results = places.map(({ id, kind, name, lat, lng, ...details }): Created<PlaceRow> => {
    const repeat = existing.get(id);
    if (repeat) return { record: repeat, created: false };
    const row: PlaceRow = {
      id,
      kind,
      name,
      lat,
      lng,
      address: null,
      state: 'open',
      capacity: null,
      pets: null,
      step_free: null,
      needed: null,
      surplus: null,
      ...placeColumns(details),
      created_by: actor?.id ?? null,
      author_type: actor ? actingType(actor) : 'coordinator',
      confirmed_at: tx.now,
      supplied_at: null,
      removed: 0,
      version: 1,
    };
    existing.set(id, row);
    tx.publish.marker(placeMarker(row));
    return { record: row, created: true };
  });
  const fresh = results.filter(({ created }) => created).map(({ record }) => record);
  if (fresh.length > 0) await tx.db.insertInto('places').values(fresh).execute();
  return results;
}

/** Any change is also a confirmation. */
export async function changePlace(
  tx: Transaction,
  actor: Actor,
  id: string,
  patch: Partial<PlaceRow>,
): Promise<PlaceRow> {
  const query = selectPlaces(tx.db).where('id', '=', id);
  const before = await tx.lock(query).executeTakeFirstOrThrow(notFound);
  const after = { ...before, ...patch, confirmed_at: tx.now, version: before.version + 1 };
  if (!isEditable(before, actor) || !isEditable(after, actor)) throw new Refusal('forbidden');
  await tx.db.updateTable('places').set(after).where('id', '=', id).execute();
  tx.publish.marker(placeMarker(after), { from: publicPoint(before) });
  return after;
}
