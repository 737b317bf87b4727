import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import type { TestServer } from '../../testing/test-server';
import { testServer } from '../../testing/use-test-server';
import { ADDRESS_FILE, importFile } from '../imports/testing/import-file';

function geocode(server: TestServer, address: string, more = {}) {
  return server.viewer.get(`/geocode?${new URLSearchParams({ address, ...more }).toString()}`);
}

it('knows the bundled address, gives nonsense an empty list, and is never cached', async () => {
  const server = await testServer();
  const reply = await geocode(server, '100 Main Street, Springfield, Illinois');
  expect(reply.body).toEqual([
    {
      matchedAddress: '100 MAIN ST, SPRINGFIELD, IL, 62701',
      lat: 39.8,
      lng: -89.65,
      precision: 'address',
    },
  ]);
  expect(reply.headers.get('cache-control')).toBe('no-store');
  expect((await geocode(server, 'qqq zzz')).body).toEqual([]);
  expect((await geocode(server, 'x'.repeat(301))).status).toBe(400);
});

it("ranks equal names by the user's view, then by active events", async () => {
  const server = await testServer();
  const first = async (more = {}) =>
    (await geocode(server, 'Paradise', more)).body[0].matchedAddress;
  expect(await first()).toBe('Paradise, NV');
  const event = {
    id: randomUUID(),
    name: 'Ridge fire',
    kind: 'wildfire',
    bbox: [-122, 39.5, -121, 40],
  };
  await (await server.user('coordinator')).must('POST', '/api/events', event);
  expect(await first()).toBe('Paradise, CA');
  expect(await first({ near: '36.5,-115.8' })).toBe('Paradise, NV');
});

it('finds imported addresses: mistyped, interpolated and half typed', async () => {
  const server = await testServer();
  await importFile(await server.user('admin'), 'addresses', ADDRESS_FILE);
  const first = async (text: string) => (await geocode(server, text)).body[0];
  expect(await first('10 kukiu st')).toEqual({
    matchedAddress: '10 Kukui Street, Lahaina, HI, 96761',
    lat: 20.871,
    lng: -156.671,
    precision: 'address',
  });
  expect(await first('20 Kukui St, Lahaina')).toMatchObject({ lat: 20.872, precision: 'street' });
  expect((await first('30 Kuk')).matchedAddress).toContain('30 Kukui Street');
  expect((await first('12 S Pali Rd, Kaanapali, HI')).lat).toBe(20.865);
});

it('leaves a call for a coordinator to place when its street is one letter from a known one', async () => {
  const server = await testServer();
  await importFile(await server.user('admin'), 'addresses', ADDRESS_FILE);
  const calls = 'description,address\nWater,10 Kukui St\nFood,10 Kukai St';
  const { tally } = await importFile(await server.user('coordinator'), 'requests', calls);
  expect(tally).toMatchObject({ added: 1, queued: 1 });
});

it('tells streets apart in a file with no towns or postcodes', async () => {
  const server = await testServer();
  const file = 'lat,lon,number,street\n20.875,-156.68,5,Oak St\n20.89,-156.47,5,Oak St';
  expect((await importFile(await server.user('admin'), 'addresses', file)).tally.added).toBe(2);
  expect((await geocode(server, '5 Oak St, Kahului')).body[0].lng).toBe(-156.47);
});

it('names the nearest town, also across the date line, and none at sea', async () => {
  const server = await testServer();
  const town = async (lat: number, lng: number) =>
    (await server.viewer.get(`/geocode/nearest-town?lat=${lat}&lng=${lng}`)).body.town;
  expect(await town(20.88, -156.68)).toEqual({
    name: 'Lahaina',
    label: 'Lahaina, HI',
    distanceKm: 0.5,
  });
  expect((await town(-16.5, -179.99)).label).toContain('Northern');
  expect(await town(-45, -130)).toBeNull();
});
