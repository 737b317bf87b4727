import { isOfKind } from '@relief/client/outbox/item';
import { userChannel } from '@relief/domain/live/channels';
import { listMyClaimsRoute, listMyRequestsRoute } from '@relief/domain/requests/routes';
import { listMyStatusesRoute } from '@relief/domain/statuses/routes';

import { useOutbox } from './useOutbox';
import { useRouteQuery, type QueryOptions } from './useRouteQuery';
import { useSession } from './useSession';

function useOwnOptions(): QueryOptions {
  const { user } = useSession();
  return { enabled: !!user, persist: true, live: user ? { channel: userChannel(user.id) } : [] };
}

export function useMyRequests(page = 0) {
  return useRouteQuery(listMyRequestsRoute, { query: { page } }, useOwnOptions());
}

/** The requests that a responder holds, with their addresses. */
export function useMyClaims() {
  const isResponder = useSession().user?.userType === 'responder';
  return useRouteQuery(listMyClaimsRoute, {}, { ...useOwnOptions(), enabled: isResponder });
}

/** One page of the user's requests and statuses, with those that are not sent yet, newest first. */
export function useMyPosts(page = 0) {
  const requests = useMyRequests(page);
  const statuses = useRouteQuery(listMyStatusesRoute, { query: { page } }, useOwnOptions());
  const sent = [...(requests.data?.requests ?? []), ...(statuses.data?.statuses ?? [])];
  const unsent = useOutbox()
    .items.filter(isOfKind('request', 'status'))
    .filter(({ input }) => !sent.some(({ id }) => id === input.body.id))
    .reverse();

  const hasData = requests.data ?? statuses.data;
  return {
    data: hasData && {
      requests: requests.data?.requests ?? [],
      statuses: statuses.data?.statuses ?? [],
      more: !!(requests.data?.more || statuses.data?.more),
    },
    failure: requests.failure ?? statuses.failure,
    isLoading: requests.isLoading || statuses.isLoading,
    isRefreshing: requests.isRefreshing || statuses.isRefreshing,
    updatedAt: requests.updatedAt,
    refetch: () => Promise.all([requests.refetch(), statuses.refetch()]),
    unsentRequests: unsent.filter((item) => item.kind === 'request'),
    unsentStatuses: unsent.filter((item) => item.kind === 'status'),
  };
}
