import { startPostgresCluster } from '@relief/server/testing/postgres-cluster';
import { startServerProcess } from '@relief/server/testing/server-process';
import { temporaryFolder } from '@relief/server/testing/temporary-folder';
import { requestBody, TestCaller } from '@relief/server/testing/test-caller';
import { TestSocket } from '@relief/server/testing/test-socket';
import { expect, onTestFinished, test } from 'vitest';

import { signUp } from './sign-up';

/** Three servers that start at the same moment on an empty database. */
async function startNodes() {
  const cluster = await startPostgresCluster();
  onTestFinished(() => cluster.destroy());
  const args = ['serve', '--database-url', cluster.url, '--data', temporaryFolder()];
  const nodes = await Promise.all([1, 2, 3].map(() => startServerProcess(args)));
  for (const node of nodes) onTestFinished(node.kill);
  return { cluster, nodes };
}

test('a token ended on one server is refused by the others at once', async () => {
  const { nodes } = await startNodes();
  const citizen = await signUp(nodes[0].url);
  const elsewhere = new TestCaller(nodes[1].url, citizen.token);
  expect((await elsewhere.get('/api/me')).status).toBe(200);
  await citizen.must('DELETE', '/api/sessions/current');
  expect((await elsewhere.get('/api/me')).status).toBe(401);
});

test('a PostgreSQL restart under load gives 503s, signs nobody out, and heals', async () => {
  const { cluster, nodes } = await startNodes();
  const citizen = await signUp(nodes[0].url);
  const socket = await TestSocket.open({ url: nodes[1].url });
  await socket.subscribe('map:all');

  const statuses = new Set<number>();
  const writers = Array.from({ length: 8 }, async () => {
    while (!statuses.has(503) && statuses.size < 2) {
      const body = { id: crypto.randomUUID(), preset: 'safe', lat: 1, lng: 1 };
      statuses.add((await citizen.post('/api/statuses', body)).status);
    }
  });
  await expect.poll(() => statuses.size).toBe(1);
  await cluster.stop();
  await Promise.all(writers);
  expect([...statuses]).toEqual([201, 503]);

  const body = requestBody();
  const refused = await citizen.post('/api/requests', body);
  expect(refused).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
  expect(refused.headers.has('retry-after')).toBe(true);
  expect((await new TestCaller(nodes[2].url).get('/health')).status).toBe(503);

  await cluster.start();
  await expect.poll(async () => (await citizen.post('/api/requests', body)).status).toBe(201);
  expect(await socket.change({ id: body.id })).toMatchObject({ state: 'open' });
  await expect
    .poll(async () => (await new TestCaller(nodes[2].url).get('/health')).status)
    .toBe(200);
});
