import { distanceKm, type Point } from '@relief/domain/geo/point';
import { DISTANCES_KM } from '@relief/domain/limits';
import { type Change, isMarker } from '@relief/domain/live/change';

import type { NearbyRequest } from './entries';

/** An edit or a release also arrives as an open request, but with a later version. */
const FIRST_VERSION = 1;

/** The requests among these changes that were just made within 10 km, nearest first. */
export function findNewNearby(changes: readonly Change[], position: Point): NearbyRequest[] {
  return changes
    .filter(isMarker)
    .filter(({ type, state }) => type === 'request' && state === 'open')
    .filter(({ version }) => version === FIRST_VERSION)
    .map(({ id, category, urgency, headcount, at, lat, lng }) => ({
      id,
      category,
      urgency,
      headcount,
      at,
      distanceKm: distanceKm(position, { lat, lng }),
      read: false,
    }))
    .filter((request) => request.distanceKm <= DISTANCES_KM.newRequestNotice)
    .sort((one, other) => one.distanceKm - other.distanceKm);
}
