import type { Box } from '@relief/domain/geo/box';
import type { Point } from '@relief/domain/geo/point';

/** The smallest box around some points. Unlike a `Box`, it never crosses the date line. */
export class Bounds {
  west = Infinity;
  south = Infinity;
  east = -Infinity;
  north = -Infinity;

  includePoint({ lat, lng }: Point): void {
    if (lng < this.west) this.west = lng;
    if (lng > this.east) this.east = lng;
    if (lat < this.south) this.south = lat;
    if (lat > this.north) this.north = lat;
  }

  includeBounds(other: Bounds): void {
    if (other.west < this.west) this.west = other.west;
    if (other.east > this.east) this.east = other.east;
    if (other.south < this.south) this.south = other.south;
    if (other.north > this.north) this.north = other.north;
  }

  toBox(): Box {
    return [this.west, this.south, this.east, this.north];
  }
}
