import { AREA_DEGREES, areaOf } from '@relief/domain/geo/area';
import type { Box } from '@relief/domain/geo/box';
import type { Point } from '@relief/domain/geo/point';

/**
 * A grid whose cells halve at each level. It is laid so that the cells of one level are exactly
 * the areas, which lets one tree answer both the map and the counts by area.
 */
export const FINEST_LEVEL = 19;
export const AREA_LEVEL = 13;

const STEPS_PER_AREA = 2 ** (FINEST_LEVEL - AREA_LEVEL);
const THOUSANDTHS_PER_AREA = AREA_DEGREES * 1000;

/**
 * Public points are whole thousandths of a degree. The index keeps them so, as `x` and `y`: V8
 * stores a small integer inside its object, and any other number as an object of its own.
 */
export const toThousandths = (degrees: number) => Math.round(degrees * 1000) | 0;
export const toDegrees = (thousandths: number) => thousandths / 1000;
export const toPoint = (x: number, y: number): Point => ({ lat: toDegrees(y), lng: toDegrees(x) });

function step(thousandths: number, level: number): number {
  return ((thousandths * STEPS_PER_AREA) / THOUSANDTHS_PER_AREA) >> (FINEST_LEVEL - level);
}

export const columnOf = (x: number, level: number) => step(x + 180_000, level);
export const rowOf = (y: number, level: number) => step(y + 90_000, level);

export function cellOf(x: number, y: number, level: number): number {
  return rowOf(y, level) * (1 << level) + columnOf(x, level);
}

/** The id of the area that is this cell of `AREA_LEVEL`. */
export function areaOfCell(cell: number): string {
  const [row, column] = [cell >> AREA_LEVEL, cell % (1 << AREA_LEVEL)];
  return areaOf({ lat: row * AREA_DEGREES - 90, lng: column * AREA_DEGREES - 180 });
}

/** An upper bound on the cells that a box touches. */
function cellsTouched(box: Box, level: number): number {
  const [west, south, east, north] = box.map(toThousandths) as Box;
  const span = (from: number, to: number) => columnOf(to, level) - columnOf(from, level) + 1;
  const columns = box[0] <= box[2] ? span(west, east) : span(west, 180_000) + span(-180_000, east);
  return columns * (rowOf(north, level) - rowOf(south, level) + 1);
}

/** Cells three levels below the zoom are 36 to 73 px wide, depending on the map's tile size. */
const LEVELS_BELOW_ZOOM = 3;

/** The finest level that suits the zoom and cuts the box into no more than `mostCells`. */
export function clusterLevel(box: Box, zoom: number, mostCells: number): number {
  let level = Math.min(FINEST_LEVEL, Math.floor(zoom) + LEVELS_BELOW_ZOOM);
  while (level > 0 && cellsTouched(box, level) > mostCells) level -= 1;
  return level;
}
