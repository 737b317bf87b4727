import { expect, it } from 'vitest';

import { seedRequests } from '../../testing/seed-requests';
import { testServer } from '../../testing/use-test-server';

const NEARBY = '/api/nearby?lat=39.8&lng=-89.65';
const north = (degrees: number) => ({ lat: 39.8 + degrees, lng: -89.65 });

it('lists open requests by urgency and then by distance to the public point', async () => {
  const server = await testServer();
  const citizen = await server.user();
  const low = await citizen.askForHelp({ ...north(0.0004), urgency: 'low' });
  const far = await citizen.askForHelp({ ...north(0.2), category: 'food' });
  const near = await citizen.askForHelp(north(0.1));
  const claimed = await citizen.askForHelp(north(0));
  await citizen.askForHelp({ ...north(0.5), urgency: 'life_threatening' });
  await (await server.user('responder')).must('POST', `/api/requests/${claimed.id}/claim`);
  await server.settle();

  expect((await server.viewer.must('GET', NEARBY)).requests).toMatchObject([
    { id: near.id, distanceKm: 11.12 },
    { id: far.id, distanceKm: 22.239 },
    { id: low.id, distanceKm: 0 },
  ]);
  const food = await server.viewer.must('GET', `${NEARBY}&category=food&radiusKm=100`);
  expect(food.requests).toMatchObject([{ id: far.id }]);
});

it('comes in pages that neither skip nor repeat', async () => {
  const server = await testServer();
  const ids = await seedRequests(server, 70, (number) => north(number / 1000));
  await server.settle();
  const first = await server.viewer.must('GET', NEARBY);
  const second = await server.viewer.must('GET', `${NEARBY}&page=1`);
  expect([first.more, second.more]).toEqual([true, false]);
  expect([...first.requests, ...second.requests].map(({ id }) => id)).toEqual(ids);
});
