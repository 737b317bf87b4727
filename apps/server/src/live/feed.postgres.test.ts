import { expect, it, onTestFinished } from 'vitest';

import { startPostgresCluster } from '../testing/postgres-cluster';
import { TestSocket } from '../testing/test-socket';
import { testServer } from '../testing/use-test-server';

it('delivers a change whose transaction commits after a later one', async () => {
  const server = await testServer();
  const socket = await TestSocket.open(server.viewer);
  await socket.subscribe('map:all');
  const citizen = await server.user();
  const late = await citizen.askForHelp();
  const marker = await socket.change({ id: late.id });

  await server.services.database.write(async (tx) => {
    const payload = JSON.stringify({ ...marker, version: 2 });
    const row = { channel: 'map:none', record_id: late.id, payload, at: tx.now };
    await tx.db.insertInto('unnumbered_changes').values(row).execute();
    await socket.change({ id: (await citizen.askForHelp()).id });
  });
  expect(await socket.change({ id: late.id, version: 2 })).toMatchObject({ state: 'open' });
});

it('keeps the map and the sockets through a database outage, and goes on after it', async () => {
  const cluster = await startPostgresCluster();
  onTestFinished(() => cluster.destroy());
  const server = await testServer({ databaseUrl: cluster.url, logLevel: 'silent' });
  const socket = await TestSocket.open(server.viewer);
  await socket.subscribe('map:all');
  const citizen = await server.user();
  const before = await citizen.askForHelp();
  await socket.change({ id: before.id });

  await cluster.stop();
  await expect(server.settle()).rejects.toThrow();
  expect((await server.viewer.must('GET', '/api/map')).markers).toMatchObject([{ id: before.id }]);
  await socket.ping();

  await cluster.start();
  const after = await citizen.askForHelp();
  await socket.change({ id: after.id });
  expect(socket.changes.map(({ id }) => id)).toEqual([before.id, after.id]);
});
