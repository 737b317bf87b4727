import { randomUUID } from 'node:crypto';

import { DAY, HOUR, MINUTE } from '@relief/domain/limits';
import { expect, test } from 'vitest';

import { testServer } from '../../testing/use-test-server';

async function scene() {
  const server = await testServer();
  const [owner, responder] = [await server.user(), await server.user('responder')];
  const request = await owner.askForHelp({ address: '1 Elm St' });
  const path = `/api/requests/${request.id}`;
  const seen = () => server.viewer.must('GET', path);
  const inbox = async (user = owner) =>
    (await user.must('GET', '/api/me/notifications')).notifications.map(({ kind }) => kind);
  return { server, owner, responder, request, path, seen, inbox };
}

test('an untouched request warns its owner at 48 h and expires at 72 h, across a restart', async () => {
  const { server, seen, inbox } = await scene();
  await server.advance(48 * HOUR);
  expect(await inbox()).toEqual(['request_expiring']);
  await server.advance(24 * HOUR - 5 * MINUTE);
  expect((await seen()).state).toBe('open');

  await server.restart();
  await server.advance(5 * MINUTE);
  expect((await seen()).history.at(-1)).toMatchObject({ toState: 'expired', actor: null });
});

test.each([
  ['Still needed', 'POST', '/confirm', undefined],
  ['an edit', 'PATCH', '', { headcount: 2 }],
  ['a message from the owner', 'POST', '/messages', { id: randomUUID(), body: 'Still here' }],
])('%s restarts the 72 h and leaves the pin', async (_name, method, suffix, body) => {
  const { server, owner, path, seen } = await scene();
  await server.advance(70 * HOUR);
  await owner.must(method, path + suffix, body);
  await server.advance(70 * HOUR);
  expect(await owner.must('GET', path)).toMatchObject({
    state: 'open',
    lat: 39.801234,
    address: '1 Elm St',
  });
  await server.advance(2 * HOUR);
  expect((await seen()).state).toBe('expired');
});

test('a claim lapses after 6 h with no progress; a check-in is progress', async () => {
  const { server, responder, path, seen, inbox } = await scene();
  await responder.must('POST', `${path}/claim`);
  await responder.must('POST', `${path}/en-route`);
  await server.advance(5 * HOUR);
  await responder.must('POST', `${path}/check-in`);
  await server.advance(5 * HOUR);
  expect((await seen()).state).toBe('en_route');

  await server.advance(HOUR);
  expect(await seen()).toMatchObject({ state: 'open', responder: null });
  expect(await inbox(responder)).toEqual(['claim_ended']);
  expect(await responder.must('GET', path)).not.toHaveProperty('address');
});

test('a repost links to the old request and keeps its waiting time', async () => {
  const { server, owner, request, path } = await scene();
  await server.advance(72 * HOUR);
  const first = await owner.post(`${path}/repost`, { id: randomUUID() });
  expect(first).toMatchObject({
    status: 201,
    body: { state: 'open', repostOf: request.id, waitingSince: request.waitingSince },
  });
  const again = await owner.post(`${path}/repost`, { id: randomUUID() });
  expect(again).toMatchObject({ status: 200, body: { id: first.body.id } });
});

test('"help did not arrive" reposts the request, even at the cap', async () => {
  const { owner, responder, path } = await scene();
  await responder.must('POST', `${path}/claim`);
  await responder.must('POST', `${path}/fulfil`);
  await Promise.all(Array.from({ length: 10 }, () => owner.askForHelp()));

  const { repostedAs } = await owner.must('POST', `${path}/outcome`, { outcome: 'not_arrived' });
  expect(await owner.must('GET', `/api/requests/${repostedAs}`)).toMatchObject({
    state: 'open',
    address: '1 Elm St',
  });
});

test('seven days after closing, the public loses the name, the text and the fine point', async () => {
  const { server, owner, path, seen } = await scene();
  await owner.must('POST', `${path}/cancel`, { reason: 'got_help_elsewhere' });
  await server.advance(7 * DAY);

  const faded = await seen();
  expect(faded).toMatchObject({ description: '', lat: 39.8, lng: -89.65 });
  expect(JSON.stringify(faded)).not.toContain(owner.user.displayName);
  expect((await owner.must('GET', path)).description).toContain('drinking water');
});

test('a due time stored under a shorter period is put right, and holds up no other timer', async () => {
  const { server, request, seen, inbox } = await scene();
  await server.services.database.write(({ db, now }) =>
    db.updateTable('requests').set({ due_at: now }).where('id', '=', request.id).execute(),
  );
  await server.advance(HOUR);
  expect([(await seen()).state, await inbox()]).toEqual(['open', []]);
  await server.advance(47 * HOUR);
  expect(await inbox()).toEqual(['request_expiring']);
});
