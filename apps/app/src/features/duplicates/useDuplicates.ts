import { listDuplicatesRoute } from '@relief/domain/duplicates/routes';

import { coordinatorSources } from '../../data/coordinatorSources';
import { useRouteQuery } from '../../data/useRouteQuery';

export function useDuplicates(eventId: string | undefined, page = 0) {
  return useRouteQuery(
    listDuplicatesRoute,
    { query: { eventId, page } },
    { keepPrevious: true, live: coordinatorSources(['request', 'duplicate'], eventId) },
  );
}
