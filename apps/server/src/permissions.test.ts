import { COORDINATORS_CHANNEL, SUPPLIERS_CHANNEL } from '@relief/domain/live/channels';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { FEATURES } from './features';
import { leaks } from './testing/permissions/leaks';
import { PERMISSION_ROWS } from './testing/permissions/rows/index';
import { EVERYONE, setScene, type Caller, type Scene } from './testing/permissions/scene';
import { startTestServer, type TestServer } from './testing/test-server';
import { TestSocket } from './testing/test-socket';

const CHANNELS = {
  map: { name: ({ event }) => `map:${event.id}`, allowed: EVERYONE },
  request: { name: ({ claimed }) => `request:${claimed.id}`, allowed: ['owner', 'active'] },
  coordinators: { name: () => COORDINATORS_CHANNEL, allowed: ['coordinator'] },
  suppliers: { name: () => SUPPLIERS_CHANNEL, allowed: ['company', 'aid', 'coordinator'] },
  user: { name: ({ owner }) => `user:${owner.id}`, allowed: ['owner'] },
};

let server: TestServer;
let unspoiled: Scene | undefined;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const usualRefusal = (caller: Caller) => (caller === 'viewer' ? 401 : 403);

test('every route and private channel has a row', () => {
  const routes = server.routes.map(({ method, path }) => `${method} ${path}`);
  expect(Object.keys(PERMISSION_ROWS).sort()).toEqual(routes.sort());
  const prefixes = FEATURES.flatMap(({ channel }) => channel?.prefix ?? []);
  expect(Object.keys(CHANNELS).sort()).toEqual(['map', ...prefixes].sort());
});

test.each(Object.entries(PERMISSION_ROWS))('%s', async (name, row) => {
  const [method, template] = name.split(' ');
  const [seen, expected] = [{}, {}];
  for (const caller of EVERYONE) {
    const scene = (unspoiled ??= await setScene(server));
    const path = template.replace(/:\w+/, (await row.on?.(scene, caller))?.id ?? '');
    const query = typeof row.query === 'function' ? await row.query(scene, caller) : row.query;
    const body = await row.body?.(scene, caller);
    const reply = await scene[caller].call(method, query ? `${path}?${query}` : path, body);

    const succeeded = reply.status < 300;
    if (succeeded && method !== 'GET' && !row.harmless) unspoiled = undefined;
    seen[caller] = [succeeded ? 'success' : reply.status, leaks(reply.body, caller, row.reveals)];
    const refusal = row.refused?.[caller] ?? usualRefusal(caller);
    expected[caller] = [row.allowed.includes(caller) ? (row.passes ?? 'success') : refusal, []];
  }
  expect(seen).toEqual(expected);
});

test.each(Object.entries(CHANNELS))('the %s channel, polled and by socket', async (_, row) => {
  const { cursor } = await server.viewer.must('GET', '/api/changes?channel=map:all');
  const scene = await setScene(server);
  const channel = row.name(scene);
  for (const caller of EVERYONE) {
    const poll = () => scene[caller].get(`/api/changes?channel=${channel}&cursor=${cursor}`);
    const socket = await TestSocket.open(scene[caller]);
    const answer = await socket.subscribe(channel, { cursor });
    if (row.allowed.includes(caller)) {
      await socket.until(() => socket.changes.length > 0);
      await expect.poll(async () => (await poll()).body.changes.length).toBeGreaterThan(0);
      // The feed holds nothing private, even for those who may read it through the routes.
      expect(leaks([socket.frames, (await poll()).body], 'viewer')).toEqual([]);
    } else {
      expect([caller, answer.op, (await poll()).status]).toEqual([
        caller,
        'error',
        usualRefusal(caller),
      ]);
      expect(socket.changes).toEqual([]);
    }
    socket.close();
  }
});
