import { boxAround } from '@relief/domain/geo/box';
import { type Point, publicPoint } from '@relief/domain/geo/point';
import { DISTANCES_KM, SECOND } from '@relief/domain/limits';
import { ALL_MAPS_CHANNEL } from '@relief/domain/live/channels';
import { listNearbyRequestsRoute } from '@relief/domain/map/routes';

import { useRouteQuery } from '../../data/useRouteQuery';

export const NEARBY_RADIUS_KM = DISTANCES_KM.assignment;

/** In a storm something changes within 50 km many times a second. */
const RELOAD_AT_MOST_EVERY = 2 * SECOND;

/** One page of open requests, by urgency and then distance. Only the public point is sent. */
export function useNearbyRequests(around: Point, page: number) {
  const center = publicPoint(around);
  return useRouteQuery(
    listNearbyRequestsRoute,
    { query: { ...center, radiusKm: NEARBY_RADIUS_KM, page } },
    {
      keepPrevious: true,
      persist: page === 0,
      live: {
        channel: ALL_MAPS_CHANNEL,
        box: boxAround(center, NEARBY_RADIUS_KM),
        when: (change) => change.type === 'request',
        throttleMs: RELOAD_AT_MOST_EVERY,
      },
    },
  );
}
