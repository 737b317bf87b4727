import { randomUUID } from 'node:crypto';

import { PERIODS } from '@relief/domain/limits';
import { expect, test } from 'vitest';

import { signUp, TEST_PASSWORD as password } from '../../testing/test-users';
import { testServer } from '../../testing/use-test-server';
import { createSetupCode } from './index';

test('the printed link makes one administrator, who cannot remove the last one', async () => {
  const server = await testServer();
  const { database } = server.services;
  const [first, second] = [await server.user(), await server.user()];
  const old = await database.write(createSetupCode);
  await server.advance(PERIODS.setupLink);
  const code = await database.write(createSetupCode);

  expect((await first.post('/api/setup', { code: old })).status).toBe(403);
  expect((await first.post('/api/setup', { code: 'a guess' })).status).toBe(403);
  expect((await first.must('POST', '/api/setup', { code })).admin).toBe(true);
  expect((await second.post('/api/setup', { code })).status).toBe(403);
  expect(await database.write(createSetupCode)).toBeNull();
  const stepDown = await first.post(`/api/admin/users/${first.id}/revoke-admin`);
  expect(stepDown.body.error.code).toBe('last_administrator');
});

test('suspension signs out, and reopens what was claimed or closed unconfirmed', async () => {
  const server = await testServer();
  const [admin, owner] = [await server.user('admin'), await server.user()];
  const prankster = await server.user('responder');
  const paths: string[] = [];
  for (const steps of [['claim'], ['claim', 'fulfil'], ['claim', 'fulfil']]) {
    paths.push(`/api/requests/${(await owner.askForHelp()).id}`);
    for (const step of steps) await prankster.must('POST', `${paths.at(-1)}/${step}`);
  }
  await owner.must('POST', `${paths[2]}/outcome`, { outcome: 'helped' });
  await admin.must('POST', `/api/admin/users/${prankster.id}/suspend`, { reason: 'False claims' });

  const requests = await Promise.all(paths.map((path) => owner.must('GET', path)));
  expect(requests.map(({ state }) => state)).toEqual(['open', 'open', 'fulfilled']);
  expect((await prankster.get('/api/me')).status).toBe(401);
  const signIn = await server.viewer.post('/api/sessions', { name: prankster.name, password });
  expect(signIn.body.error.code).toBe('suspended');
  expect((await admin.must('GET', '/api/admin/audit')).entries).toMatchObject([
    {
      action: 'suspended',
      actorName: admin.name,
      subjectName: prankster.name,
      reason: 'False claims',
    },
  ]);
});

test('a password reset ends the old password and hands over a recovery code', async () => {
  const server = await testServer();
  const [admin, user] = [await server.user('admin'), await server.user()];
  const { recoveryCode } = await admin.must('POST', `/api/admin/users/${user.id}/reset-password`);

  expect((await server.viewer.post('/api/sessions', { name: user.name, password })).status).toBe(
    401,
  );
  const body = { name: user.name, recoveryCode, password: 'chosen by me' };
  expect((await server.viewer.must('POST', '/api/accounts/recover', body)).user.id).toBe(user.id);
});

test('administrators find pending accounts, and reading feedback is logged', async () => {
  const server = await testServer();
  const admin = await server.user('admin');
  await server.user('aid', { approved: false, name: '100% Aid' });
  await server.viewer.must('POST', '/api/feedback', {
    id: randomUUID(),
    kind: 'idea',
    body: 'Boats',
  });

  for (const query of ['show=pending', 'search=%25']) {
    expect((await admin.must('GET', `/api/admin/users?${query}`)).users).toMatchObject([
      { name: '100% Aid' },
    ]);
  }
  expect((await admin.must('GET', '/api/admin/feedback')).feedback).toMatchObject([
    { body: 'Boats' },
  ]);
  expect((await admin.must('GET', '/api/admin/audit')).entries).toMatchObject([
    { action: 'feedback_read' },
  ]);
});

test('administrators are told once that accounts wait for approval, until they have read it', async () => {
  const server = await testServer();
  const admin = await server.user('admin');
  const kinds = async () =>
    (await admin.must('GET', '/api/me/notifications')).notifications.map(({ kind }) => kind);

  await signUp(server.url, 'responder');
  expect(await kinds()).toEqual([]);
  await signUp(server.url, 'coordinator');
  await signUp(server.url, 'company');
  expect(await kinds()).toEqual(['approval_needed']);
});
