import { publicPoint } from '@relief/domain/geo/point';
import { REMOVED, type Marker } from '@relief/domain/live/change';
import { mayKeepPlace, type Place } from '@relief/domain/places/place';

import type { Actor } from '../../auth/actor';
import { toIso } from '../../clock';
import type { PlaceRow } from '../../db/rows/places';

export function isEditable(row: PlaceRow, user: Actor | null): boolean {
  return mayKeepPlace(user, row.kind, row.created_by === user?.id);
}

export function presentPlace(row: PlaceRow, user: Actor | null): Place {
  return {
    id: row.id,
    kind: row.kind,
    name: row.name,
    lat: row.lat,
    lng: row.lng,
    address: row.address,
    state: row.state,
    capacity: row.capacity,
    pets: row.pets === null ? null : row.pets === 1,
    stepFree: row.step_free === null ? null : row.step_free === 1,
    needed: row.needed,
    surplus: row.surplus,
    confirmedAt: toIso(row.confirmed_at),
    suppliedAt: row.supplied_at === null ? null : toIso(row.supplied_at),
    editable: isEditable(row, user),
  };
}

export function placeMarker(row: PlaceRow): Marker {
  return {
    type: 'place',
    id: row.id,
    state: row.removed ? REMOVED : row.state,
    ...publicPoint(row),
    userType: row.author_type,
    at: toIso(row.confirmed_at),
    version: row.version,
    kind: row.kind,
    name: row.name,
  };
}
