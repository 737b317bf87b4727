import { coarsePoint, type Point } from '@relief/domain/geo/point';
import { nearestTownRoute } from '@relief/domain/geocoding/routes';

import { useRouteQuery } from '../../data/useRouteQuery';
import { useT } from '../../i18n/useT';

/** "Near Lynn Haven, FL", once the server has said so. It is told the point to 0.01° only. */
export function useNearestTown(point: Point): string | undefined {
  const t = useT();
  const town = useRouteQuery(nearestTownRoute, { query: coarsePoint(point) }).data?.town;
  return town ? t('location.near', { town: town.label }) : undefined;
}
