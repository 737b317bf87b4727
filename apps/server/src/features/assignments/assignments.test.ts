import { randomUUID } from 'node:crypto';

import { MINUTE } from '@relief/domain/limits';
import { expect, test } from 'vitest';

import { testServer } from '../../testing/use-test-server';

async function scene() {
  const server = await testServer();
  const [coordinator, responder] = [
    await server.user('coordinator'),
    await server.user('responder'),
  ];
  const path = `/api/requests/${(await (await server.user()).askForHelp()).id}`;
  await responder.goOnDuty();
  const assign = () =>
    coordinator.post(`${path}/assignments`, { id: randomUUID(), responderId: responder.id });
  const told = async () =>
    (await coordinator.must('GET', '/api/me/notifications')).notifications.map(({ kind }) => kind);
  return { server, coordinator, responder, path, assign, told };
}

test('a declined assignment leaves the request open, and the coordinator is told', async () => {
  const { coordinator, responder, path, assign, told } = await scene();
  const { id } = (await assign()).body;
  const { assignments } = await responder.must('GET', '/api/me/assignments');
  expect(assignments).toMatchObject([{ id, request: { state: 'open', lat: 39.801 } }]);
  expect((await assign()).body.error.code).toBe('assignment_pending');

  await responder.must('POST', `/api/assignments/${id}/decline`);
  expect((await coordinator.must('GET', path)).state).toBe('open');
  expect(await told()).toEqual(['assignment_declined']);
});

test('an assignment expires after 30 minutes', async () => {
  const { server, responder, assign, told } = await scene();
  const { id } = (await assign()).body;
  await server.advance(30 * MINUTE);
  expect((await responder.post(`/api/assignments/${id}/accept`)).body.error.code).toBe(
    'assignment_ended',
  );
  expect(await told()).toEqual(['assignment_expired']);
});

test('a claim that comes first withdraws the assignment', async () => {
  const { server, responder, path, assign, told } = await scene();
  const { id } = (await assign()).body;
  await (await server.user('responder')).must('POST', `${path}/claim`);
  expect((await responder.post(`/api/assignments/${id}/accept`)).body.error.code).toBe(
    'already_claimed',
  );
  expect(await told()).toEqual(['assignment_withdrawn']);
});

test('the responder must be available and within 50 km', async () => {
  const { responder, assign } = await scene();
  await responder.goOnDuty({ status: 'busy' });
  expect((await assign()).body.error.code).toBe('responder_unavailable');
  await responder.goOnDuty({ lat: 40.26, lng: -89.654321 });
  expect((await assign()).body.error.code).toBe('responder_too_far');
  await responder.goOnDuty({ lat: 40.24, lng: -89.654321 });
  expect((await assign()).status).toBe(201);
});
