import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { boxContains, boxOfPoints } from './box';
import { formatCoordinates, parseCoordinates } from './coordinates';

const point = fc.record({
  lat: fc.integer({ min: -8_999_999, max: 8_999_999 }).map((units) => units / 1e5),
  lng: fc
    .integer({ min: 1, max: 17_999_999 })
    .chain((units) => fc.constantFrom(units / 1e5, -units / 1e5)),
});

describe('pasted coordinates', () => {
  it.each([
    '29.75, -95.5',
    '29.75 -95.5',
    '(29.75,−95.5)',
    '29.75° N, 95.5° W',
    '95.5W 29.75N',
    `29°45'00"N 95°30'00.0"W`,
    '29.75, 264.5',
    'geo:29.75,-95.5;u=30',
    'https://maps.example/place/Here/@29.75,-95.5,17z',
    'https://maps.example/?q=29.75%2C-95.5',
  ])('reads %s', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 29.75, lng: -95.5 });
  });

  it.each(['', '100 Main St', '12 34', '77002', '29.75', '0.0, 0.0', '95.5, 29.75'])(
    'finds no position in "%s"',
    (text) => expect(parseCoordinates(text)).toBeUndefined(),
  );

  it('reads back whatever it writes', () => {
    const roundTrip = fc.property(point, (original) => {
      expect(parseCoordinates(formatCoordinates(original))).toEqual({ ...original });
    });
    fc.assert(roundTrip, { seed: 1 });
  });
});

describe('the box round some points', () => {
  it('holds them all', () => {
    const holdsAll = fc.property(fc.array(point, { minLength: 1 }), (points) =>
      points.every((each) => boxContains(boxOfPoints(points), each)),
    );
    fc.assert(holdsAll, { seed: 1 });
  });

  it('crosses the date line where that is the shorter way', () => {
    const fiji = [
      { lat: -17, lng: 179 },
      { lat: -16, lng: -179.5 },
    ];
    expect(boxOfPoints(fiji)).toEqual([179, -17, -179.5, -16]);
  });
});
