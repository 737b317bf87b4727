import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { testServer } from '../../testing/use-test-server';

const shipment = (fields: object = {}) => ({
  id: randomUUID(),
  destLat: 39.802345,
  destLng: -89.653456,
  items: 'cases of water',
  quantity: 40,
  eta: '2027-03-02T01:00:00+03:00',
  ...fields,
});

test('the board groups open requests by area, beside what others are sending', async () => {
  const server = await testServer();
  const [citizen, aid, company] = [
    await server.user(),
    await server.user('aid'),
    await server.user('company'),
  ];
  await citizen.askForHelp({ headcount: 4 });
  await citizen.askForHelp({ headcount: 3, category: 'food' });
  await citizen.askForHelp({ headcount: 9, lat: 39.9 });
  await citizen.askForHelp({ lat: 41 });
  await aid.must('POST', '/api/shipments', shipment());
  await aid.must('POST', '/api/shipments', shipment({ destLat: 41 }));
  await server.settle();

  const path = '/api/supplies?lat=39.8&lng=-89.65&radiusKm=25';
  const board = await company.must('GET', path);
  expect(board).toMatchObject({
    count: 3,
    headcount: 16,
    areas: [{ count: 2, headcountByCategory: { water: 4, food: 3 } }, { headcount: 9 }],
    incoming: [{ area: board.areas[0].id, mine: false, destLat: 39.802, town: 'Springfield' }],
  });
  expect(await company.must('GET', `${path}&category=food`)).toMatchObject({
    count: 1,
    headcount: 3,
  });
});

test('a shipment shows on the requests it names and never changes their state', async () => {
  const server = await testServer();
  const aid = await server.user('aid');
  const path = `/api/requests/${(await (await server.user()).askForHelp()).id}`;
  const { id: requestId, expiresAt } = await server.viewer.must('GET', path);
  const { id } = await aid.must('POST', '/api/shipments', shipment({ requestIds: [requestId] }));
  await aid.must('PATCH', `/api/shipments/${id}`, { state: 'delivered' });

  expect((await server.viewer.must('GET', `${path}/shipments`)).shipments).toMatchObject([
    { id, state: 'delivered' },
  ]);
  expect(await server.viewer.must('GET', path)).toMatchObject({ state: 'open', expiresAt });
  expect((await aid.patch(`/api/shipments/${id}`, { state: 'cancelled' })).status).toBe(409);
  const unknown = await aid.post('/api/shipments', shipment({ requestIds: [randomUUID()] }));
  expect(unknown.body.error.field).toBe('requestIds');
});

test('an ETA saved twice is the same instant', async () => {
  const aid = await (await testServer()).user('aid');
  const first = await aid.must('POST', '/api/shipments', shipment());
  const second = await aid.must('PATCH', `/api/shipments/${first.id}`, { eta: first.eta });
  expect([first.eta, second.eta]).toEqual(Array(2).fill('2027-03-01T22:00:00.000Z'));
});

test('a delivery to one’s own store marks it supplied', async () => {
  const company = await (await testServer()).user('company');
  const store = { id: randomUUID(), kind: 'store', name: 'Main Street', lat: 1, lng: 2 };
  await company.must('POST', '/api/places', store);
  const { id, place } = await company.must(
    'POST',
    '/api/shipments',
    shipment({ placeId: store.id }),
  );
  await company.must('PATCH', `/api/shipments/${id}`, { state: 'delivered' });

  expect(place.name).toBe('Main Street');
  expect((await company.must('GET', `/api/places/${store.id}`)).suppliedAt).toEqual(
    expect.any(String),
  );
});
