import { listFollowUpsRoute } from '@relief/domain/follow-ups/routes';

import { coordinatorSources } from '../../data/coordinatorSources';
import { useRouteQuery } from '../../data/useRouteQuery';

export function useFollowUps({
  eventId,
  about,
  page = 0,
}: {
  eventId?: string;
  about?: string;
  page?: number;
}) {
  return useRouteQuery(
    listFollowUpsRoute,
    { query: { eventId, about, page } },
    { keepPrevious: !about, live: coordinatorSources(['follow_up', 'request'], eventId) },
  );
}
