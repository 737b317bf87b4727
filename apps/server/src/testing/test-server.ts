import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Resolver } from '../features/alerts/index';
import { buildServer, type Server } from '../server';
import { settingsSchema, type SettingsInput } from '../settings';
import { createPostgresDatabase } from './postgres-cluster';
import { TestCaller } from './test-caller';
import { createTestUser, type TestRole, type TestUserOptions } from './test-users';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * The real server on a free loopback port with an empty database: PostgreSQL when
 * `RELIEF_TEST_DATABASE_URL` names a cluster, otherwise SQLite. Its clock runs, and can be moved.
 */
export async function startTestServer(overrides: SettingsInput = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'relief-test-'));
  const cluster = process.env.RELIEF_TEST_DATABASE_URL;
  const settings = settingsSchema.parse({
    data: folder,
    databaseUrl: cluster && !overrides.data ? await createPostgresDatabase(cluster) : undefined,
    port: 0,
    logLevel: 'error',
    rateLimits: 'off',
    overloadMs: 0,
    ...overrides,
  });
  let offset = 0;
  const clock = () => Date.now() + offset;

  const hosts = new Set<string>();
  const resolve: Resolver = async (host) => {
    if (!hosts.has(host)) throw new Error('unknown host');
    return [{ address: '127.0.0.1', family: 4 }];
  };

  let server: Server = await buildServer(settings, clock, resolve);
  const url = await server.app.listen({ host: '127.0.0.1', port: settings.port });

  async function stop() {
    const closing = server.app.close();
    server.app.server.closeAllConnections();
    await closing;
  }
  async function start() {
    server = await buildServer(settings, clock, resolve);
    await server.app.listen({ host: '127.0.0.1', port: Number(new URL(url).port) });
  }

  return {
    url,
    settings,
    now: clock,
    /** The only hosts that the server can reach, all of them on loopback. */
    hosts,
    viewer: new TestCaller(url),
    get app() {
      return server.app;
    },
    get services() {
      return server.services;
    },
    get routes() {
      return server.router.routes;
    },
    /** A signed-in account, approved unless said otherwise. */
    user: (role: TestRole = 'citizen', options: TestUserOptions = {}) =>
      createTestUser(url, server.services.database, role, options),
    /** Moves the clock on and fires every timer that falls due. */
    async advance(milliseconds: number) {
      offset += milliseconds;
      await server.timers.runDue();
      await server.services.feed.catchUp();
    },
    /** Resolves once the map and the feed show every write that has been answered. */
    settle: () => server.services.feed.catchUp(),
    /** Stops and keeps the data; `start` brings it back on the same port. */
    stop,
    start,
    restart: () => stop().then(start),
    /** Stops and deletes the data. */
    async close() {
      await stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
