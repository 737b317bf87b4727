import { AREA_DEGREES } from '@relief/domain/geo/area';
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

function step(degrees: number, level: number): number {
  const finest = (Math.round(degrees * 1000) * STEPS_PER_AREA) / THOUSANDTHS_PER_AREA;
  return finest >> (FINEST_LEVEL - level);
}

export const columnOf = (lng: number, level: number) => step(lng + 180, level);
export const rowOf = (lat: number, level: number) => step(lat + 90, level);

export function cellOf({ lat, lng }: Point, level: number): number {
  return rowOf(lat, level) * 2 ** level + columnOf(lng, level);
}

/** An upper bound on the cells that a box touches. */
function cellsTouched(box: Box, level: number): number {
  const [west, south, east, north] = box;
  const span = (from: number, to: number) => columnOf(to, level) - columnOf(from, level) + 1;
  const columns = west <= east ? span(west, east) : span(west, 180) + span(-180, east);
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
