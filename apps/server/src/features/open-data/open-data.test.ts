import { randomUUID } from 'node:crypto';

import { HOUR, MINUTE } from '@relief/domain/limits';
import { expect, test } from 'vitest';

import { seedRequests } from '../../testing/seed-requests';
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

test('each download gets ready bytes, in the encoding that it asks for', async () => {
  const server = await testServer();
  await seedRequests(server, 1000);
  await server.settle();
  const download = async (encodings: string) => {
    const headers = { 'accept-encoding': encodings };
    const reply = await fetch(`${server.url}/api/open-data.geojson`, { headers });
    return { headers: Object.fromEntries(reply.headers), text: await reply.text() };
  };
  const plain = await download('identity');
  expect(JSON.parse(plain.text).features).toHaveLength(1000);
  expect(plain.headers).not.toHaveProperty('content-encoding');

  for (const encoding of ['br', 'gzip']) {
    const { headers, text } = await download(encoding);
    expect(text).toBe(plain.text);
    expect(headers).toMatchObject({ 'content-encoding': encoding, vary: 'accept-encoding' });
    // What is compressed while it is sent has no length.
    expect(Number(headers['content-length'])).toBeLessThan(text.length / 4);
  }
});

test('a closed request leaves the feed also after the clock is set back', async () => {
  const server = await testServer();
  const read = async () => (await server.viewer.must('GET', '/api/open-data.geojson')).features;
  const citizen = await server.user();
  const { id } = await citizen.askForHelp();
  await server.advance(HOUR);
  expect(await read()).toHaveLength(1);

  await citizen.must('POST', `/api/requests/${id}/cancel`);
  await server.advance(MINUTE - HOUR);
  expect(await read()).toEqual([]);
});
