import { toCallError } from '@relief/client/api/call-error';
import type { WireInput } from '@relief/client/api/route-url';
import type { Client } from '@relief/client/client';
import { backoff } from '@relief/client/time/backoff';
import type { Route, RouteInput, RouteReply } from '@relief/domain/route';
import { useQuery } from '@tanstack/react-query';
import type * as z from 'zod';

import { useT } from '../i18n/useT';
import { answerQueryKey, replyKey, savedQueryKey, saveReply, type Answer } from './replies';
import { toFailure, type Failure } from './result';
import { useAccountId, useClient } from './useClient';
import { useLiveRefetch, type LiveSource } from './useLiveRefetch';

/** Added to the count of failures, so that a failed query asks again after 2 to 8 s at first. */
const RETRY_HEAD_START = 2;

export interface QueryOptions {
  enabled?: boolean;
  /** Keeps a copy on the device, and shows it until the server answers. */
  persist?: boolean;
  /** Shows the previous input's reply while the new one loads. */
  keepPrevious?: boolean;
  /** Not loaded again after a write or a reconnection. */
  once?: boolean;
  /** For this long, another screen that needs it uses the same reply. */
  freshMs?: number;
  /** In milliseconds. */
  deadline?: number;
  live?: LiveSource | LiveSource[];
}

export interface RouteQuery<Data> {
  data: Data | undefined;
  /** Can come with `data`, which is then the last that was known. */
  failure: Failure | null;
  isLoading: boolean;
  isRefreshing: boolean;
  /** When `data` came from the server, in milliseconds. */
  updatedAt: number | undefined;
  refetch: () => Promise<unknown>;
}

/** Reads a route. With `live`, it reads again whenever a channel reports a change. */
export function useRouteQuery<R extends Route & { reply: z.ZodType }>(
  route: R,
  input: RouteInput<R>,
  options: QueryOptions = {},
): RouteQuery<RouteReply<R>> {
  const { enabled = true, persist = false, keepPrevious, once, live = [] } = options;
  const t = useT();
  const client = useClient();
  const accountId = useAccountId();
  const key = replyKey(client, route, input as WireInput);
  const sources = enabled ? [live].flat() : [];

  const query = useQuery({
    queryKey: answerQueryKey(key),
    queryFn: ({ signal }) => ask(client, route, input as WireInput, { ...options, signal }),
    enabled,
    staleTime: options.freshMs,
    meta: { accountId, once, refreshOnReturn: !once && sources.length === 0 },
    placeholderData: (previous, previousQuery) =>
      keepPrevious && previousQuery?.meta?.accountId === accountId ? previous : undefined,
    refetchInterval: ({ state }) =>
      state.status === 'error' && client.link.state.isVisible && client.link.state.isOnline
        ? backoff(state.errorUpdateCount + RETRY_HEAD_START, () => spreadOf(state.errorUpdatedAt))
        : false,
  });
  const saved = useQuery({
    queryKey: savedQueryKey(key),
    queryFn: async () => (await client.cache.read(key, route.reply)) ?? null,
    enabled: enabled && persist && !query.data,
    gcTime: 0,
  });
  useLiveRefetch(key, sources);

  const answer = query.data ?? saved.data;
  const reply = answer && 'value' in answer ? answer : undefined;
  const error = answer && 'refusal' in answer ? answer.refusal : query.error;
  const isLoading = enabled && !reply && (!error || saved.isLoading);
  return {
    data: reply?.value as RouteReply<R> | undefined,
    failure: error && !isLoading ? toFailure(error, t) : null,
    isLoading,
    // Only whoever reads this renders again each time that a reload begins.
    get isRefreshing() {
      return query.isFetching && !isLoading;
    },
    updatedAt: reply?.savedAt,
    refetch: query.refetch,
  };
}

/** Differs between devices and stays the same between renders, as an interval must. */
function spreadOf(time: number): number {
  return (time % 1000) / 1000;
}

async function ask(
  client: Client,
  route: Route,
  input: WireInput,
  { persist, deadline, signal }: QueryOptions & { signal: AbortSignal },
): Promise<Answer> {
  const key = replyKey(client, route, input);
  try {
    const value = await client.api.send(route, input, { deadline, signal });
    const entry = { value, savedAt: client.serverClock.now() };
    if (persist) saveReply(client, key, entry);
    return entry;
  } catch (thrown) {
    const refusal = toCallError(thrown);
    if (refusal.kind !== 'refused') throw refusal;
    if (persist) void client.cache.remove(key);
    return { refusal };
  }
}
