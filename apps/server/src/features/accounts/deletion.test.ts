import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PERIODS } from '@relief/domain/limits';
import { expect, test } from 'vitest';

import { TEST_PASSWORD as password } from '../../testing/test-users';
import { testServer } from '../../testing/use-test-server';

test('deleting an account closes its business, keeps its posts and leaves no copy', async () => {
  const server = await testServer();
  const { read } = server.services.database;
  const user = await server.user('responder', { name: 'Zebedee Quill', phone: '555 0100 777' });
  const point = { lat: 12.345678, lng: 23.456789 };
  const own = await user.askForHelp({
    ...point,
    description: 'Zebedee needs help',
    address: 'Quill Lane',
  });
  const status = await user.postStatus({ ...point, note: 'Zebedee is safe' });
  await user.goOnDuty(point);
  const other = await server.user();
  const claimed = `/api/requests/${(await other.askForHelp()).id}`;
  await user.must('POST', `${claimed}/claim`);
  await user.must('POST', `${claimed}/messages`, { id: randomUUID(), body: 'Zebedee here' });
  await user.must('POST', '/api/feedback', { id: randomUUID(), kind: 'idea', body: 'By Zebedee' });

  expect((await user.delete('/api/me', { password: 'wrong' })).status).toBe(403);
  expect((await user.delete('/api/me', { password })).status).toBe(204);

  expect((await user.get('/api/me')).status).toBe(401);
  expect((await server.viewer.post('/api/sessions', { name: user.name, password })).status).toBe(
    401,
  );
  const former = { author: { displayName: 'Former user' }, lat: 12.35, lng: 23.46 };
  expect(await other.must('GET', `/api/requests/${own.id}`)).toMatchObject({
    ...former,
    state: 'cancelled',
  });
  expect(await other.must('GET', `/api/statuses/${status.id}`)).toMatchObject(former);
  expect((await other.must('GET', claimed)).state).toBe('open');

  const tables = await read.introspection.getTables();
  const rows = await Promise.all(
    tables.map(({ name }) => read.selectFrom(name).selectAll().execute()),
  );
  await server.stop();
  const files = readdirSync(server.settings.data, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => readFileSync(join(server.settings.data, name), 'latin1'));
  const stored = JSON.stringify(rows) + files.join('');
  expect(stored.match(/zebedee|quill|0100 777|12\.34[56]|23\.45[67]/gi)).toBeNull();
});

test('calls that a deleted coordinator took stay live, and others keep them', async () => {
  const server = await testServer();
  const [first, second] = [await server.user('coordinator'), await server.user('coordinator')];
  const call = await first.askForHelp({ onBehalfOf: { name: 'Mr Okafor', phone: '555 0101' } });
  await first.must('DELETE', '/api/me', { password });

  expect(await second.must('POST', `/api/requests/${call.id}/confirm`)).toMatchObject({
    state: 'open',
    lat: 39.801234,
    onBehalfOf: { name: 'Mr Okafor' },
    author: { displayName: 'Former user' },
  });
  expect(await second.must('GET', `/api/requests/${call.id}/contact`)).toEqual({
    phone: '555 0101',
  });
});

test('a call that expired unanswered can still be reposted after its coordinator has gone', async () => {
  const server = await testServer();
  const [first, second] = [await server.user('coordinator'), await server.user('coordinator')];
  const call = await first.askForHelp({ address: '1 Elm St', onBehalfOf: { name: 'Mr Okafor' } });
  await server.advance(PERIODS.requestExpiry);
  await first.must('DELETE', '/api/me', { password });

  const repost = await second.must('POST', `/api/requests/${call.id}/repost`, { id: randomUUID() });
  expect(repost).toMatchObject({ state: 'open', address: '1 Elm St' });
});

test("deleting a status that has a request's id leaves that request in the feed", async () => {
  const server = await testServer();
  const [owner, stranger] = [await server.user(), await server.user()];
  const { cursor } = await server.viewer.must('GET', '/api/changes?channel=map:all');
  const { id } = await owner.askForHelp();
  await stranger.postStatus({ id });
  await stranger.must('DELETE', '/api/me', { password });
  await server.settle();

  const { changes } = await server.viewer.must(
    'GET',
    `/api/changes?channel=map:all&cursor=${cursor}`,
  );
  expect(changes).toContainEqual(expect.objectContaining({ type: 'request', id, state: 'open' }));
});
