import type { WireInput } from '@relief/client/api/route-url';
import type { Client } from '@relief/client/client';
import { requestSchema, type HelpRequest } from '@relief/domain/requests/request';
import { getRequestRoute } from '@relief/domain/requests/routes';
import type { Route, RouteReply } from '@relief/domain/route';
import { listMessagesRoute, messageSchema, type Message } from '@relief/domain/threads/routes';
import type { InvalidateOptions, QueryClient } from '@tanstack/react-query';

import { answerQueryKey, replyKey, saveReply, type Answer } from './replies';

/** Loads again whatever is on screen, apart from what asked to be loaded once. */
export function refreshQueries(queries: QueryClient, options?: InvalidateOptions): void {
  void queries.invalidateQueries(
    { queryKey: ['answer'], predicate: ({ meta }) => !meta?.once },
    options,
  );
}

/** Shows a write's own reply at once, then refreshes everything that it may have changed. */
export function afterWrite(client: Client, queries: QueryClient, route: Route, reply: unknown) {
  function revise<R extends Route>(
    read: R,
    input: WireInput,
    change: (known: RouteReply<R> | undefined) => RouteReply<R> | undefined,
  ): void {
    const key = replyKey(client, read, input);
    const known = queries.getQueryData<Answer>(answerQueryKey(key));
    const value = change(known && 'value' in known ? (known.value as RouteReply<R>) : undefined);
    if (value === undefined) return;
    const entry = { value, savedAt: client.serverClock.now() };
    queries.setQueryData<Answer>(answerQueryKey(key), entry);
    saveReply(client, key, entry);
  }

  if (route.reply === requestSchema) {
    const request = reply as HelpRequest;
    revise(getRequestRoute, { params: { id: request.id } }, (known) =>
      known && known.version > request.version ? undefined : request,
    );
  } else if (route.reply === messageSchema) {
    const message = reply as Message;
    revise(listMessagesRoute, { params: { id: message.requestId } }, (thread) => {
      if (!thread || thread.messages.some(({ id }) => id === message.id)) return undefined;
      return { ...thread, messages: [...thread.messages, message] };
    });
  }
  refreshQueries(queries);
  client.feed.retryRefused();
}
