import { areaOf } from '@relief/domain/geo/area';
import type { Shipment, ShipmentNotice } from '@relief/domain/supplies/shipment';

import type { Actor } from '../../auth/actor';
import { People } from '../../auth/people';
import { toIso } from '../../clock';
import type { Queries } from '../../db/engine';
import type { ShipmentRow } from '../../db/rows/supplies';
import type { Services } from '../../services';

export const publicDestination = (row: ShipmentRow) => ({
  lat: row.public_lat,
  lng: row.public_lng,
});

function loadOrganizations(db: Queries, rows: ShipmentRow[]): Promise<People> {
  const userIds = rows.map((row) => row.user_id);
  return People.load(db, userIds);
}

function presentNotice(row: ShipmentRow, people: People): ShipmentNotice {
  const { id, items, quantity, state } = row;
  return {
    id,
    organization: people.person(row.user_id),
    items,
    quantity,
    eta: toIso(row.eta),
    state,
  };
}

export async function viewNotices(db: Queries, rows: ShipmentRow[]): Promise<ShipmentNotice[]> {
  const people = await loadOrganizations(db, rows);
  return rows.map((row) => presentNotice(row, people));
}

/** Loads what it takes to present each of these shipments to an organisation. */
export async function loadShipmentViewer(
  { database: { read: db }, geocoder }: Services,
  rows: ShipmentRow[],
  user: Actor,
): Promise<(row: ShipmentRow) => Shipment> {
  const ids = ['', ...rows.map((row) => row.id)];
  const placeIds = ['', ...rows.flatMap((row) => row.place_id ?? [])];
  const people = await loadOrganizations(db, rows);
  const places = await db
    .selectFrom('places')
    .select(['id', 'name'])
    .where('id', 'in', placeIds)
    .execute();
  const links = await db
    .selectFrom('shipment_requests')
    .selectAll()
    .where('shipment_id', 'in', ids)
    .execute();
  const requestIds = new Map(ids.map((id) => [id, [] as string[]]));
  for (const link of links) requestIds.get(link.shipment_id)?.push(link.request_id);

  return (row) => {
    const mine = row.user_id === user.id;
    const shown = publicDestination(row);
    const destination = mine ? row : shown;
    return {
      ...presentNotice(row, people),
      destLat: destination.lat,
      destLng: destination.lng,
      area: areaOf(shown),
      town: geocoder.nearestTown(shown)?.name ?? null,
      place: places.find(({ id }) => id === row.place_id) ?? null,
      requestIds: requestIds.get(row.id) ?? [],
      mine,
    };
  };
}
