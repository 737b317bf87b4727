import { boxAround, boxContains, type Box } from '@relief/domain/geo/box';
import { distanceKm, KM_PER_DEGREE, type Point } from '@relief/domain/geo/point';

import type { Bounds } from './bounds';

/** A part of the globe to search. */
export interface Region {
  contains(point: Point): boolean;
  /** `partly` is always a safe answer; the other two save looking at each point. */
  covers(bounds: Bounds): 'wholly' | 'partly' | 'not';
}

export function boxRegion(box: Box): Region {
  const [west, south, east, north] = box;
  const crossesDateLine = west > east;
  return {
    contains: (point) => boxContains(box, point),
    covers(bounds) {
      if (bounds.north < south || bounds.south > north) return 'not';
      const apart = crossesDateLine
        ? bounds.east < west && bounds.west > east
        : bounds.east < west || bounds.west > east;
      if (apart) return 'not';
      const between = crossesDateLine
        ? bounds.west >= west || bounds.east <= east
        : bounds.west >= west && bounds.east <= east;
      return between && bounds.south >= south && bounds.north <= north ? 'wholly' : 'partly';
    },
  };
}

const RADIANS = Math.PI / 180;

/** A millimetre, so that rounding in the last digit never decides for a whole node. */
const MARGIN_KM = 1e-6;

function degreesApart(oneLng: number, otherLng: number): number {
  const apart = Math.abs(oneLng - otherLng);
  return apart > 180 ? 360 - apart : apart;
}

/** No point within the bounds is nearer than this; for a single point it is exact. */
export function leastDistanceKm(from: Point, { west, south, east, north }: Bounds): number {
  if (west === east && south === north) return distanceKm(from, { lat: south, lng: west });
  const nearerEdge = degreesApart(from.lng, west) < degreesApart(from.lng, east) ? west : east;
  const lng = from.lng >= west && from.lng <= east ? from.lng : nearerEdge;
  const cosine = Math.cos(degreesApart(from.lng, lng) * RADIANS);
  // A great circle bends towards the pole, so a meridian is nearest away from the same latitude.
  const nearestLat = Math.atan(Math.tan(from.lat * RADIANS) / cosine) / RADIANS;
  const latitudes = cosine > 0 ? [Math.min(north, Math.max(south, nearestLat))] : [south, north];
  return Math.min(...latitudes.map((lat) => distanceKm(from, { lat, lng }))) - MARGIN_KM;
}

export function circleRegion(center: Point, radiusKm: number): Region {
  const around = boxRegion(boxAround(center, radiusKm + MARGIN_KM));
  return {
    contains: (point) => distanceKm(center, point) <= radiusKm,
    covers(bounds) {
      if (around.covers(bounds) === 'not') return 'not';
      const { west, south, east, north } = bounds;
      const toMiddle = distanceKm(center, { lat: (south + north) / 2, lng: (west + east) / 2 });
      // No degree is longer than one of latitude, so no point is farther than this from the middle.
      const reach = (Math.sqrt((north - south) ** 2 + (east - west) ** 2) / 2) * KM_PER_DEGREE;
      if (toMiddle + reach < radiusKm - MARGIN_KM) return 'wholly';
      return toMiddle - reach > radiusKm + MARGIN_KM ? 'not' : 'partly';
    },
  };
}
