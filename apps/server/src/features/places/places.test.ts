import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { testServer } from '../../testing/use-test-server';

const place = (fields: object) => ({
  id: randomUUID(),
  name: 'Hall',
  lat: 1,
  lng: 179.5,
  ...fields,
});

test('a company keeps its own stores and nothing else', async () => {
  const server = await testServer();
  const [company, rival] = [await server.user('company'), await server.user('company')];
  const store = await company.must('POST', '/api/places', place({ kind: 'store' }));
  const path = `/api/places/${store.id}`;

  expect((await company.post('/api/places', place({ kind: 'shelter' }))).status).toBe(403);
  expect((await company.patch(path, { kind: 'shelter' })).status).toBe(403);
  expect((await rival.post(`${path}/supplied`)).status).toBe(403);
  expect(store.suppliedAt).toBeNull();
  expect((await company.must('POST', `${path}/supplied`)).suppliedAt).toEqual(expect.any(String));
});

test('places are listed by box, also across the date line, until removed', async () => {
  const server = await testServer();
  const aid = await server.user('aid');
  const shelter = await aid.must('POST', '/api/places', place({ kind: 'shelter', pets: true }));
  await aid.must('POST', '/api/places', place({ kind: 'shelter', lng: 0 }));
  await aid.must('PATCH', `/api/places/${shelter.id}`, { state: 'full' });
  const list = async () =>
    (await server.viewer.must('GET', '/api/places?bbox=179,0,-179,2')).places;

  expect(await list()).toMatchObject([
    { id: shelter.id, state: 'full', pets: true, stepFree: null },
  ]);
  await aid.must('DELETE', `/api/places/${shelter.id}`);
  expect(await list()).toEqual([]);
});

test('the nearest places come first, also when a corner of the first search is crowded', async () => {
  const server = await testServer();
  const coordinator = await server.user('coordinator');
  const add = (name: string, lat: number, lng: number) =>
    coordinator.must('POST', '/api/places', place({ kind: 'shelter', name, lat, lng }));
  await Promise.all(Array.from({ length: 100 }, () => add('12 km away', 0.08, 179.88)));
  await add('11 km away, past the date line', 0, -179.94);
  await add('Far away', 2, 179.96);
  const { places } = await server.viewer.must('GET', '/api/places/nearest?lat=0&lng=179.96');
  expect(places.map(({ name }) => name)).toEqual([
    '11 km away, past the date line',
    ...Array(99).fill('12 km away'),
  ]);
});
