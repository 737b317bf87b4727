import type { DashboardCounts } from '@relief/domain/dashboard/routes';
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
  const { areas, total } = mapIndex.countRequestsByArea(open, AREAS_SHOWN);
  return {
    byState: mapIndex.countRequests({ eventId, states: REQUEST_STATES }).byState,
    byCategory: total.byCategory,
    byUrgency: total.byUrgency,
    byArea: areas.map(({ area, ...counts }) => ({
      id: area,
      town: geocoder.townOfArea(area),
      count: counts.count,
      headcount: counts.headcount,
      lifeThreatening: counts.byUrgency.life_threatening,
    })),
    respondersAvailable: mapIndex.countResponders(['available'], box),
  };
}
