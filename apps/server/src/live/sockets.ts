import websocket from '@fastify/websocket';
import { Refusal } from '@relief/domain/errors';
import { SOCKET_PATH } from '@relief/domain/live/frames';
import type { FastifyInstance } from 'fastify';

import { ACCESS_CHANNEL } from '../db/change-log';
import { isOutage } from '../db/engine';
import type { Services } from '../services';
import type { RequireChannel } from './channel-access';
import { Connection, type ConnectionContext } from './connection';
import { Hub } from './hub';
import { MAX_FRAME_BYTES, NO_SOCKET_LIMITS, SOCKET_LIMITS } from './limits';
import { isMapChannel } from './logged-change';

const HEARTBEAT_MS = 60_000;

/** A frame that is too large or malformed is the sender's fault, and `ws` tells it so. */
function ignoreBadFrame(): void {}

function connectionContext(services: Services, requireChannel: RequireChannel): ConnectionContext {
  const { feed, clock, settings, log, authenticate } = services;
  async function userOf(token: string) {
    const user = await authenticate(token);
    if (!user) throw new Refusal('unauthorized');
    return user;
  }
  return {
    feed,
    clock,
    hub: new Hub(feed),
    limits: settings.rateLimits === 'off' ? NO_SOCKET_LIMITS : SOCKET_LIMITS,
    identify: async (token) => (await userOf(token)).id,
    async checkAccess(token, channel) {
      const needsUser = token !== undefined && !isMapChannel(channel);
      await requireChannel(needsUser ? await userOf(token) : null, channel);
    },
    onFailure(error) {
      // The feed reports an outage once; thousands of sockets need not.
      if (!isOutage(error)) log.error({ err: error }, 'socket failed');
    },
  };
}

/** Serves `/api/live`. Call it before the feed starts. */
export async function serveSockets(
  app: FastifyInstance,
  services: Services,
  requireChannel: RequireChannel,
): Promise<void> {
  const context = connectionContext(services, requireChannel);
  const { feed, hub, limits } = context;
  const connections = new Set<Connection>();
  const countByAddress = new Map<string, number>();

  function count(address: string, change: number): void {
    const total = (countByAddress.get(address) ?? 0) + change;
    if (total > 0) countByAddress.set(address, total);
    else countByAddress.delete(address);
  }

  feed.listen({
    onRestart(position) {
      hub.restartAt(position);
      for (const connection of connections) connection.close();
    },
    onChanges(changes) {
      const changed = changes.filter(({ channel }) => channel === ACCESS_CHANNEL);
      const userIds = new Set<string | undefined>(changed.map(({ change }) => change.id));
      if (userIds.size > 0) {
        for (const each of connections) if (userIds.has(each.userId)) each.recheckAccess();
      }
      hub.add(changes);
    },
  });

  const heartbeat = setInterval(() => connections.forEach((it) => it.heartbeat()), HEARTBEAT_MS);
  heartbeat.unref();

  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    preClose(done) {
      clearInterval(heartbeat);
      hub.restartAt(hub.position);
      // A peer that has gone silent would otherwise hold up the stop for half a minute.
      for (const socket of app.websocketServer.clients) socket.terminate();
      app.websocketServer.close();
      done();
    },
  });

  app.get(
    SOCKET_PATH,
    {
      websocket: true,
      async preValidation({ ip }) {
        const retry = { retryAfterSeconds: 30 };
        if (connections.size >= limits.sockets) throw new Refusal('unavailable', retry);
        if ((countByAddress.get(ip) ?? 0) >= limits.socketsPerAddress) {
          throw new Refusal('rate_limited', retry);
        }
      },
    },
    (socket, { ip }) => {
      // The plugin's own listener would keep the upgrade's request in memory with each socket.
      socket.removeAllListeners('error').on('error', ignoreBadFrame);
      const connection = new Connection(socket, context);
      connections.add(connection);
      count(ip, 1);
      socket.on('close', () => {
        connections.delete(connection);
        count(ip, -1);
      });
    },
  );
}
