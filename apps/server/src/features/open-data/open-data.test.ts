import { randomUUID } from 'node:crypto';

import { MINUTE } from '@relief/domain/limits';
import { expect, test } from 'vitest';

import { testServer } from '../../testing/use-test-server';

test('the feed holds live requests and places at public points, with no post’s text', async () => {
  const server = await testServer();
  const read = () => server.viewer.must('GET', '/api/open-data.geojson');
  const [citizen, aid] = [await server.user(), await server.user('aid')];
  expect(await read()).toEqual({ type: 'FeatureCollection', features: [] });

  const [live, cancelled] = [await citizen.askForHelp(), await citizen.askForHelp()];
  await citizen.must('POST', `/api/requests/${cancelled.id}/cancel`);
  await citizen.postStatus();
  await aid.must('POST', '/api/places', {
    id: randomUUID(),
    kind: 'shelter',
    name: 'Hall',
    lat: 1,
    lng: 2,
  });
  await server.advance(MINUTE);
  await server.settle();

  const { features } = await read();
  expect(features).toMatchObject([
    {
      id: live.id,
      geometry: { coordinates: [-89.654, 39.801] },
      properties: { category: 'water' },
    },
    { properties: { type: 'place', kind: 'shelter', name: 'Hall' } },
  ]);
  expect(JSON.stringify(features)).not.toContain('drinking');
});
