import { areaOf } from '@relief/domain/geo/area';
import { boxContains, WORLD, type Box } from '@relief/domain/geo/box';
import { distanceKm, publicPoint, wrapLongitude } from '@relief/domain/geo/point';
import { HOUR } from '@relief/domain/limits';
import { MARKER_TYPES, type Marker } from '@relief/domain/live/change';
import { matchesFilter } from '@relief/domain/map/filter';
import { CATEGORIES, isLive, REQUEST_STATES, URGENCIES } from '@relief/domain/requests/vocabulary';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { toEntry } from './entry';
import { MapIndex } from './map-index';
import { MapView } from './map-view';
import { MarkerList } from './marker-list';

const START = Date.UTC(2030, 0, 10);
const RUNS = { seed: 9, numRuns: 40 };

/** A town, the date line, the equator at Greenwich, and the pole. */
const centers = fc.constantFrom([29.76, -95.37], [-17, 180], [0, 0], [89.9, 40]);

function pointsAround([lat, lng]: number[]) {
  const offset = fc.integer({ min: -100, max: 100 });
  return fc.tuple(offset, offset, fc.constantFrom(0, 0.001, 0.001, 0.01, 1)).map(([y, x, step]) =>
    publicPoint({
      lat: Math.max(-90, Math.min(90, lat + y * step)),
      lng: wrapLongitude(lng + x * step),
    }),
  );
}

function markersAround(center: number[]) {
  const request = fc.record({
    type: fc.constant('request'),
    state: fc.constantFrom('open', 'open', 'open', 'removed', ...REQUEST_STATES),
    category: fc.constantFrom(...CATEGORIES),
    urgency: fc.constantFrom(...URGENCIES),
    headcount: fc.integer({ min: 1, max: 500 }),
    eventId: fc.constantFrom(null, 'storm'),
  });
  const other = fc.record({
    type: fc.constantFrom('status', 'responder', 'place'),
    state: fc.constantFrom('available', 'busy', 'removed'),
  });
  return fc
    .tuple(fc.oneof(request, request, other), pointsAround(center), fc.nat(400), fc.nat(5))
    .map(([fields, point, id, hoursOld]) => ({
      ...fields,
      ...point,
      id: `id-${id}`,
      at: new Date(START - hoursOld * 4 * HOUR).toISOString(),
      userType: 'citizen',
      version: 1,
    })) as fc.Arbitrary<Marker>;
}

const filters = fc.record(
  {
    type: fc.subarray([...MARKER_TYPES]),
    urgency: fc.subarray([...URGENCIES]),
    age: fc.constantFrom(0.5, 9, 24),
    closed: fc.boolean(),
    eventId: fc.constant('storm'),
  },
  { requiredKeys: [] },
);

const scenes = centers.chain((center) =>
  fc.record({
    rounds: fc.array(
      fc.record({
        markers: fc.array(markersAround(center), { maxLength: 300, size: 'max' }),
        copies: fc.constantFrom(1, 1, 1, 12),
        hoursLater: fc.nat(7),
        sweep: fc.boolean(),
      }),
      { minLength: 3, maxLength: 3 },
    ),
    box: fc.oneof(
      fc.constant(WORLD),
      fc
        .tuple(pointsAround(center), pointsAround(center))
        .map(([a, b]): Box => [a.lng, Math.min(a.lat, b.lat), b.lng, Math.max(a.lat, b.lat)]),
    ),
    circle: fc.record({
      center: pointsAround(center),
      radiusKm: fc.constantFrom(0.2, 8, 50, 500),
    }),
    filter: fc.oneof(fc.constant({}), filters),
    zoom: fc.nat(22),
  }),
);

/** Enough of these fill buckets, which then split, also on a single point. */
const crowd = (marker: Marker, copies: number) =>
  Array.from({ length: copies }, (_, copy) => ({ ...marker, id: `${marker.id}-${copy}` }));

/** Checks the index after each round of changes, against a plain list of the latest markers. */
function holdsInEveryScene(check) {
  fc.assert(
    fc.property(scenes, (scene) => {
      let now = START;
      const index = new MapIndex(() => now);
      const latest = new Map<string, Marker>();
      for (const round of scene.rounds) {
        for (const marker of round.markers.flatMap((each) => crowd(each, round.copies))) {
          index.apply(marker);
          latest.set(marker.type + marker.id, marker);
        }
        for (const wait of [0, round.hoursLater * HOUR]) {
          now += wait;
          if (round.sweep) index.dropAged();
          check({ ...scene, index, now, all: [...latest.values()] });
        }
      }
    }),
    RUNS,
  );
}

const names = (markers) => markers.map(({ type, id }) => `${type} ${id}`).sort();
const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);
const rank = ({ state, urgency }) => (isLive(state) ? URGENCIES.indexOf(urgency) : -1);
const priority = (a, b) => rank(b) - rank(a) || b.at.localeCompare(a.at) || (a.id < b.id ? -1 : 1);
const matching = ({ all, box, filter, now }) =>
  all.filter((marker) => boxContains(box, marker) && matchesFilter(marker, filter, now));

describe('the map index, against a plain scan', () => {
  it.each([500, 20])('draws at most %i items that add up to the true total', (most) => {
    holdsInEveryScene((scene) => {
      const { index, box, zoom, filter, now } = scene;
      const expected = matching(scene);
      const drawn = new MapView(box, zoom, most).draw(index.select(filter), now);
      const { clusters } = drawn;
      const markers: Marker[] = JSON.parse(`[${drawn.markers.join()}]`);
      if (expected.length <= most) expect(names(markers)).toEqual(names(expected));
      expect(markers.length + clusters.length).toBeLessThanOrEqual(most);
      expect(markers.length + sum(clusters.map(({ count }) => count))).toBe(expected.length);
      for (const cluster of clusters) {
        const members = expected.filter((marker) => boxContains(cluster.bbox, marker));
        expect(cluster.count).toBe(members.length);
        expect(cluster.critical).toBe(members.some((marker) => rank(marker) === 3));
        expect(boxContains(cluster.bbox, cluster)).toBe(true);
        for (const axis of ['lat', 'lng']) {
          const mean = sum(members.map((marker) => marker[axis])) / members.length;
          expect(Math.abs(cluster[axis] - mean)).toBeLessThan(0.00051);
        }
      }
    });
  });

  it('lists a page by urgency and then age', () => {
    holdsInEveryScene((scene) => {
      const expected = matching(scene).sort(priority);
      const list = new MarkerList(scene.box, { offset: 5, limit: 20 });
      const { markers, total } = list.read(scene.index.select(scene.filter), scene.now);
      expect(total).toBe(expected.length);
      expect(markers.map(({ id }) => id)).toEqual(expected.slice(5, 25).map(({ id }) => id));
    });
  });

  it('finds open requests by urgency and then distance, and responders by distance', () => {
    holdsInEveryScene(({ index, all, circle, now }) => {
      const near = all
        .map((marker) => ({ ...marker, distanceKm: distanceKm(circle.center, marker) }))
        .filter((marker) => marker.distanceKm <= circle.radiusKm && matchesFilter(marker, {}, now))
        .sort((a, b) => rank(b) - rank(a) || a.distanceKm - b.distanceKm || priority(a, b));
      expect(index.nearbyRequests(circle, {}, { offset: 3, limit: 30 })).toEqual(
        near.filter(({ state }) => state === 'open').slice(3, 33),
      );
      expect(index.nearbyResponders(circle, ['available'], { limit: 10 })).toEqual(
        near
          .filter(({ type, state }) => type === 'responder' && state === 'available')
          .slice(0, 10),
      );
    });
  });

  it('counts live requests in all and by area', () => {
    holdsInEveryScene(({ index, all, circle }) => {
      const live = all.filter(({ state, eventId }) => isLive(state) && eventId === 'storm');
      const counts = index.countRequests({ eventId: 'storm' });
      expect(counts.count).toBe(live.length);
      expect(counts.byState.claimed).toBe(live.filter((it) => it.state === 'claimed').length);
      expect(counts.byUrgency.high).toBe(live.filter((it) => it.urgency === 'high').length);
      expect(counts.byCategory.other).toBe(live.filter((it) => it.category === 'other').length);

      const people = {};
      for (const marker of live) {
        if (distanceKm(circle.center, marker) > circle.radiusKm) continue;
        people[areaOf(marker)] = (people[areaOf(marker)] ?? 0) + marker.headcount;
      }
      const { areas, total } = index.countRequestsByArea({ eventId: 'storm', within: circle });
      expect(total).toEqual(index.countRequests({ eventId: 'storm', within: circle }));
      expect(Object.fromEntries(areas.map((it) => [it.area, it.headcount]))).toEqual(people);
    });
  });
});

describe('thousands of requests on one point', () => {
  const point = { lat: 29.76, lng: -95.37 };
  const request = (number: number): Marker => ({
    ...point,
    type: 'request',
    id: `request-${number}`,
    state: 'open',
    category: 'water',
    urgency: number === 4321 ? 'life_threatening' : 'low',
    userType: 'citizen',
    at: new Date(START).toISOString(),
    version: 1,
  });
  const index = new MapIndex(() => START);
  for (let number = 0; number < 5000; number++) index.apply(request(number));

  it('are one critical cluster with no width, which counts markers from elsewhere too', () => {
    const view = new MapView([-95.371, 29.759, -95.369, 29.761], 22);
    view.add(toEntry(request(5000)));
    expect(view.draw(index.select({}), START)).toEqual({
      markers: [],
      clusters: [{ ...point, count: 5001, critical: true, bbox: [-95.37, 29.76, -95.37, 29.76] }],
    });
  });

  it('can each be reached through the list, the most urgent first', () => {
    const ids = [0, 1000, 2000, 3000, 4000].flatMap((offset) =>
      new MarkerList(WORLD, { offset, limit: 1000 })
        .read(index.select({}), START)
        .markers.map(({ id }) => id),
    );
    expect(ids[0]).toBe('request-4321');
    expect(new Set(ids).size).toBe(5000);
  });
});
