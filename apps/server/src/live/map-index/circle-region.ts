import { boxAround, type Box } from '@relief/domain/geo/box';
import { distanceKm, KM_PER_DEGREE, type Point } from '@relief/domain/geo/point';

import type { Bounds } from './bounds';
import { toDegrees, toPoint, toThousandths } from './grid';
import { BoxRegion, type Cover, type Region } from './region';

const RADIANS = Math.PI / 180;

/** A millimetre, so that rounding in the last digit never decides for a whole node. */
const MARGIN_KM = 1e-6;

/** In thousandths of a degree. This near to the circle's edge, a point's own distance decides. */
const DOUBT = 0.01;

function degreesApart(oneLng: number, otherLng: number): number {
  const apart = Math.abs(oneLng - otherLng);
  return apart > 180 ? 360 - apart : apart;
}

function nearestLongitude(lng: number, west: number, east: number): number {
  if (lng >= west && lng <= east) return lng;
  return degreesApart(lng, west) < degreesApart(lng, east) ? west : east;
}

function haversine(degrees: number): number {
  const sine = Math.sin((degrees * RADIANS) / 2);
  return sine * sine;
}

/** No point within the box is nearer than this; for a single point it is exact. */
export function leastDistanceKm(from: Point, [west, south, east, north]: Box): number {
  if (west === east && south === north) return distanceKm(from, { lat: south, lng: west });
  const lng = nearestLongitude(from.lng, west, east);
  const cosine = Math.cos(degreesApart(from.lng, lng) * RADIANS);
  // A great circle bends towards the pole, so a meridian is nearest away from the same latitude.
  const nearestLat = Math.atan(Math.tan(from.lat * RADIANS) / cosine) / RADIANS;
  const latitudes = cosine > 0 ? [Math.min(north, Math.max(south, nearestLat))] : [south, north];
  return Math.min(...latitudes.map((lat) => distanceKm(from, { lat, lng }))) - MARGIN_KM;
}

export class CircleRegion implements Region {
  private readonly around: BoxRegion;
  /** In thousandths, for each `y` from `firstY`; 0 until asked for. Many points share a `y`. */
  private readonly halfWidths: Float64Array;
  private readonly firstY: number;
  private readonly widestY: number;
  private readonly centerX: number;

  constructor(
    private readonly center: Point,
    private readonly radiusKm: number,
  ) {
    const box = boxAround(center, radiusKm + MARGIN_KM);
    this.around = new BoxRegion(box);
    this.centerX = center.lng * 1000;
    const sine = Math.sin(center.lat * RADIANS) / Math.cos((radiusKm / KM_PER_DEGREE) * RADIANS);
    this.widestY = toThousandths(Math.asin(Math.min(1, Math.max(-1, sine))) / RADIANS);
    this.firstY = toThousandths(box[1]);
    this.halfWidths = new Float64Array(toThousandths(box[3]) - this.firstY + 1);
  }

  contains(x: number, y: number): boolean {
    const beyond = this.beyondEdge(x, y);
    if (Math.abs(beyond) > DOUBT) return beyond < 0;
    return distanceKm(this.center, toPoint(x, y)) <= this.radiusKm;
  }

  /** From its widest row the circle only narrows, so a few points speak for all of the bounds. */
  covers(bounds: Bounds): Cover {
    if (this.around.covers(bounds) === 'not') return 'not';
    const { west, south, east, north } = bounds;
    const nearestX = nearestLongitude(this.center.lng, toDegrees(west), toDegrees(east)) * 1000;
    const nearestY = Math.min(north, Math.max(south, this.widestY));
    if (this.beyondEdge(nearestX, nearestY) > DOUBT) return 'not';
    const farSide = this.centerX + (this.centerX > 0 ? -180_000 : 180_000);
    if (farSide >= west && farSide <= east) return 'partly';
    const farthest = Math.max(
      this.beyondEdge(west, south),
      this.beyondEdge(east, south),
      this.beyondEdge(west, north),
      this.beyondEdge(east, north),
    );
    return farthest < -DOUBT ? 'wholly' : 'partly';
  }

  /** Along the point's row, in thousandths. Negative inside the circle. */
  private beyondEdge(x: number, y: number): number {
    const halfWidth = this.halfWidths[y - this.firstY] || this.halfWidthAt(y);
    const apart = Math.abs(x - this.centerX);
    return (apart > 180_000 ? 360_000 - apart : apart) - halfWidth;
  }

  /** How far east and west the circle reaches: the haversine formula, turned round. */
  private halfWidthAt(y: number): number {
    const lat = toDegrees(y);
    const spare = haversine(this.radiusKm / KM_PER_DEGREE) - haversine(lat - this.center.lat);
    const narrowing = Math.cos(lat * RADIANS) * Math.cos(this.center.lat * RADIANS);
    // At a pole the formula loses its precision, and every point is in doubt.
    if (narrowing < 1e-6) return Number.NaN;
    const share = spare / narrowing;
    const halfWidth = (2000 * Math.asin(Math.sqrt(Math.min(1, Math.max(0, share))))) / RADIANS;
    this.halfWidths[y - this.firstY] = halfWidth;
    return halfWidth;
  }
}
