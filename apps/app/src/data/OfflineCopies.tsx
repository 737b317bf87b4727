import type { Client } from '@relief/client/client';
import { isMarker } from '@relief/domain/live/change';
import { userChannel } from '@relief/domain/live/channels';
import type { HelpRequest } from '@relief/domain/requests/request';
import { getContactRoute, getRequestRoute } from '@relief/domain/requests/routes';
import { isLive } from '@relief/domain/requests/vocabulary';
import { listMessagesRoute } from '@relief/domain/threads/routes';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as z from 'zod';

import { replyKey, saveReply } from './replies';
import { useChanges } from './useChanges';
import { useClient } from './useClient';
import { useMyClaims, useMyRequests } from './useMyPosts';
import { useOutbox } from './useOutbox';
import { useRouteQuery } from './useRouteQuery';
import { useSession } from './useSession';

/** A coordinator who takes calls can own hundreds of live requests. */
const MOST_THREADS = 15;
const HELD_KEY = 'held';

/** Keeps the user's account, requests, claims and threads on the device, ahead of any need. */
export function OfflineCopies() {
  const { user } = useSession();
  return user && <CopiesOf key={user.id} userId={user.id} />;
}

function CopiesOf({ userId }: { userId: string }) {
  const client = useClient();
  const mine = useMyRequests();
  const claims = useMyClaims();
  useRequestCopies(mine.data?.requests, mine.updatedAt);
  useRequestCopies(claims.data?.requests, claims.updatedAt);
  useEndedClaims(claims.data?.requests);
  useChanges(
    userChannel(userId),
    (changes) => {
      client.feed.retryRefused();
      if (changes.some(({ type }) => type === 'account')) void client.refreshUser();
    },
    { onGap: () => void client.refreshUser() },
  );

  return [...(claims.data?.requests ?? []), ...(mine.data?.requests ?? [])]
    .filter(({ state }) => isLive(state))
    .slice(0, MOST_THREADS)
    .map(({ id }) => <ThreadCopy key={id} requestId={id} userId={userId} />);
}

function ThreadCopy({ requestId, userId }: { requestId: string; userId: string }) {
  useRouteQuery(
    listMessagesRoute,
    { params: { id: requestId } },
    {
      persist: true,
      live: {
        channel: userChannel(userId),
        when: (change) => !isMarker(change) && change.requestId === requestId,
      },
    },
  );
  return null;
}

/** A list holds whole requests, so each of them can be opened offline with no call of its own. */
function useRequestCopies(requests: HelpRequest[] | undefined, savedAt: number | undefined) {
  const client = useClient();
  useEffect(() => {
    if (savedAt === undefined) return;
    for (const value of requests ?? []) {
      const key = replyKey(client, getRequestRoute, { params: { id: value.id } });
      void client.cache.read(key, z.object({ version: z.number() })).then((copy) => {
        if (!copy || copy.value.version < value.version) saveReply(client, key, { value, savedAt });
      });
    }
  }, [client, requests, savedAt]);
}

/** When a claim ends the device forgets what it revealed, and a number when it is withheld. */
function useEndedClaims(held: HelpRequest[] | undefined) {
  const client = useClient();
  const queries = useQueryClient();
  const ending = useOutbox().items.filter(({ kind }) => kind === 'release' || kind === 'fulfil');
  const withheld = held?.filter(({ phoneWithheld }) => phoneWithheld) ?? [];
  const hiddenIds = [
    ...ending.map(({ requestId }) => requestId),
    ...withheld.map(({ id }) => id),
  ].join();

  useEffect(() => {
    for (const id of hiddenIds.split(',').filter(Boolean)) {
      forget(client, queries, replyKey(client, getContactRoute, { params: { id } }));
    }
  }, [client, queries, hiddenIds]);

  useEffect(() => {
    if (held) void forgetEndedClaims(client, queries, held);
  }, [client, queries, held]);
}

async function forgetEndedClaims(client: Client, queries: QueryClient, held: HelpRequest[]) {
  const value = held.map(({ id }) => id);
  const [before] = await Promise.all([
    client.cache.read(HELD_KEY, z.array(z.string())),
    client.cache.write(HELD_KEY, { value, savedAt: client.serverClock.now() }),
  ]);
  for (const id of before?.value.filter((heldId) => !value.includes(heldId)) ?? []) {
    for (const route of [getContactRoute, getRequestRoute, listMessagesRoute]) {
      forget(client, queries, replyKey(client, route, { params: { id } }));
    }
  }
}

/** A reply that is on screen is left to the screen, which loads it again and is then refused. */
function forget(client: Client, queries: QueryClient, key: string): void {
  void client.cache.remove(key);
  queries.removeQueries({ type: 'inactive', predicate: ({ queryKey }) => queryKey[1] === key });
}
