import { isOfKind } from '@relief/client/outbox/item';
import { requestChannel } from '@relief/domain/live/channels';
import { getRequestRoute } from '@relief/domain/requests/routes';

import { useOutbox } from './useOutbox';
import { useRecordWatch } from './useRecordWatch';
import { useRouteQuery } from './useRouteQuery';

const isStep = isOfKind('edit', 'en_route', 'fulfil', 'check_in', 'confirm', 'release', 'cancel');

/** A request, live and kept offline, with whatever waits in the outbox for it. */
export function useRequest(id: string) {
  const items = useOutbox().items.filter(({ requestId }) => requestId === id);
  const unsent = items.find(isOfKind('request'));
  const input = { params: { id } };
  const query = useRouteQuery(getRequestRoute, input, { enabled: !unsent, persist: true });
  // A hidden request is not on the map.
  const privateChannel = query.data?.hidden ? requestChannel(id) : undefined;
  useRecordWatch(getRequestRoute, id, query.data, { privateChannel });

  return { ...query, unsent, steps: items.filter(isStep) };
}
