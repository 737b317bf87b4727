import { randomUUID } from 'node:crypto';

import { HOUR, MINUTE } from '@relief/domain/limits';
import { expect, test } from 'vitest';

import { testServer } from '../../testing/use-test-server';

async function scene() {
  const server = await testServer();
  const [owner, coordinator, responder] = await Promise.all([
    server.user('citizen', { phone: '217 555 0142' }),
    server.user('coordinator'),
    server.user('responder'),
  ]);
  const path = `/api/requests/${(await owner.askForHelp({ urgency: 'life_threatening' })).id}`;
  return { server, owner, coordinator, responder, path };
}

test("a crew's job is closed to other responders, and any coordinator records its end", async () => {
  const { server, owner, coordinator, responder, path } = await scene();
  await responder.goOnDuty();
  const offer = { id: randomUUID(), responderId: responder.id };
  await coordinator.must('POST', `${path}/assignments`, offer);

  const sent = await coordinator.must('POST', `${path}/crew`);

  expect(sent).toMatchObject({ state: 'claimed', responder: null });
  expect((await responder.must('GET', '/api/me/assignments')).assignments).toEqual([]);
  expect((await responder.post(`${path}/claim`)).body.error.code).toBe('already_claimed');
  expect((await coordinator.get(`${path}/contact`)).status).toBe(403);
  await (await server.user('coordinator')).must('POST', `${path}/fulfil`);
  const { history } = await owner.must('GET', path);
  const actions = history.map(({ action }) => action);
  expect(actions).toEqual(['created', 'crew_sent', 'en_route', 'fulfilled']);
});

test('a crew is not sent where a responder was first', async () => {
  const { coordinator, responder, path } = await scene();
  await responder.must('POST', `${path}/claim`);
  expect((await coordinator.post(`${path}/crew`)).body.error.code).toBe('already_claimed');
});

test('a crew that is not heard from is followed up, and its job opens again', async () => {
  const { server, owner, coordinator, path } = await scene();
  await coordinator.must('POST', `${path}/crew`);
  await server.advance(30 * MINUTE);
  expect((await coordinator.must('GET', '/api/follow-ups')).total).toBe(1);
  await server.advance(6 * HOUR);
  expect(await owner.must('GET', path)).toMatchObject({ state: 'open', assignedBy: null });
});
