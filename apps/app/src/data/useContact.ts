import { seesPrivateDetails } from '@relief/domain/requests/actions';
import type { HelpRequest } from '@relief/domain/requests/request';
import { getContactRoute } from '@relief/domain/requests/routes';

import { useRouteQuery } from './useRouteQuery';

/**
 * The number to call. The server logs each reading, so it is asked only once `isWanted`. The
 * active responder's device keeps it for use offline, until the claim ends.
 */
export function useContact({ id, standing }: HelpRequest, isWanted: boolean) {
  const mayRead = seesPrivateDetails(standing);
  const query = useRouteQuery(
    getContactRoute,
    { params: { id } },
    { enabled: isWanted && mayRead, persist: standing.activeResponder, once: true },
  );
  return mayRead ? query : { ...query, data: undefined };
}
