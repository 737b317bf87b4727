import { Client } from '@relief/client/client';
import { QUEUED_ROUTES } from '@relief/client/outbox/kinds';
import { systemClock } from '@relief/client/time/clock';
import { QueryClient } from '@tanstack/react-query';

import { onConnectivityChange } from '../platform/connectivity';
import { newId } from '../platform/ids';
import { tokenStore } from '../platform/tokenStore';
import { isAppVisible, onVisibilityChange } from '../platform/visibility';
import { afterWrite } from './afterWrite';
import { followClient } from './followClient';
import { stores } from './stores';

export interface OpenClient {
  client: Client;
  queries: QueryClient;
  close(): void;
}

/** Joins the client to this device and to the queries that screens read. */
export async function openClient(server: string, language: () => string): Promise<OpenClient> {
  const queries = new QueryClient({
    defaultOptions: {
      // The client knows better than the device whether the server can be reached.
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    },
  });
  const client: Client = new Client(
    server,
    {
      fetch: (url, init) => fetch(url, init),
      openSocket: (url) => new WebSocket(url),
      stores,
      tokenStore,
      clock: systemClock,
      random: Math.random,
      newId,
      language,
    },
    (kind, receipt) => afterWrite(client, queries, QUEUED_ROUTES[kind], receipt),
  );
  client.link.setVisible(isAppVisible());
  await client.start();

  const cleanUps = [followNetwork(client), ...followClient(client, queries)];
  cleanUps.push(onVisibilityChange((isVisible) => client.link.setVisible(isVisible)));
  return {
    client,
    queries,
    close() {
      for (const cleanUp of cleanUps) cleanUp();
      client.stop();
      queries.clear();
    },
  };
}

/** The listener is first told how things stand, which is news only when there is no network. */
function followNetwork(client: Client): () => void {
  let isFirstReport = true;
  return onConnectivityChange(client.server, (isConnected) => {
    if (!isFirstReport || !isConnected) client.noteNetworkChange(isConnected);
    isFirstReport = false;
  });
}
