import { hasRole } from '@relief/domain/accounts/roles';
import { REMOVED, type Marker } from '@relief/domain/live/change';
import type { Status } from '@relief/domain/statuses/status';

import type { Actor } from '../../auth/actor';
import type { People } from '../../auth/people';
import { toIso } from '../../clock';
import type { StatusRow } from '../../db/rows/statuses';

export function seesPrivateStatus(row: StatusRow, user: Actor | null): boolean {
  return row.user_id === user?.id || hasRole(user, 'coordinator');
}

export function presentStatus(row: StatusRow, people: People, user: Actor | null): Status {
  const insider = seesPrivateStatus(row, user);
  const withheld = !insider && (row.faded === 1 || row.hidden === 1);
  return {
    id: row.id,
    preset: row.preset,
    note: withheld ? null : row.note,
    lat: insider ? row.lat : row.public_lat,
    lng: insider ? row.lng : row.public_lng,
    address: insider ? row.address : undefined,
    eventId: row.event_id,
    placeId: withheld ? null : row.place_id,
    author: { ...people.person(row.user_id, withheld), userType: row.author_type },
    mine: row.user_id === user?.id,
    current: row.replaced_at === null,
    faded: row.faded === 1,
    hidden: row.hidden === 1,
    writtenAt: toIso(row.written_at),
    createdAt: toIso(row.created_at),
  };
}

export function statusMarker(row: StatusRow): Marker {
  return {
    type: 'status',
    id: row.id,
    state: row.hidden || row.replaced_at !== null ? REMOVED : row.preset,
    lat: row.public_lat,
    lng: row.public_lng,
    userType: row.author_type,
    at: toIso(row.written_at),
    version: row.version,
    eventId: row.event_id,
  };
}
