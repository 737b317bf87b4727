import type { Box } from '@relief/domain/geo/box';

import type { Bounds } from './bounds';
import { toDegrees, toThousandths } from './grid';

/** `partly` is always a safe answer; the other two save looking at each point. */
export type Cover = 'wholly' | 'partly' | 'not';

/** A part of the globe to search. */
export interface Region {
  contains(x: number, y: number): boolean;
  covers(bounds: Bounds): Cover;
}

function firstFrom(degrees: number): number {
  const nearest = toThousandths(degrees);
  return toDegrees(nearest) < degrees ? nearest + 1 : nearest;
}

const lastUpTo = (degrees: number) => 0 - firstFrom(-degrees);

/** The public points that `boxContains`. */
export class BoxRegion implements Region {
  private readonly west: number;
  private readonly south: number;
  private readonly east: number;
  private readonly north: number;
  private readonly crossesDateLine: boolean;

  constructor([west, south, east, north]: Box) {
    this.west = firstFrom(west);
    this.south = firstFrom(south);
    this.east = lastUpTo(east);
    this.north = lastUpTo(north);
    this.crossesDateLine = west > east;
  }

  /** By the signs of the differences, which takes no branch that depends on the point. */
  contains(x: number, y: number): boolean {
    const { west, south, east, north } = this;
    const across = this.crossesDateLine ? (x - west) & (east - x) : (x - west) | (east - x);
    return (across | (y - south) | (north - y)) >= 0;
  }

  covers(bounds: Bounds): Cover {
    const { west, south, east, north, crossesDateLine } = this;
    if (bounds.north < south || bounds.south > north) return 'not';
    const apart = crossesDateLine
      ? bounds.east < west && bounds.west > east
      : bounds.east < west || bounds.west > east;
    if (apart) return 'not';
    const between = crossesDateLine
      ? bounds.west >= west || bounds.east <= east
      : bounds.west >= west && bounds.east <= east;
    return between && bounds.south >= south && bounds.north <= north ? 'wholly' : 'partly';
  }
}
