import { boxAround, boxContains, boxWidth, normalizeBox, type Box } from '../geo/box';
import { distanceKm, KM_PER_DEGREE, wrapLongitude, type Point } from '../geo/point';

/** Longitudes run on past ±180, so that a shape across the date line stays in one piece. */
export type Corner = [lat: number, lng: number];

export type Shape = { box: Box } & ({ corners: Corner[] } | { center: Point; radiusKm: number });

const CIRCLE_CORNERS = 48;
const RADIANS = Math.PI / 180;

/** An edge goes the short way round, unless it spans the whole globe. */
function unwrap(points: Point[]): Corner[] {
  let turns = 0;
  return points.map(({ lat, lng }, index) => {
    const step = lng - (points[index - 1]?.lng ?? lng);
    if (Math.abs(step) > 180 && Math.abs(step) < 360) turns -= Math.sign(step);
    return [lat, lng + 360 * turns];
  });
}

/** Null for points that enclose nothing. The last one need not repeat the first. */
export function polygonOf(points: Point[]): Shape | null {
  if (new Set(points.map(({ lat, lng }) => `${lat},${lng}`)).size < 3) return null;
  const corners = unwrap(points);
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (const [lat, lng] of corners) {
    [west, east] = [Math.min(west, lng), Math.max(east, lng)];
    [south, north] = [Math.min(south, lat), Math.max(north, lat)];
  }
  return { corners, box: normalizeBox([west, south, east, north]) };
}

/** Null for a radius of zero, which marks an epicentre and holds nobody. */
export function circleOf({ lat, lng }: Point, radiusKm: number): Shape | null {
  if (!Number.isFinite(radiusKm) || radiusKm <= 0) return null;
  const center = { lat, lng: wrapLongitude(lng) };
  return { center, radiusKm, box: boxAround(center, radiusKm) };
}

/** Counts the edges that a line due east from the point crosses. */
function encloses(corners: Corner[], lat: number, lng: number): boolean {
  let inside = false;
  corners.forEach(([toLat, toLng], index) => {
    const [fromLat, fromLng] = corners.at(index - 1) ?? [toLat, toLng];
    if (fromLat > lat === toLat > lat) return;
    const crossing = fromLng + ((lat - fromLat) / (toLat - fromLat)) * (toLng - fromLng);
    if (lng < crossing) inside = !inside;
  });
  return inside;
}

export function shapeContains(shape: Shape, point: Point): boolean {
  if (!boxContains(shape.box, point)) return false;
  if ('center' in shape) return distanceKm(shape.center, point) <= shape.radiusKm;
  return [0, 360, -360].some((shift) => encloses(shape.corners, point.lat, point.lng + shift));
}

/** Whether a box lies inside an outline, judged by the corners of both. */
export function outlineCovers(outline: Point[], box: Box): boolean {
  const shape = polygonOf(outline);
  if (!shape || outline.some((corner) => boxContains(box, corner))) return false;
  const [west, south, east, north] = box;
  return [south, north].every((lat) =>
    [west, east].every((lng) => shapeContains(shape, { lat, lng })),
  );
}

export function boxesOverlap(one: Box, other: Box): boolean {
  const startsWithin = (inner: Box, outer: Box) =>
    (inner[0] - outer[0] + 360) % 360 <= boxWidth(outer);
  return (
    one[1] <= other[3] &&
    other[1] <= one[3] &&
    (startsWithin(one, other) || startsWithin(other, one))
  );
}

export function cornersOf(shape: Shape): Corner[] {
  if ('corners' in shape) return shape.corners;
  const lat = shape.center.lat * RADIANS;
  const reach = (shape.radiusKm / KM_PER_DEGREE) * RADIANS;
  return Array.from({ length: CIRCLE_CORNERS }, (_, index) => {
    const bearing = (2 * Math.PI * index) / CIRCLE_CORNERS;
    const sine =
      Math.sin(lat) * Math.cos(reach) + Math.cos(lat) * Math.sin(reach) * Math.cos(bearing);
    const eastward = Math.atan2(
      Math.sin(bearing) * Math.sin(reach) * Math.cos(lat),
      Math.cos(reach) - Math.sin(lat) * sine,
    );
    return [Math.asin(sine) / RADIANS, shape.center.lng + eastward / RADIANS];
  });
}
