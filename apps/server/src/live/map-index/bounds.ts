import type { Box } from '@relief/domain/geo/box';

import { toDegrees } from './grid';

const FAR = 1_000_000;

/**
 * The smallest box around some points, in thousandths of a degree. Unlike a `Box`, it never
 * crosses the date line.
 */
export class Bounds {
  west = FAR;
  south = FAR;
  east = -FAR;
  north = -FAR;

  include(west: number, south: number, east: number, north: number): void {
    if (west < this.west) this.west = west;
    if (south < this.south) this.south = south;
    if (east > this.east) this.east = east;
    if (north > this.north) this.north = north;
  }

  toBox(): Box {
    return [this.west, this.south, this.east, this.north].map(toDegrees) as Box;
  }
}
