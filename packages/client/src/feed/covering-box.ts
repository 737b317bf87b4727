import type { Box } from '@relief/domain/geo/box';

/** A box that holds them all. Undefined stands for everywhere. */
export function coveringBox(boxes: (Box | undefined)[]): Box | undefined {
  if (boxes.length === 1) return boxes[0];
  if (!boxes.every((box) => box !== undefined)) return undefined;
  const south = Math.min(...boxes.map((box) => box[1]));
  const north = Math.max(...boxes.map((box) => box[3]));
  if (boxes.some(([west, , east]) => west > east)) return [-180, south, 180, north];
  const west = Math.min(...boxes.map((box) => box[0]));
  const east = Math.max(...boxes.map((box) => box[2]));
  return [west, south, east, north];
}
