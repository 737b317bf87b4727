import { listIntakeRoute } from '@relief/domain/intake/routes';
import { userChannel } from '@relief/domain/live/channels';

import { useRouteQuery } from '../../data/useRouteQuery';
import { useSession } from '../../data/useSession';

/** A page of the "needs a location" queue and its total, kept up to date. For coordinators. */
export function useIntakeQueue(page = 0) {
  const { user } = useSession();
  return useRouteQuery(
    listIntakeRoute,
    { query: { page } },
    {
      enabled: user !== null,
      keepPrevious: true,
      live: user ? { channel: userChannel(user.id), when: ({ type }) => type === 'intake' } : [],
    },
  );
}
