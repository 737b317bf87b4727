import { DAY } from '@relief/domain/limits';
import { expect, test } from 'vitest';

import { TestCaller } from '../../testing/test-caller';
import { TEST_PASSWORD as password } from '../../testing/test-users';
import { testServer } from '../../testing/use-test-server';

test('sign-in names clash across case and Unicode forms, and a free one is suggested', async () => {
  const { viewer } = await testServer();
  const signUp = (name: string) =>
    viewer.post('/api/accounts', { name, password, userType: 'citizen' });
  expect(await signUp('José Straße')).toMatchObject({
    status: 201,
    body: { user: { displayName: 'José' } },
  });

  const clash = await signUp('  JOSE\u0301  STRASSE');
  expect([clash.status, clash.body.error.code]).toEqual([409, 'name_taken']);
  for (const name of [clash.body.error.values.suggestion, 'राम', 'रीमा']) {
    expect((await signUp(name)).status).toBe(201);
  }
  expect((await viewer.post('/api/sessions', { name: 'josé strasse', password })).status).toBe(200);
  expect((await viewer.post('/api/sessions', { name: 'राम', password: 'wrong' })).status).toBe(401);
  expect((await viewer.post('/api/sessions', { name: 'Nobody', password })).status).toBe(401);
});

test('a special role acts and is shown as a citizen until it is approved', async () => {
  const server = await testServer();
  const account = { name: 'Dee', password, userType: 'coordinator' };
  const { token, user } = await server.viewer.must('POST', '/api/accounts', account);
  const dee = new TestCaller(server.url, token);
  expect(user.approved).toBe(false);
  expect((await dee.askForHelp()).author.userType).toBe('citizen');

  await (await server.user('admin')).must('POST', `/api/admin/users/${user.id}/approve`);
  expect((await dee.askForHelp()).author.userType).toBe('coordinator');
});

test('a token lasts 90 days from its last use, and ends at sign-out', async () => {
  const server = await testServer();
  const [active, idle] = [await server.user(), await server.user()];
  await server.advance(89 * DAY);
  await active.postStatus();
  await server.advance(2 * DAY);
  expect([(await active.get('/api/me')).status, (await idle.get('/api/me')).status]).toEqual([
    200, 401,
  ]);

  await active.must('DELETE', '/api/sessions/current');
  expect((await active.get('/api/me')).status).toBe(401);
});

test('a recovery code sets a new password once and signs other devices out', async () => {
  const server = await testServer();
  const user = await server.user();
  const { recoveryCode } = await user.must('POST', '/api/me/recovery-code', { password });
  const body = {
    name: user.name,
    recoveryCode: recoveryCode.toLowerCase(),
    password: 'a new password',
  };

  expect((await server.viewer.post('/api/accounts/recover', body)).status).toBe(200);
  expect((await server.viewer.post('/api/accounts/recover', body)).status).toBe(403);
  expect((await user.get('/api/me')).status).toBe(401);
  expect((await server.viewer.post('/api/sessions', body)).status).toBe(200);
});

test('a new password shuts out whoever made a recovery code with the old one', async () => {
  const server = await testServer();
  const user = await server.user();
  const { recoveryCode } = await user.must('POST', '/api/me/recovery-code', { password });
  await user.must('PUT', '/api/me/password', { password, newPassword: 'a new password' });
  const body = { name: user.name, recoveryCode, password: 'taken over again' };
  expect((await server.viewer.post('/api/accounts/recover', body)).status).toBe(403);
});

test('a citizen can become a responder, and switch back once they hold no claim', async () => {
  const server = await testServer();
  const user = await server.user();
  const path = `/api/requests/${(await (await server.user()).askForHelp()).id}`;
  await user.must('PATCH', '/api/me', { userType: 'responder' });
  await user.must('POST', `${path}/claim`);
  expect((await user.patch('/api/me', { userType: 'citizen' })).body.error.code).toBe(
    'has_active_claims',
  );

  await user.must('POST', `${path}/fulfil`);
  expect((await user.must('PATCH', '/api/me', { userType: 'citizen' })).userType).toBe('citizen');
});
