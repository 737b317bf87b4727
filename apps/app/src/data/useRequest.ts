import { isOfKind } from '@relief/client/outbox/item';
import { boxAround } from '@relief/domain/geo/box';
import { ALL_MAPS_CHANNEL, requestChannel } from '@relief/domain/live/channels';
import { getRequestRoute } from '@relief/domain/requests/routes';

import { replyKey } from './replies';
import { useClient } from './useClient';
import { useLiveRefetch, type LiveSource } from './useLiveRefetch';
import { useOutbox } from './useOutbox';
import { useRouteQuery } from './useRouteQuery';

/** Wide enough to hold the public point, also when it is coarsened. */
const WATCHED_RADIUS_KM = 1;

const isStep = isOfKind('edit', 'en_route', 'fulfil', 'check_in', 'confirm', 'release', 'cancel');

/** A request, live and kept offline, with whatever waits in the outbox for it. */
export function useRequest(id: string) {
  const client = useClient();
  const items = useOutbox().items.filter(({ requestId }) => requestId === id);
  const unsent = items.find(isOfKind('request'));
  const input = { params: { id } };
  const query = useRouteQuery(getRequestRoute, input, { enabled: !unsent, persist: true });

  const sources: LiveSource[] = [];
  const request = query.data;
  if (request) {
    const when: LiveSource['when'] = (change) => change.id === id;
    sources.push({ channel: ALL_MAPS_CHANNEL, box: boxAround(request, WATCHED_RADIUS_KM), when });
    // A hidden request is not on the map.
    if (request.hidden) sources.push({ channel: requestChannel(id), when });
  }
  useLiveRefetch(replyKey(client, getRequestRoute, input), sources);

  return { ...query, unsent, steps: items.filter(isStep) };
}
