import { listNotificationsRoute } from '@relief/domain/inbox/routes';
import { userChannel } from '@relief/domain/live/channels';

import { useRouteQuery } from '../../data/useRouteQuery';
import { useSession } from '../../data/useSession';

export function useNotificationsPage(page: number) {
  const { user } = useSession();
  return useRouteQuery(
    listNotificationsRoute,
    { query: { page } },
    {
      enabled: user !== null,
      persist: page === 0,
      live: user
        ? { channel: userChannel(user.id), when: ({ type }) => type === 'notification' }
        : undefined,
    },
  );
}
