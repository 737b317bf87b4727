import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { testServer } from '../../testing/use-test-server';

async function scene() {
  const server = await testServer();
  const owner = await server.user();
  const path = `/api/requests/${(await owner.askForHelp()).id}`;
  const say = (user, body: string) => user.post(`${path}/messages`, { id: randomUUID(), body });
  const read = async (user) => {
    const reply = await user.get(`${path}/messages`);
    return reply.body.messages?.map(({ body }) => body) ?? reply.status;
  };
  return { server, owner, path, say, read };
}

test('the thread is the active responder’s only while the claim lasts', async () => {
  const { server, owner, path, say, read } = await scene();
  const responder = await server.user('responder');
  await responder.must('POST', `${path}/claim`);
  await say(responder, 'Which door?');
  await say(owner, 'The blue one');
  expect(await read(responder)).toEqual(['Which door?', 'The blue one']);

  await responder.must('POST', `${path}/release`);
  expect(await read(responder)).toBe(403);
  expect((await say(responder, 'Still there?')).status).toBe(403);
});

test('a coordinator reads only after joining, which the owner sees', async () => {
  const { server, owner, path, say, read } = await scene();
  const coordinator = await server.user('coordinator', { name: 'Dee Park' });
  await say(owner, 'Anyone?');
  expect(await read(coordinator)).toBe(403);

  await say(coordinator, 'We see you');
  expect(await read(coordinator)).toEqual(['Anyone?', 'We see you']);
  const { joined } = await owner.must('GET', `${path}/messages`);
  expect(joined).toMatchObject([{ person: { displayName: 'Dee', userType: 'coordinator' } }]);
});

test('a helper who is let in reads from that point on, until blocked', async () => {
  const { server, owner, path, say, read } = await scene();
  const helper = await server.user();
  const offer = () =>
    helper.must('POST', `${path}/offers`, { id: randomUUID(), note: 'I have a van' });
  await say(owner, 'The key is under the mat');
  const { id } = await offer();
  expect(await read(helper)).toBe(403);

  await owner.must('PUT', `/api/offers/${id}`, { state: 'admitted' });
  await say(owner, 'Thank you');
  expect(await read(helper)).toEqual(['Thank you']);

  await owner.must('PUT', `/api/offers/${id}`, { state: 'blocked' });
  expect(await offer()).toMatchObject({ id, state: 'pending' });
  expect(await read(helper)).toBe(403);
});

test('a request sent to a responder reaches their inbox once', async () => {
  const { server, owner, path } = await scene();
  const responder = await server.user('responder');
  await responder.goOnDuty();
  await owner.must('POST', `${path}/send`, { responderId: responder.id });
  await owner.must('POST', `${path}/send`, { responderId: responder.id });
  expect(await responder.must('GET', '/api/me/notifications')).toMatchObject({
    unread: 1,
    notifications: [{ kind: 'request_sent_to_you' }],
  });
});

test('a helper who is let in and blocked at once reads only if the offer ends admitted', async () => {
  const { server, owner, path, read } = await scene();
  for (let round = 0; round < 10; round += 1) {
    const helper = await server.user();
    const { id } = await helper.must('POST', `${path}/offers`, { id: randomUUID(), note: 'Boat' });
    const answer = (state: string) => owner.must('PUT', `/api/offers/${id}`, { state });
    await Promise.all([answer('admitted'), answer('blocked')]);
    const { offers } = await owner.must('GET', `${path}/offers`);
    const { state } = offers.find((offer) => offer.id === id);
    expect(await read(helper)).toEqual(state === 'admitted' ? [] : 403);
  }
});
