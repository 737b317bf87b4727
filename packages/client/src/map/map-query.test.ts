import { boxContains, normalizeBox } from '@relief/domain/geo/box';
import { wrapLongitude } from '@relief/domain/geo/point';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { mapQuery, snapToTiles } from './map-query';

const between = (min: number, max: number) =>
  fc.integer({ min: min * 1024, max: max * 1024 }).map((steps) => steps / 1024);

describe('a view snapped to tiles', () => {
  it('holds all of the view, also across the date line', () => {
    const view = [between(-180, 180), between(-85, 45), between(0, 300), between(0, 40)] as const;
    const property = fc.property(...view, between(0, 20), (west, south, width, height, zoom) => {
      const box = normalizeBox([west, south, west + width, south + height]);
      const snapped = snapToTiles({ box, zoom, filter: {} }).box;
      for (const share of [0.01, 0.5, 0.99]) {
        const point = { lat: south + height * share, lng: wrapLongitude(west + width * share) };
        expect(boxContains(snapped, point)).toBe(true);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('asks the same question after a small pan, or with filters in another order', () => {
    const first = snapToTiles({
      box: [-95.4, 29.72, -95.3, 29.8],
      zoom: 11.2,
      filter: { category: ['water', 'food'] },
    });
    const second = snapToTiles({
      box: [-95.39, 29.73, -95.29, 29.81],
      zoom: 11.7,
      filter: { category: ['food', 'water'] },
    });
    expect(mapQuery(second)).toEqual(mapQuery(first));
  });
});
