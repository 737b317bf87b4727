import type { DashboardCounts } from '@relief/domain/dashboard/routes';
import { areaCenter } from '@relief/domain/geo/area';
import { REQUEST_STATES } from '@relief/domain/requests/vocabulary';

import type { Services } from '../../services';
import { readDisaster } from '../disasters/index';

const AREAS_SHOWN = 30;

export async function readCounts(
  { database, feed, mapIndex, geocoder }: Services,
  eventId: string | undefined,
): Promise<DashboardCounts> {
  const box = eventId ? (await readDisaster(database.read, eventId)).bbox : undefined;
  // The screen asks straight after its own write.
  await feed.catchUp();
  const open = { eventId, states: ['open'] };
  const { byCategory, byUrgency } = mapIndex.countRequests(open);
  return {
    byState: mapIndex.countRequests({ eventId, states: REQUEST_STATES }).byState,
    byCategory,
    byUrgency,
    byArea: mapIndex.countRequestsByArea(open, AREAS_SHOWN).map(({ area, ...counts }) => ({
      id: area,
      town: geocoder.nearestTown(areaCenter(area))?.name ?? null,
      count: counts.count,
      headcount: counts.headcount,
      lifeThreatening: counts.byUrgency.life_threatening,
    })),
    respondersAvailable: mapIndex.countResponders(['available'], box),
  };
}
