import { distanceKm, wrapLongitude } from '@relief/domain/geo/point';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { Bounds } from './bounds';
import { CircleRegion } from './circle-region';
import { toPoint, toThousandths } from './grid';

const degrees = (most: number) =>
  fc.oneof(
    fc.integer({ min: -most * 1e5, max: most * 1e5 }).map((steps) => steps / 1e5),
    fc.constantFrom(0, most, -most, most - 0.3, 0.3 - most),
  );
const share = fc.integer({ min: -130, max: 130 }).map((percent) => percent / 100);

it('agrees with the distance to each point, at the poles and the date line too', () => {
  const scenes = fc.record({
    center: fc.record({ lat: degrees(90), lng: degrees(180) }),
    radiusKm: fc.constantFrom(0.05, 0.2, 8, 50, 500),
    offsets: fc.array(fc.tuple(share, share), { minLength: 1, maxLength: 4 }),
    onEdge: fc.boolean(),
  });
  fc.assert(
    fc.property(scenes, ({ center, radiusKm, offsets, onEdge }) => {
      const height = radiusKm / 111;
      const width = Math.min(180, height / Math.cos((center.lat * Math.PI) / 180));
      const points = offsets.map(([east, north]) => [
        toThousandths(wrapLongitude(center.lng + east * width)),
        toThousandths(Math.max(-90, Math.min(90, center.lat + north * height))),
      ]);
      const distances = points.map(([x, y]) => distanceKm(center, toPoint(x, y)));
      const radius = onEdge ? distances[0] : radiusKm;
      const region = new CircleRegion(center, radius);
      const inside = distances.map((distance) => distance <= radius);
      expect(points.map(([x, y]) => region.contains(x, y))).toEqual(inside);

      const bounds = new Bounds();
      for (const [x, y] of points) bounds.include(x, y, x, y);
      const impossible = inside.map((isInside) => (isInside ? 'not' : 'wholly'));
      expect(impossible).not.toContain(region.covers(bounds));
    }),
    { seed: 3, numRuns: 3000 },
  );
});
