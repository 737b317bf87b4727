import { isOfKind } from '@relief/client/outbox/item';
import { requestChannel } from '@relief/domain/live/channels';
import { listMessagesRoute } from '@relief/domain/threads/routes';

import { useOutbox } from './useOutbox';
import { useRouteQuery } from './useRouteQuery';

/** A request's messages, live and kept offline, with those that are not sent yet. */
export function useThread(requestId: string) {
  const items = useOutbox().items.filter((item) => item.requestId === requestId);
  const query = useRouteQuery(
    listMessagesRoute,
    { params: { id: requestId } },
    {
      enabled: !items.some(isOfKind('request')),
      persist: true,
      live: { channel: requestChannel(requestId) },
    },
  );
  const sentIds = new Set(query.data?.messages.map(({ id }) => id));
  const unsent = items
    .filter(isOfKind('message'))
    .filter(({ input }) => !sentIds.has(input.body.id));
  return { ...query, unsent };
}
