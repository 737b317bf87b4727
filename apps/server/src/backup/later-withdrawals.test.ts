import { join } from 'node:path';

import { expect, test } from 'vitest';

import { temporaryFolder } from '../testing/temporary-folder';
import type { TestServer } from '../testing/test-server';
import { testServer } from '../testing/use-test-server';
import { backUp } from './back-up';
import { restore } from './restore';

async function backupOf(server: TestServer): Promise<string> {
  const file = join(temporaryFolder(), 'relief.backup');
  await backUp(server.settings, file);
  return file;
}

async function restoreOver(server: TestServer, ...files: string[]): Promise<void> {
  await server.stop();
  for (const file of files) {
    // PostgreSQL notices a closed connection a moment later.
    const attempt = () => restore(server.settings, file, { overwrite: true }).catch(String);
    await expect.poll(attempt).toMatchObject({ deletedAgain: 0 });
  }
  await server.start();
}

test('a restore lets nobody back in who was shut out since the backup', async () => {
  const server = await testServer();
  const [hider, sharer, owner] = [await server.user(), await server.user(), await server.user()];
  const [pest, admin] = [await server.user('responder'), await server.user('admin')];
  const links = [];
  for (const [user, name] of [
    [hider, 'Rosa Hidden'],
    [sharer, 'Rosa Shared'],
  ] as const) {
    await user.must('PUT', '/api/me/family/name', { name });
    links.push(await user.must('PUT', '/api/me/family/link'));
    await pest.must('POST', '/api/me/following', links.at(-1));
  }
  const suspended = await server.user();
  const path = `/api/requests/${(await owner.askForHelp()).id}`;
  await pest.goOnDuty();
  await pest.must('POST', `${path}/claim`);
  await pest.must('POST', `/api/requests/${(await suspended.askForHelp()).id}/claim`);
  const file = await backupOf(server);

  await hider.must('DELETE', '/api/me/family/name');
  await hider.must('DELETE', '/api/me/family/link');
  await hider.must('PUT', '/api/me/family/link');
  await sharer.must('PATCH', '/api/me', { displayName: 'Rosita' });
  for (const user of [owner, suspended]) {
    await user.must('POST', '/api/me/blocks', { type: 'responder', id: pest.id });
  }
  await admin.must('POST', `/api/admin/users/${suspended.id}/suspend`);
  await restoreOver(server, file);

  const opened = await Promise.all(links.map((link) => pest.post('/api/family/link', link)));
  expect(opened.map(({ status }) => status)).toEqual([404, 200]);
  const found = async (name) => (await pest.must('POST', '/api/family/search', { name })).people;
  expect(await found('Rosa Hidden')).toEqual([]);
  expect(await found('Rosa Shared')).toHaveLength(1);
  expect((await pest.must('GET', '/api/me/following')).people).toHaveLength(1);
  expect(await pest.must('GET', path)).toMatchObject({ state: 'open', lat: 39.801 });
  expect((await owner.must('GET', '/api/me/blocks')).blocks).toHaveLength(1);
});

test('restoring too old a backup first takes nothing from the right one', async () => {
  const server = await testServer();
  const user = await server.user();
  const tooOld = await backupOf(server);
  await user.must('PATCH', '/api/me', { displayName: 'Rosita' });
  const link = await user.must('PUT', '/api/me/family/link');

  await restoreOver(server, tooOld, await backupOf(server));

  expect((await server.viewer.post('/api/family/link', link)).status).toBe(200);
});
