import fc from 'fast-check';
import { expect, test } from 'vitest';

import { boxAround, boxContains, boxParameter } from './box';
import { coarsePoint, distanceKm, publicPoint, wrapLongitude } from './point';

const degrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
const point = fc.record({ lat: degrees(90), lng: degrees(180) });
const seeded = { seed: 1, numRuns: 500 };

test('the public point is the nearest thousandth, is stable, and is never -0', () => {
  expect(publicPoint({ lat: 39.801234, lng: -89.654321 })).toEqual({ lat: 39.801, lng: -89.654 });
  expect(coarsePoint({ lat: -0.001, lng: 1.005 })).toEqual({ lat: 0, lng: 1.01 });
  fc.assert(
    fc.property(point, (exact) => {
      const shown = publicPoint(exact);
      expect(Math.abs(shown.lat - exact.lat)).toBeLessThan(0.000_501);
      expect(publicPoint(shown)).toEqual(shown);
      expect(coarsePoint(shown)).toEqual(coarsePoint(exact));
    }),
    seeded,
  );
});

test('distance follows the haversine formula, also across the date line', () => {
  expect(distanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
  expect(distanceKm({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 })).toBeCloseTo(
    343.6,
    1,
  );
});

test('the box around a circle holds every point of the circle', () => {
  fc.assert(
    fc.property(point, degrees(3), degrees(3), (center, north, east) => {
      const lat = Math.max(-90, Math.min(90, center.lat + north));
      const other = { lat, lng: wrapLongitude(center.lng + east) };
      expect(boxContains(boxAround(center, distanceKm(center, other) + 0.001), other)).toBe(true);
    }),
    seeded,
  );
});

test('a box in a query wraps, covers the world when it goes all round, or is refused', () => {
  expect(boxParameter.parse('170,0,190,1')).toEqual([170, 0, -170, 1]);
  expect(boxParameter.parse('-300,0,300,1')).toEqual([-180, 0, 180, 1]);
  for (const text of ['', '1,2,3', '1,,3,4', '0,5,1,4', 'a,b,c,d', '0,-91,1,1']) {
    expect(boxParameter.safeParse(text).success).toBe(false);
  }
});
