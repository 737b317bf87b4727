import { coarsePoint, type Point } from '@relief/domain/geo/point';
import { nearestTownRoute } from '@relief/domain/geocoding/routes';

import { useRouteQuery } from '../../data/useRouteQuery';

/** Once the server has answered. It is told the point to 0.01° only. */
export function useNearestTown(point: Point) {
  return useRouteQuery(nearestTownRoute, { query: coarsePoint(point) }).data?.town;
}
