import { randomUUID } from 'node:crypto';

import { DAY, HOUR } from '@relief/domain/limits';
import { describe, expect, it } from 'vitest';

import { seedRequests } from '../../testing/seed-requests';
import type { TestServer } from '../../testing/test-server';
import { TEST_PASSWORD } from '../../testing/test-users';
import { testServer } from '../../testing/use-test-server';

async function read(server: TestServer, query = '', path = '/api/map') {
  await server.settle();
  return server.viewer.must('GET', `${path}?${query}`);
}

const idsOn = async (server: TestServer, query?: string) =>
  (await read(server, query)).markers.map(({ id }) => id).sort();

const sorted = (...ids: string[]) => ids.sort();

const totalOf = ({ markers, clusters }) =>
  clusters.reduce((sum, { count }) => sum + count, markers.length);

/** Spread over a degree, seventy to a row. */
const scattered = (number: number) => ({
  lat: 39 + Math.floor(number / 70) / 80,
  lng: -90 + (number % 70) / 70,
});

describe('the map', () => {
  it('shows posts and responders at their public points, to their owners too', async () => {
    const server = await testServer();
    const [citizen, responder] = [await server.user(), await server.user('responder')];
    await citizen.postStatus();
    await citizen.askForHelp();
    await responder.goOnDuty({ lat: 39.801234, lng: -89.654321 });
    await server.settle();
    const { markers } = await citizen.must('GET', '/api/map?bbox=-90,39,-89,40&zoom=12');
    expect(markers.map(({ type, lat, lng }) => [type, lat, lng]).sort()).toEqual([
      ['request', 39.801, -89.654],
      ['responder', 39.801, -89.654],
      ['status', 39.801, -89.654],
    ]);
  });

  it('reveals no more to a tiny box around the true point, in memory or in SQL', async () => {
    const server = await testServer();
    const { cursor } = await read(server);
    await (await server.user()).postStatus();
    const aroundTrue = 'bbox=-89.65433,39.80123,-89.65431,39.80124';
    const aroundPublic = 'bbox=-89.6541,39.8009,-89.6539,39.8011';
    const found = async (path: string, query: string) => {
      const count = async (box: string) => {
        const { markers, changes } = await read(server, `${box}&${query}`, path);
        return (markers ?? changes).length;
      };
      return [await count(aroundTrue), await count(aroundPublic)];
    };
    expect(await found('/api/map', '')).toEqual([0, 1]);
    expect(await found('/api/map/list', '')).toEqual([0, 1]);
    expect(await found('/api/changes', `channel=map:all&cursor=${cursor}`)).toEqual([0, 1]);
    await server.advance(2 * DAY);
    await server.restart();
    expect(await found('/api/map', 'age=72')).toEqual([0, 1]);
  });

  it('keeps live requests past 24 h, and gives older posts only when asked', async () => {
    const server = await testServer();
    const [citizen, responder] = [await server.user(), await server.user('responder')];
    const status = await citizen.postStatus();
    const [open, fulfilled, cancelled] = [
      await citizen.askForHelp(),
      await citizen.askForHelp(),
      await citizen.askForHelp(),
    ];
    await responder.must('POST', `/api/requests/${fulfilled.id}/claim`);
    await responder.must('POST', `/api/requests/${fulfilled.id}/fulfil`);
    await citizen.must('POST', `/api/requests/${cancelled.id}/cancel`, { reason: 'duplicate' });
    const shown = sorted(status.id, open.id, fulfilled.id);
    const withClosed = sorted(...shown, cancelled.id);
    expect(await idsOn(server)).toEqual(shown);
    expect(await idsOn(server, 'closed=true')).toEqual(withClosed);

    await server.advance(25 * HOUR);
    // Aged markers are in memory the first time, and only in the database the second.
    for (const restart of [false, true]) {
      if (restart) await server.restart();
      expect(await idsOn(server)).toEqual([open.id]);
      expect(await idsOn(server, 'age=24')).toEqual([]);
      expect(await idsOn(server, 'age=48')).toEqual(shown);
      expect(await idsOn(server, 'age=48&closed=true')).toEqual(withClosed);
      expect(await idsOn(server, 'age=48&type=status')).toEqual([status.id]);
    }

    await server.advance(2 * DAY);
    expect(await idsOn(server)).toEqual([]);
  });

  it('shows a request to 0.01° once it has been closed for a week', async () => {
    const server = await testServer();
    const citizen = await server.user();
    const { id } = await citizen.askForHelp();
    await citizen.must('POST', `/api/requests/${id}/cancel`, { reason: 'duplicate' });
    await server.settle();
    await server.advance(8 * DAY);
    const { markers } = await read(server, 'age=1000&closed=true');
    expect(markers).toMatchObject([{ id, lat: 39.8, lng: -89.65 }]);
  });

  it("keeps no fine point of a deleted account's posts, on the map or in the feed", async () => {
    const server = await testServer();
    const { cursor } = await read(server);
    const citizen = await server.user();
    await citizen.askForHelp();
    await citizen.postStatus();
    await server.settle();
    await citizen.must('DELETE', '/api/me', { password: TEST_PASSWORD });
    const { markers } = await read(server, 'closed=true');
    const { changes } = await read(server, `channel=map:all&cursor=${cursor}`, '/api/changes');
    expect([...markers, ...changes].map(({ lat }) => lat)).toEqual([39.8, 39.8, 39.8, 39.8]);
  });

  it('filters by type, category and urgency, across the date line', async () => {
    const server = await testServer();
    const citizen = await server.user();
    const east = await citizen.askForHelp({ lat: -17, lng: 179.5, category: 'food' });
    const west = await citizen.askForHelp({ lat: -17, lng: -179.5, urgency: 'low' });
    const status = await citizen.postStatus({ lat: -17, lng: 178 });
    await citizen.askForHelp({ lat: -17, lng: 0 });
    const fiji = 'bbox=177,-18,-179,-16';
    expect(await idsOn(server, fiji)).toEqual(sorted(east.id, west.id, status.id));
    expect(await idsOn(server, `${fiji}&type=status,responder`)).toEqual([status.id]);
    expect(await idsOn(server, `${fiji}&category=food,medical`)).toEqual([east.id]);
    expect(await idsOn(server, 'bbox=177,-18,181,-16&urgency=low')).toEqual([west.id]);
  });

  it('keeps a request whose id someone reuses for a status', async () => {
    const server = await testServer();
    const id = randomUUID();
    await (await server.user()).askForHelp({ id });
    await (await server.user()).postStatus({ id });
    expect(await idsOn(server)).toEqual([id, id]);
  });

  it('lists 500 markers, and clusters 5,000 with a true total that survives a restart', async () => {
    const server = await testServer();
    await seedRequests(server, 500, scattered);
    expect(await idsOn(server, 'zoom=0')).toHaveLength(500);
    await seedRequests(server, 4500, (number) => scattered(500 + number));
    for (const restart of [false, true]) {
      if (restart) await server.restart();
      for (const query of ['zoom=0', 'zoom=22', 'bbox=-90,39,-89,40&zoom=10']) {
        const view = await read(server, query);
        expect(totalOf(view)).toBe(5000);
        expect(view.markers.length + view.clusters.length).toBeLessThanOrEqual(500);
      }
    }
  });

  it('gives each of many callers at once their own box, compressed or not', async () => {
    const server = await testServer();
    await seedRequests(server, 1400, scattered);
    await server.settle();
    const readRows = async (first: number, encoding = 'identity') => {
      const bbox = [-90, 39 + first / 80, -89, 39 + (first + 5) / 80].join();
      const headers = { 'accept-encoding': encoding };
      return (await fetch(`${server.url}/api/map?bbox=${bbox}`, { headers })).text();
    };
    const alone: string[] = [];
    for (let row = 0; row < 10; row++) alone.push(await readRows(row));
    const together = await Promise.all(
      Array.from({ length: 90 }, (_, call) =>
        readRows(call % 10, ['br', 'gzip', 'identity'][call % 3]),
      ),
    );
    expect(new Set(alone).size).toBe(10);
    expect(together.filter((text, call) => text !== alone[call % 10])).toHaveLength(0);
  });

  it("gives a place's name unchanged in any script", async () => {
    const server = await testServer();
    const place = { id: randomUUID(), kind: 'shelter', name: 'Café "राम" 🏠', lat: 1, lng: 2 };
    await (await server.user('coordinator')).must('POST', '/api/places', place);
    expect((await read(server)).markers).toMatchObject([place]);
    await server.restart();
    expect((await read(server)).markers).toMatchObject([place]);
  });

  it('names the parameter that is wrong', async () => {
    const { viewer } = await testServer();
    for (const query of ['bbox=1,2,3', 'bbox=0,5,1,4', 'zoom=x', 'age=-1', 'type=ship']) {
      const { status, body } = await viewer.get(`/api/map?${query}`);
      expect([status, body.error.field.split('.')[0]]).toEqual([400, query.split('=')[0]]);
    }
  });
});

describe('the list', () => {
  it('pages through all that is on one spot, the most urgent first', async () => {
    const server = await testServer();
    await seedRequests(server, 120, (number) => ({
      urgency: number === 77 ? 'life_threatening' : 'low',
    }));
    const spot = 'bbox=-89.654,39.801,-89.654,39.801';
    const pages = [];
    for (const page of [0, 1, 2])
      pages.push(await read(server, `${spot}&page=${page}`, '/api/map/list'));
    expect(pages.map(({ total, more }) => [total, more])).toEqual([
      [120, true],
      [120, true],
      [120, false],
    ]);
    expect(pages[0].markers[0].urgency).toBe('life_threatening');
    expect(new Set(pages.flatMap(({ markers }) => markers.map(({ id }) => id))).size).toBe(120);
  });
});
