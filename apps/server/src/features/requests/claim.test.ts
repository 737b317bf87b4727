import { randomUUID } from 'node:crypto';

import { DAY, HOUR } from '@relief/domain/limits';
import { expect, test } from 'vitest';

import { testServer } from '../../testing/use-test-server';

async function scene(count = 1) {
  const server = await testServer();
  const [owner, responder] = [await server.user('coordinator'), await server.user('responder')];
  const ask = () => owner.askForHelp({ onBehalfOf: { name: 'Caller' } });
  const requests = await Promise.all(Array.from({ length: count }, ask));
  const step = (index: number, name: string, body?: object) =>
    responder.post(`/api/requests/${requests[index].id}/${name}`, body);
  return { server, owner, responder, requests, step };
}

test('fifty responders who claim at once give one winner', async () => {
  const { server, requests } = await scene();
  const responders = await Promise.all(Array.from({ length: 50 }, () => server.user('responder')));
  const replies = await Promise.all(
    responders.map((responder) => responder.post(`/api/requests/${requests[0].id}/claim`)),
  );
  const lost = replies.filter(({ status }) => status !== 200);
  const refusal = [409, { code: 'already_claimed', message: 'already claimed' }];
  expect(lost.map(({ status, body }) => [status, body.error])).toEqual(Array(49).fill(refusal));
});

test('fulfilling a claimed request records both steps', async () => {
  const { step } = await scene();
  await step(0, 'claim');
  const { history } = (await step(0, 'fulfil')).body;
  expect(history.map(({ toState }) => toState)).toEqual([
    'open',
    'claimed',
    'en_route',
    'fulfilled',
  ]);
});

test('nobody claims their own request', async () => {
  const { responder } = await scene();
  const own = await responder.askForHelp();
  expect((await responder.post(`/api/requests/${own.id}/claim`)).body.error.code).toBe(
    'own_request',
  );
});

test('an unverified responder holds five claims, until a coordinator verifies them', async () => {
  const { owner, responder, requests, step } = await scene(7);
  const replies = await Promise.all(requests.map((_, index) => step(index, 'claim')));
  const lost = replies.flatMap(({ body }, index) => (body.error ? [index] : []));
  expect(lost.map((index) => replies[index].body.error.code)).toEqual(
    Array(2).fill('too_many_claims'),
  );

  await owner.must('PUT', `/api/responders/${responder.id}/verified`, { verified: true });
  expect((await step(lost[0], 'claim')).body.responder.verified).toBe(true);
});

test('an unverified responder makes ten claims an hour', async () => {
  const { server, step } = await scene(11);
  for (let index = 0; index < 10; index += 1) {
    await step(index, 'claim');
    await step(index, 'fulfil');
  }
  expect((await step(10, 'claim')).body.error.code).toBe('claiming_too_fast');
  await server.advance(HOUR);
  expect((await step(10, 'claim')).status).toBe(200);
});

test('giving up three claims ends claiming for a day, but not assignments', async () => {
  const { server, owner, responder, requests, step } = await scene(2);
  for (let round = 0; round < 3; round += 1) {
    await step(0, 'claim');
    await step(0, 'release');
  }
  expect((await step(0, 'claim')).body.error.code).toBe('too_many_releases');

  await responder.goOnDuty();
  const offer = { id: randomUUID(), responderId: responder.id };
  await owner.must('POST', `/api/requests/${requests[1].id}/assignments`, offer);
  expect((await responder.post(`/api/assignments/${offer.id}/accept`)).status).toBe(200);
  await server.advance(DAY);
  expect((await step(0, 'claim')).status).toBe(200);
});

test('a queued step is applied once, and never to a later claim', async () => {
  const { step } = await scene();
  const { claimId } = (await step(0, 'claim')).body;
  const release = { operationId: randomUUID(), claimId };
  await step(0, 'release', release);
  await step(0, 'claim');

  expect(await step(0, 'release', release)).toMatchObject({
    status: 200,
    body: { state: 'claimed' },
  });
  const late = await step(0, 'fulfil', { operationId: randomUUID(), claimId });
  expect(late.body.error.code).toBe('claim_ended');
});

test('the phone number goes to the active responder, is logged, and can be withheld', async () => {
  const { server, responder } = await scene();
  const owner = await server.user('citizen', { phone: '٠٥٥ ١٢٣ ٤٥٦٧' });
  const path = `/api/requests/${(await owner.askForHelp()).id}`;
  expect((await responder.get(`${path}/contact`)).status).toBe(403);

  await responder.must('POST', `${path}/claim`);
  expect(await responder.must('GET', `${path}/contact`)).toEqual({ phone: '٠٥٥ ١٢٣ ٤٥٦٧' });
  const { readings } = await owner.must('GET', `${path}/contact/readings`);
  expect(readings).toMatchObject([{ reader: { displayName: responder.user.displayName } }]);

  await owner.must('PATCH', path, { phoneWithheld: true });
  expect(await responder.must('GET', `${path}/contact`)).toEqual({ phone: null });
  await responder.must('POST', `${path}/fulfil`);
  expect((await responder.get(`${path}/contact`)).status).toBe(403);
});
