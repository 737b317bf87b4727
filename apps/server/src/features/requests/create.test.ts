import { randomUUID } from 'node:crypto';

import { DAY } from '@relief/domain/limits';
import { expect, test } from 'vitest';

import { requestBody } from '../../testing/test-caller';
import { testServer } from '../../testing/use-test-server';

test('the owner gets the exact point and a reference; a viewer gets the public point', async () => {
  const server = await testServer();
  const owner = await server.user('citizen', { name: 'Ana Ruiz' });
  const description = 'Need insulin.Two children upstairs';
  const reply = await owner.post(
    '/api/requests',
    requestBody({ description, address: '1 Elm St' }),
  );

  expect(reply.status).toBe(201);
  expect(reply.body).toMatchObject({ state: 'open', lat: 39.801234, address: '1 Elm St' });
  expect(reply.body.reference).toMatch(/^\w{3}-\w{3}$/);
  const seen = await server.viewer.must('GET', `/api/requests/${reply.body.id}`);
  expect(seen).toMatchObject({ description, lat: 39.801, lng: -89.654 });
  expect(seen.author).toMatchObject({ displayName: 'Ana', userType: 'citizen' });
  expect(seen).not.toHaveProperty('address');
});

test('two creates with one id make one request, and the id stays its maker’s', async () => {
  const server = await testServer();
  const [owner, other] = [await server.user(), await server.user()];
  const body = requestBody();
  const replies = await Promise.all([1, 2].map(() => owner.post('/api/requests', body)));

  expect(replies.map(({ status }) => status).sort((a, b) => a - b)).toEqual([200, 201]);
  const repeat = await owner.post('/api/requests', { ...body, headcount: 9 });
  expect(repeat).toMatchObject({ status: 200, body: { id: body.id, headcount: 4 } });
  expect((await other.post('/api/requests', body)).status).toBe(409);
  expect((await owner.must('GET', '/api/me/requests')).requests).toHaveLength(1);
});

test('a bad field is named, and nothing is saved', async () => {
  const server = await testServer();
  const owner = await server.user();
  const cases = [
    ['headcount', 0],
    ['headcount', 501],
    ['headcount', 1.5],
    ['description', '  too short '],
    ['description', '😀'.repeat(1001)],
    ['description', 'a NUL \u0000 in the text'],
    ['lat', null],
    ['lat', 91],
    ['lng', ''],
    ['category', 'boats'],
    ['eventId', randomUUID()],
  ] as const;
  for (const [field, value] of cases) {
    const { status, body } = await owner.post('/api/requests', requestBody({ [field]: value }));
    expect([status, body.error.field]).toEqual([400, field]);
    expect(body.error.message).toContain(field);
  }
  expect((await owner.must('GET', '/api/me/requests')).requests).toEqual([]);
});

test('text counts code points, and a longitude beyond 180 wraps', async () => {
  const owner = await (await testServer()).user();
  const description = '😀'.repeat(1000);
  expect(await owner.askForHelp({ description, lng: 190.5 })).toMatchObject({
    description,
    lng: -169.5,
  });
});

test('with nine open requests, one of several sent at once is accepted', async () => {
  const server = await testServer();
  const [owner, responder] = [await server.user(), await server.user('responder')];
  const nine = await Promise.all(Array.from({ length: 9 }, () => owner.askForHelp()));
  const replies = await Promise.all(
    [1, 2, 3].map(() => owner.post('/api/requests', requestBody())),
  );

  const refused = replies.filter(({ status }) => status !== 201);
  expect(refused.map(({ body }) => body.error.code)).toEqual(
    Array(2).fill('too_many_open_requests'),
  );
  await responder.must('POST', `/api/requests/${nine[0].id}/claim`);
  await owner.askForHelp();
  expect((await responder.post(`/api/requests/${nine[0].id}/release`)).status).toBe(200);
});

test('the cap binds a pending coordinator but not an approved one who takes calls', async () => {
  const server = await testServer();
  const accepted = async (approved: boolean) => {
    const coordinator = await server.user('coordinator', { approved });
    const call = () =>
      coordinator.post('/api/requests', requestBody({ onBehalfOf: { name: 'B' } }));
    const replies = await Promise.all(Array.from({ length: 12 }, call));
    return replies.filter(({ status }) => status === 201).length;
  };
  expect([await accepted(true), await accepted(false)]).toEqual([12, 10]);
});

test('a post is tagged to the smallest active event around its own point', async () => {
  const server = await testServer();
  const [owner, coordinator] = [await server.user(), await server.user('coordinator')];
  const start = (bbox: number[]) =>
    coordinator.must('POST', '/api/events', { id: randomUUID(), name: 'F', kind: 'flood', bbox });
  const large = await start([70, 5, 80, 15]);
  const small = await start([76, 9, 77, 11]);
  const dateLine = await start([170, -20, -170, -10]);
  const relative = { lat: 9.98, lng: 76.28, onBehalfOf: { name: 'Amma' } };

  expect((await owner.askForHelp(relative)).eventId).toBe(small.id);
  expect((await owner.askForHelp({ ...relative, eventId: null })).eventId).toBeNull();
  expect((await owner.askForHelp({ lat: -15, lng: -175 })).eventId).toBe(dateLine.id);
  expect((await owner.askForHelp()).eventId).toBeNull();
  await coordinator.must('POST', `/api/events/${small.id}/close`);
  expect((await owner.askForHelp({ ...relative, eventId: small.id })).eventId).toBe(large.id);
});

test('a device clock that is a day ahead does not date a request in the future', async () => {
  const server = await testServer();
  const writtenAt = new Date(server.now() + DAY).toISOString();
  const request = await (await server.user()).askForHelp({ writtenAt });
  expect(request.writtenAt).toBe(request.createdAt);
});
