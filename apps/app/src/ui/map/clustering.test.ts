import fc from 'fast-check';
import { expect, test } from 'vitest';

import { groupMarkers, isOneSpot } from './clustering';
import type { MapItem } from './mapItem';

function request(id: string, lat: number, lng: number, urgency = 'low', closed = false) {
  return {
    id,
    lat,
    lng,
    label: id,
    look: { type: 'request', category: 'food', urgency, closed },
  } as MapItem;
}

const point = {
  lat: fc.double({ min: 29, max: 30, noNaN: true }),
  lng: fc.double({ min: -96, max: -95, noNaN: true }),
};

test('lone markers and group counts add up to the true total at every zoom', () => {
  const cluster = fc.record({
    ...point,
    count: fc.integer({ min: 2, max: 900 }),
    critical: fc.boolean(),
  });
  const addsUp = fc.property(
    fc.array(fc.record(point)),
    fc.array(cluster),
    fc.nat(18),
    (points, clusters, zoom) => {
      const items = points.map(({ lat, lng }, index) => request(String(index), lat, lng));
      const { singles, groups } = groupMarkers(items, clusters, zoom);
      const total = (counted: { count: number }[]) =>
        counted.reduce((sum, { count }) => sum + count, 0);
      expect(singles.length + total(groups)).toBe(items.length + total(clusters));
    },
  );
  fc.assert(addsUp, { seed: 1 });
});

test('a group is critical only while it holds a live life-threatening request', () => {
  const isCritical = (closed: boolean) =>
    groupMarkers([request('a', 29, -95), request('b', 29, -95, 'life_threatening', closed)], [], 10)
      .groups[0].critical;
  expect(isCritical(false)).toBe(true);
  expect(isCritical(true)).toBe(false);
});

test('neighbouring public points come apart by zooming, and equal ones open as a list', () => {
  const neighbours = [request('a', 29, -95), request('b', 29, -95.001)];
  expect(isOneSpot(groupMarkers(neighbours, [], 10).groups[0])).toBe(false);
  expect(groupMarkers(neighbours, [], 16).singles).toHaveLength(2);

  const [stack] = groupMarkers([request('a', 29, -95), request('b', 29, -95)], [], 18).groups;
  expect(isOneSpot(stack)).toBe(true);
});

test("a server's cluster keeps its id when a new member shifts its middle", () => {
  const idAt = (lat: number, count: number) =>
    groupMarkers([], [{ lat, lng: -95.5, count, critical: false, bbox: [-96, 29, -95, 30] }], 6)
      .groups[0].id;
  expect(idAt(29.51, 601)).toBe(idAt(29.5, 600));
});
