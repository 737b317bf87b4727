import { randomUUID } from 'node:crypto';

import { HOUR } from '@relief/domain/limits';
import { expect, test } from 'vitest';

import { requestBody, type TestCaller } from '../../testing/test-caller';
import { TEST_PASSWORD } from '../../testing/test-users';
import { testServer } from '../../testing/use-test-server';
import { importFile } from '../imports/testing/import-file';

const inbox = async (user: TestCaller) =>
  (await user.must('GET', '/api/me/notifications')).notifications.map(({ kind }) => kind);
const expiring = async (user: TestCaller) =>
  (await user.must('GET', '/api/follow-ups')).expiringCalls;

test('many calls give one notice, and any coordinator renews them all at once', async () => {
  const server = await testServer();
  const [taker, colleague] = [await server.user('coordinator'), await server.user('coordinator')];
  const rows = Array.from({ length: 120 }, (_, at) => `Call ${at},39.8,-89.6`);
  await importFile(taker, 'requests', `description,lat,lng\n${rows.join('\n')}`);
  const relative = await (await server.user()).askForHelp({ onBehalfOf: { name: 'Rosa' } });

  await server.advance(48 * HOUR);
  expect([await inbox(taker), await inbox(colleague)]).toEqual([['calls_expiring'], []]);
  expect(await expiring(colleague)).toBe(120);
  expect(await colleague.must('POST', '/api/expiring-calls/confirm')).toEqual({ confirmed: 120 });
  expect(await expiring(colleague)).toBe(0);

  await server.advance(24 * HOUR);
  expect((await server.viewer.must('GET', '/api/map')).markers).toHaveLength(120);
  expect((await server.viewer.must('GET', `/api/requests/${relative.id}`)).state).toBe('expired');
  await server.advance(24 * HOUR);
  await server.advance(24 * HOUR);
  expect(await inbox(taker)).toEqual(['calls_expired', 'calls_expiring', 'calls_expiring']);
  expect(await expiring(colleague)).toBe(0);
});

test("the other coordinators hear of a deleted coordinator's calls", async () => {
  const server = await testServer();
  const [taker, colleague] = [await server.user('coordinator'), await server.user('coordinator')];
  const pending = await server.user('coordinator', { approved: false });
  const responder = await server.user('responder');
  const call = requestBody({ onBehalfOf: { name: 'Rosa' } });
  await taker.must('POST', '/api/requests', call);
  await taker.must('DELETE', '/api/me', { password: TEST_PASSWORD });

  await server.advance(48 * HOUR);
  expect([await inbox(colleague), await inbox(pending)]).toEqual([['calls_expiring'], []]);
  const path = `/api/requests/${call.id}`;
  await responder.must('POST', `${path}/claim`);
  await responder.must('POST', `${path}/messages`, { id: randomUUID(), body: 'Which door?' });
  expect(await inbox(colleague)).toEqual(['message', 'calls_expiring']);
});
