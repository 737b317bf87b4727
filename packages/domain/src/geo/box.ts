import * as z from 'zod';

import { KM_PER_DEGREE, latitude, longitude, wrapLongitude, type Point } from './point';

/** West greater than east crosses the date line. */
export type Box = [west: number, south: number, east: number, north: number];

export const WORLD: Box = [-180, -90, 180, 90];

/** Wraps both longitudes; a box that goes all the way round covers every longitude. */
export function normalizeBox([west, south, east, north]: Box): Box {
  if (east - west >= 360) return [-180, south, 180, north];
  return [wrapLongitude(west), south, wrapLongitude(east), north];
}

const unwrappedLongitude = z.number().refine((lng) => longitude.safeParse(lng).success);

export const boxSchema = z
  .tuple([unwrappedLongitude, latitude, unwrappedLongitude, latitude])
  .refine(([, south, , north]) => south <= north, 'invalid.box')
  .overwrite(normalizeBox);

/** A box in a query string: `west,south,east,north`. */
export const boxParameter = z
  .string()
  .transform((text) => text.split(',').map((part) => (part.trim() ? Number(part) : Number.NaN)))
  .pipe(z.array(z.number('invalid.box')).length(4, 'invalid.box'))
  .transform((numbers) => numbers as Box)
  .pipe(boxSchema);

export function boxContains(box: Box, { lat, lng }: Point): boolean {
  // By index: this runs for every point near a view, and destructuring an array is slow.
  if (lat < box[1] || lat > box[3]) return false;
  return box[0] <= box[2] ? lng >= box[0] && lng <= box[2] : lng >= box[0] || lng <= box[2];
}

export function boxWidth([west, , east]: Box): number {
  return west <= east ? east - west : east - west + 360;
}

export function boxCenter(box: Box): Point {
  return { lat: (box[1] + box[3]) / 2, lng: wrapLongitude(box[0] + boxWidth(box) / 2) };
}

/** Proportional to the surface covered; good for comparing boxes. */
export function boxArea(box: Box): number {
  const radians = Math.PI / 180;
  return boxWidth(box) * (Math.sin(box[3] * radians) - Math.sin(box[1] * radians));
}

/** A box that holds the whole circle. */
export function boxAround({ lat, lng }: Point, radiusKm: number): Box {
  const height = radiusKm / KM_PER_DEGREE;
  const south = Math.max(-90, lat - height);
  const north = Math.min(90, lat + height);
  const width = height / Math.cos((Math.max(-south, north) * Math.PI) / 180);
  return normalizeBox([lng - Math.min(width, 180), south, lng + Math.min(width, 180), north]);
}

/** The narrowest box that holds the points, across the date line if that is shorter. */
export function boxOfPoints(points: readonly Point[]): Box {
  const lngs = points.map(({ lng }) => lng).sort((first, second) => first - second);
  const lats = points.map(({ lat }) => lat).sort((first, second) => first - second);
  let west = lngs[0] ?? -180;
  let east = lngs.at(-1) ?? 180;
  let widestGap = 360 - (east - west);
  lngs.forEach((lng, index) => {
    const previous = lngs[index - 1] ?? lng;
    if (lng - previous > widestGap) [widestGap, west, east] = [lng - previous, lng, previous];
  });
  return [west, lats[0] ?? -90, east, lats.at(-1) ?? 90];
}

export function boxCorners([west, south, east, north]: Box): [southWest: Point, northEast: Point] {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}
