import { Refusal } from '@relief/domain/errors';
import { coarsePoint, publicPoint } from '@relief/domain/geo/point';
import { SUPPLIERS_CHANNEL } from '@relief/domain/live/channels';
import type { NewShipment, ShipmentUpdate } from '@relief/domain/supplies/routes';

import { lockActor, type Actor } from '../../auth/actor';
import type { Queries } from '../../db/engine';
import { repeatOf } from '../../db/repeat';
import type { ShipmentRow } from '../../db/rows/supplies';
import type { Created, Transaction } from '../../db/transaction';
import type { Announcements } from '../../reactions';
import { changePlace, isEditable, readPlace, selectPlaces } from '../places/index';
import { changeRequest } from '../requests/index';

export const selectShipments = (db: Queries) => db.selectFrom('shipments').selectAll('shipments');

/** Tells other organisations, and whoever is looking at one of the requests that it names. */
async function publish(tx: Transaction, { id, state }: ShipmentRow): Promise<void> {
  tx.publish.signal(SUPPLIERS_CHANNEL, { type: 'shipment', id, state });
  const links = tx.db
    .selectFrom('shipment_requests')
    .select('request_id')
    .where('shipment_id', '=', id);
  const named = tx.db.selectFrom('requests').selectAll().where('id', 'in', links).orderBy('id');
  for (const request of await tx.lock(named).execute()) {
    await changeRequest(tx, request, { actor: null, patch: {} });
  }
}

async function nameRequests(tx: Transaction, shipmentId: string, requestIds: string[]) {
  if (requestIds.length === 0) return;
  const query = tx.db.selectFrom('requests').select('id').where('hidden', '=', 0);
  const found = await query.where('id', 'in', requestIds).execute();
  if (found.length < new Set(requestIds).size)
    throw new Refusal('invalid', { field: 'requestIds' });
  const links = found.map(({ id }) => ({ request_id: id, shipment_id: shipmentId }));
  await tx.db.insertInto('shipment_requests').values(links).execute();
}

export async function logShipment(
  tx: Transaction,
  actor: Actor,
  input: NewShipment,
): Promise<Created<ShipmentRow>> {
  await lockActor(tx, actor);
  const earlier = await selectShipments(tx.db).where('id', '=', input.id).executeTakeFirst();
  if (earlier) return repeatOf(earlier, earlier.user_id, actor.id);

  const destination = { lat: input.destLat, lng: input.destLng };
  const shown = publicPoint(destination);
  const row: ShipmentRow = {
    id: input.id,
    user_id: actor.id,
    ...destination,
    public_lat: shown.lat,
    public_lng: shown.lng,
    place_id: input.placeId ? (await readPlace(tx.db, input.placeId)).id : null,
    items: input.items,
    quantity: input.quantity,
    eta: Date.parse(input.eta),
    state: 'planned',
    created_at: tx.now,
  };
  await tx.db.insertInto('shipments').values(row).execute();
  await nameRequests(tx, row.id, input.requestIds);
  await publish(tx, row);
  return { record: row, created: true };
}

/** A delivery to a place that the organisation keeps also marks that place supplied. */
export async function updateShipment(
  tx: Transaction,
  actor: Actor,
  id: string,
  update: ShipmentUpdate,
): Promise<ShipmentRow> {
  await lockActor(tx, actor);
  const before = await selectShipments(tx.db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  if (before.user_id !== actor.id) throw new Refusal('forbidden');
  if (before.state !== 'planned') {
    if (update.state === before.state) return before;
    throw new Refusal('wrong_state');
  }

  const patch = {
    state: update.state ?? before.state,
    eta: update.eta ? Date.parse(update.eta) : before.eta,
  };
  await tx.db.updateTable('shipments').set(patch).where('id', '=', id).execute();
  const after = { ...before, ...patch };
  await publish(tx, after);
  if (after.state === 'delivered') {
    const place = await selectPlaces(tx.db).where('id', '=', after.place_id).executeTakeFirst();
    if (place && isEditable(place, actor)) {
      await changePlace(tx, actor, place.id, { supplied_at: tx.now });
    }
  }
  return after;
}

export async function eraseShipments(tx: Transaction, { user }: Announcements['accountDeleted']) {
  for (const row of await selectShipments(tx.db).where('user_id', '=', user.id).execute()) {
    const { lat, lng } = coarsePoint(row);
    // Nobody is left to deliver it, or to say that it is not coming.
    const state = row.state === 'planned' ? 'cancelled' : row.state;
    const patch = { lat, lng, public_lat: lat, public_lng: lng, items: '', state };
    await tx.db.updateTable('shipments').set(patch).where('id', '=', row.id).execute();
    if (state !== row.state) await publish(tx, { ...row, ...patch });
  }
}
