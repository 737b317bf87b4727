import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { signOutRoute } from '@relief/domain/accounts/routes';
import { DAY } from '@relief/domain/limits';
import { describe, expect, test } from 'vitest';

import { withEngine } from '../db/database';
import { migrate } from '../db/migrate';
import { MIGRATIONS } from '../db/migrations/index';
import { upload } from '../features/imports/testing/import-file';
import { playScene, type Scene } from '../testing/scene';
import { temporaryFolder } from '../testing/temporary-folder';
import { TestCaller } from '../testing/test-caller';
import type { TestServer } from '../testing/test-server';
import { TestSocket } from '../testing/test-socket';
import { emptyStorage } from '../testing/test-storage';
import { TEST_PASSWORD } from '../testing/test-users';
import { testServer } from '../testing/use-test-server';
import { backUp } from './back-up';
import { readEntries, toLine } from './format';
import { checkBackup, restore } from './restore';

const newFile = () => join(temporaryFolder(), 'relief.backup');

async function backupOf(server: TestServer): Promise<string> {
  const file = newFile();
  await backUp(server.settings, file);
  return file;
}

async function restoredServer(file: string): Promise<TestServer> {
  const storage = await emptyStorage();
  await restore(storage, file);
  return testServer(storage);
}

/** What each role gets from each read that needs no more than an id of the scene. */
async function everyReply(server: TestServer, { users, ids }: Scene) {
  const replies: Record<string, unknown> = {};
  // Some reads are themselves logged, so the logs are read first.
  const isLog = (path: string) => Number(/audit|readings/.test(path));
  const reads = server.routes
    .filter(({ method }) => method === 'GET')
    .sort((one, other) => isLog(other.path) - isLog(one.path));
  for (const { path } of reads) {
    const address = path.replace(/(\w+)\/:id/, (_, kind) => `${kind}/${ids[kind]?.[0]}`);
    for (const [role, { token }] of Object.entries({ ...users, viewer: server.viewer })) {
      const { status, body } = await new TestCaller(server.url, token).get(address);
      replies[`${role} ${address}`] = { status, body: withoutMoment(body) };
    }
  }
  return replies;
}

/** A cursor is meant to differ, and a reply may say when it was made. */
function withoutMoment(body: unknown) {
  const varies = /^(cursor|now|asOf|generatedAt)$/;
  return JSON.parse(JSON.stringify(body, (key, value) => (varies.test(key) ? undefined : value)));
}

describe('a restored backup', () => {
  test('of SQLite gives the same replies to the same tokens, and so does the way back', async () => {
    const source = await testServer({ data: temporaryFolder() });
    const scene = await playScene(source);
    await source.restart();
    const grown = await restoredServer(await backupOf(source));
    const data = temporaryFolder();
    await restore({ data }, await backupOf(grown));

    const expected = await everyReply(source, scene);
    expect(expected['citizen /api/me']).toMatchObject({ status: 200 });
    expect(await everyReply(grown, scene)).toEqual(expected);
    expect(await everyReply(await testServer({ data }), scene)).toEqual(expected);
  });

  test('resets old cursors, and delivers new changes though the old feed had been pruned', async () => {
    const source = await testServer();
    const { users } = await playScene(source);
    await source.advance(2 * DAY);
    const { cursor } = await source.viewer.must('GET', '/api/map');

    const server = await restoredServer(await backupOf(source));
    const stale = await server.viewer.get(`/api/changes?channel=map:all&cursor=${cursor}`);
    expect(stale.body.error.code).toBe('reset');
    const socket = await TestSocket.open(server.viewer);
    await socket.subscribe('map:all');
    const { id } = await new TestCaller(server.url, users.citizen.token).askForHelp();
    expect(await socket.change({ id })).toMatchObject({ state: 'open' });
  });

  test('made under load shows one instant', async () => {
    const source = await testServer();
    const coordinator = await source.user('coordinator');
    const post = () => coordinator.askForHelp({ onBehalfOf: { name: 'A caller' } });
    await Promise.all(Array.from({ length: 450 }, post));
    let loaded = true;
    const writers = Array.from({ length: 4 }, async () => {
      // oxlint-disable-next-line no-unmodified-loop-condition
      while (loaded) await post().then(() => coordinator.postStatus());
    });
    const file = await backupOf(source).finally(() => (loaded = false));
    await Promise.all(writers);

    const { read } = (await restoredServer(file)).services.database;
    const requests = await read.selectFrom('requests').select('id').execute();
    const statuses = await read.selectFrom('statuses').select('id').execute();
    // At any instant, each writer is at most one request ahead of its statuses.
    expect([0, 1, 2, 3, 4]).toContain(requests.length - 450 - statuses.length);
  });

  test('holds no upload', async () => {
    const source = await testServer();
    const sent = await upload(await source.user('coordinator'), 'requests', 'phone\n217 555 0100');
    expect(sent.status).toBe(200);
    expect(gunzipSync(readFileSync(await backupOf(source))).toString()).not.toContain('upload_id');
  });

  test('from an older version is upgraded', async () => {
    const old = await emptyStorage();
    const firstTwo = Object.fromEntries(Object.entries(MIGRATIONS).slice(0, 2));
    await withEngine(old, (engine) => migrate(engine, firstTwo));
    const file = newFile();
    await backUp(old, file);

    const storage = await emptyStorage();
    await restore(storage, file);
    const requests = withEngine(storage, ({ read }) =>
      read.selectFrom('requests').select('id').execute(),
    );
    expect(await requests).toEqual([]);
  });
});

describe('restore', () => {
  test('replaces data only when told to, and only once the server has stopped', async () => {
    const server = await testServer();
    const citizen = await server.user();
    const earlier = await citizen.askForHelp();
    const file = await backupOf(server);
    const later = await citizen.askForHelp();

    await expect(restore(server.settings, file, { overwrite: true })).rejects.toThrow('is in use');
    await server.stop();
    const refusal = () => restore(server.settings, file).catch((error) => error.message);
    await expect.poll(refusal).toContain('add --overwrite');
    await restore(server.settings, file, { overwrite: true });

    await server.start();
    expect((await citizen.get(`/api/requests/${earlier.id}`)).status).toBe(200);
    expect((await citizen.get(`/api/requests/${later.id}`)).status).toBe(404);
  });

  test('keeps later deletions, passwords, suspensions and sign-outs, also the second time', async () => {
    const server = await testServer();
    const [leaver, careful, admin] = [
      await server.user(),
      await server.user(),
      await server.user('admin'),
    ];
    const [prankster, traveller] = [await server.user('responder'), await server.user()];
    const [erased, held] = [await leaver.askForHelp(), await careful.askForHelp()];
    await prankster.must('POST', `/api/requests/${held.id}/claim`);
    const file = await backupOf(server);
    const password = TEST_PASSWORD;
    await leaver.must('DELETE', '/api/me', { password });
    await careful.must('PUT', '/api/me/password', { password, newPassword: 'another one 77' });
    await admin.must('POST', `/api/admin/users/${prankster.id}/suspend`);
    await traveller.must(signOutRoute.method, signOutRoute.path);
    await server.stop();

    const restoreOver = () => restore(server.settings, file, { overwrite: true }).catch(String);
    await expect.poll(restoreOver).toMatchObject({ deletedAgain: 1 });
    await expect.poll(restoreOver).toMatchObject({ deletedAgain: 1 });
    await server.start();

    const statusOf = async (user: TestCaller) => (await user.get('/api/me')).status;
    const users = [leaver, careful, admin, prankster, traveller];
    expect(await Promise.all(users.map(statusOf))).toEqual([401, 200, 200, 401, 401]);
    const signIn = async ({ name }) =>
      (await server.viewer.post('/api/sessions', { name, password })).status;
    expect(await Promise.all(users.map(signIn))).toEqual([401, 401, 200, 403, 200]);
    expect(await server.viewer.must('GET', `/api/requests/${erased.id}`)).toMatchObject({
      state: 'cancelled',
      description: '',
      author: { displayName: 'Former user' },
    });
    expect((await server.viewer.must('GET', `/api/requests/${held.id}`)).state).toBe('open');
  });

  test('does not bring back the password of an older database that it replaces', async () => {
    const server = await testServer();
    const { name, token } = await server.user();
    const standby = await emptyStorage();
    await restore(standby, await backupOf(server));
    const passwords = { password: TEST_PASSWORD, newPassword: 'another one 77' };
    await new TestCaller(server.url, token).must('PUT', '/api/me/password', passwords);

    const file = await backupOf(server);
    const restoreOver = () => restore(standby, file, { overwrite: true }).catch(String);
    await expect.poll(restoreOver).toMatchObject({ deletedAgain: 0 });
    const { viewer } = await testServer(standby);
    const signIn = await viewer.post('/api/sessions', { name, password: passwords.newPassword });
    expect(signIn.status).toBe(200);
  });

  const rewrite = (edit: (text: string) => string) => (bytes: Buffer) =>
    gzipSync(edit(gunzipSync(bytes).toString()));

  test.each([
    ['cut short', (bytes: Buffer) => bytes.subarray(0, -40), /damaged/],
    ['with a changed byte', (bytes: Buffer) => bytes.with(900, bytes[900] ^ 1), /damaged/],
    ['with a row missing', rewrite((text) => text.replace(/^\[.*\n/m, '')), /damaged/],
    ['from a newer version', rewrite((text) => text.replace('"accounts"', '"next"')), /newer/],
    ['with a foreign table', rewrite((text) => text.replace(':"users"', ':"other"')), /a table/],
    ['of something else', () => 'name,phone\n', /not a Relief Map backup/],
  ])('refuses a file %s and touches nothing', async (_, spoil, message) => {
    const source = await testServer();
    await playScene(source);
    const file = await backupOf(source);
    writeFileSync(file, spoil(readFileSync(file)));

    const data = temporaryFolder();
    await expect(restore({ data }, file)).rejects.toThrow(message);
    expect(readdirSync(data)).toEqual([]);
  });

  test('keeps the old data when a row is refused halfway', async () => {
    const server = await testServer();
    const { users } = await playScene(server);
    const file = await backupOf(server);
    writeFileSync(
      file,
      rewrite((text) => text.replace('"headcount"', '"heads"'))(readFileSync(file)),
    );
    await server.stop();

    const failure = () => restore(server.settings, file, { overwrite: true }).catch(String);
    await expect.poll(failure).toContain('heads');
    await server.start();
    expect((await users.citizen.get('/api/me/requests')).body.requests).toHaveLength(2);
  });
});

describe('backup', () => {
  test('writes a private file, and replaces an earlier backup but nothing else', async () => {
    const server = await testServer();
    const file = await backupOf(server);
    await server.user();
    const rowCount = await backUp(server.settings, file);
    expect(await checkBackup(file)).toMatchObject({ rowCount });
    expect(statSync(file).mode & 0o077).toBe(0);
    expect(readdirSync(dirname(file))).toHaveLength(1);

    writeFileSync(file, 'my notes');
    await expect(backUp(server.settings, file)).rejects.toThrow('is not a backup');
  });

  test('of a mistyped place is refused, not saved empty', async () => {
    await expect(backUp(await emptyStorage(), newFile())).rejects.toThrow(/no database|no Relief/);
  });

  test('keeps bytes and every digit', async () => {
    const row = [Buffer.from([0, 255]), 0.1 + 0.2, 2 ** 53 - 1, '\r\u2029', null];
    const file = newFile();
    writeFileSync(file, gzipSync(`{}\n${toLine(row)}${toLine({ rowCount: 1 })}`));
    const entries = [];
    for await (const entry of readEntries(file)) entries.push(entry);
    expect(entries[0]).toEqual(row);
  });
});
