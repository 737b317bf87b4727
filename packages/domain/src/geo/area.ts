import { roundTo, type Point } from './point';

/** An area is a cell of this many degrees. */
export const AREA_DEGREES = 0.05;

const THOUSANDTHS_PER_AREA = AREA_DEGREES * 1000;

/** Counts in whole thousandths, so that a point on an edge always falls on the same side. */
function cellOf(degrees: number): number {
  return Math.floor(Math.round(degrees * 1000) / THOUSANDTHS_PER_AREA);
}

/** The id of the area that holds a public point, as `row:column`. */
export function areaOf({ lat, lng }: Point): string {
  return `${cellOf(lat)}:${cellOf(lng)}`;
}

export function areaCenter(areaId: string): Point {
  const [row = 0, column = 0] = areaId.split(':').map(Number);
  return {
    lat: roundTo((row + 0.5) * AREA_DEGREES, 3),
    lng: roundTo((column + 0.5) * AREA_DEGREES, 3),
  };
}
