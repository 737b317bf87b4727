import { listIntakeRoute } from '@relief/domain/intake/routes';
import { COORDINATORS_CHANNEL } from '@relief/domain/live/channels';

import { useRouteQuery } from '../../data/useRouteQuery';

/** A page of the "needs a location" queue and its total, kept up to date. For coordinators. */
export function useIntakeQueue(page = 0) {
  return useRouteQuery(
    listIntakeRoute,
    { query: { page } },
    {
      keepPrevious: true,
      live: { channel: COORDINATORS_CHANNEL, when: ({ type }) => type === 'intake' },
    },
  );
}
