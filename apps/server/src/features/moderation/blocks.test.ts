import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { testServer } from '../../testing/use-test-server';

async function scene() {
  const server = await testServer();
  const [owner, pest, coordinator] = await Promise.all([
    server.user(),
    server.user('responder', { name: 'Pat' }),
    server.user('coordinator'),
  ]);
  await pest.goOnDuty();
  const ask = async () => `/api/requests/${(await owner.askForHelp()).id}`;
  const block = () => owner.must('POST', '/api/me/blocks', { type: 'responder', id: pest.id });
  return { server, owner, pest, coordinator, ask, block };
}
const withId = (body: object) => ({ id: randomUUID(), ...body });
const codeOf = async (reply) => (await reply).body.error?.code;

test('a block ends the claim, the assignment and the place in a thread, and does not say why', async () => {
  const { owner, pest, coordinator, ask, block } = await scene();
  const [claimed, assigned, offered] = [await ask(), await ask(), await ask()];
  await coordinator.must('POST', `${assigned}/assignments`, withId({ responderId: pest.id }));
  await pest.must('POST', `${claimed}/claim`);
  const offer = await pest.must('POST', `${offered}/offers`, withId({ note: 'Let me in' }));
  await owner.must('PUT', `/api/offers/${offer.id}`, { state: 'admitted' });

  await block();

  const seen = await pest.must('GET', claimed);
  expect(seen).toMatchObject({ state: 'open', lat: 39.801 });
  expect(seen.history.at(-1).action).toBe('released');
  expect((await pest.must('GET', '/api/me/assignments')).assignments).toEqual([]);
  for (const path of [claimed, offered]) {
    expect((await pest.post(`${path}/messages`, withId({ body: 'Hello?' }))).status).toBe(403);
  }
  const told = [seen, await pest.must('GET', `${offered}/offers`)];
  told.push(await pest.must('GET', '/api/me/notifications'));
  expect(JSON.stringify(told)).not.toMatch(/block/i);
  const admitting = owner.put(`/api/offers/${offer.id}`, { state: 'admitted' });
  expect(await codeOf(admitting)).toBe('blocked_by_you');
});

test('a blocked user cannot claim, offer, be assigned or be sent a request until it is undone', async () => {
  const { owner, pest, coordinator, ask, block } = await scene();
  await block();
  await block();
  const path = await ask();
  const suggested = async () => {
    const query = `requests=${path.split('/').at(-1)}`;
    return JSON.stringify(await coordinator.must('GET', `/api/dashboard/responders?${query}`));
  };
  const to = { responderId: pest.id };

  expect(await codeOf(pest.post(`${path}/claim`))).toBe('wrong_state');
  expect(await codeOf(pest.post(`${path}/offers`, withId({ note: 'Me' })))).toBe('wrong_state');
  expect(await codeOf(coordinator.post(`${path}/assignments`, withId(to)))).toBe(
    'responder_unavailable',
  );
  expect(await codeOf(owner.post(`${path}/send`, to))).toBe('blocked_by_you');
  expect(await suggested()).not.toContain(pest.id);

  const { blocks } = await owner.must('GET', '/api/me/blocks');
  expect(blocks).toMatchObject([{ person: { displayName: 'Pat' } }]);
  await pest.must('DELETE', `/api/me/blocks/${blocks[0].id}`);
  expect((await pest.post(`${path}/claim`)).status).toBe(409);
  await owner.must('DELETE', `/api/me/blocks/${blocks[0].id}`);
  expect(await suggested()).toContain(pest.id);
  expect((await pest.must('POST', `${path}/claim`)).state).toBe('claimed');
});

test('a responder who blocks an owner gives the request back, and is sent no more', async () => {
  const { owner, pest: responder, ask } = await scene();
  const path = await ask();
  await responder.must('POST', `${path}/claim`);
  const message = await owner.must('POST', `${path}/messages`, withId({ body: 'An insult' }));

  await responder.must('POST', '/api/me/blocks', { type: 'message', id: message.id });

  expect((await owner.must('GET', path)).state).toBe('open');
  const sending = owner.post(`${path}/send`, { responderId: responder.id });
  expect(await codeOf(sending)).toBe('responder_unavailable');
});

test('a claim that races a block never outlasts it', async () => {
  const { owner, pest, ask, block } = await scene();
  const path = await ask();
  await Promise.all([pest.post(`${path}/claim`), block()]);
  expect((await owner.must('GET', path)).state).toBe('open');
});

test('nobody blocks themselves or a coordinator', async () => {
  const { owner, coordinator } = await scene();
  const blockAuthor = ({ id }) => codeOf(owner.post('/api/me/blocks', { type: 'status', id }));
  expect(await blockAuthor(await owner.postStatus())).toBe('about_yourself');
  expect(await blockAuthor(await coordinator.postStatus())).toBe('coordinator_block');
});
