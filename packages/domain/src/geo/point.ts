import * as z from 'zod';

export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

/** Brings a longitude from a map that was panned round the globe back within ±180. */
export function wrapLongitude(lng: number): number {
  if (lng >= -180 && lng <= 180) return lng;
  return roundTo(((((lng + 180) % 360) + 360) % 360) - 180, 9);
}

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-100_000).max(100_000).overwrite(wrapLongitude);

/** Spread into an object schema. */
export const pointFields = { lat: latitude, lng: longitude };

/** Halves go away from zero, and the result is never -0. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  // The nudge makes 1.005, which binary stores as 1.00499…, round as it is written.
  const rounded = Math.round(Math.abs(value) * scale + 1e-7) / scale;
  return value < 0 && rounded > 0 ? -rounded : rounded;
}

/** What everyone may see of a position: 0.001°, about 110 m. */
export function publicPoint({ lat, lng }: Point): Point {
  return { lat: roundTo(lat, 3), lng: roundTo(lng, 3) };
}

/** For exports, faded posts and deleted accounts: 0.01°, taken from the public point. */
export function coarsePoint(point: Point): Point {
  const { lat, lng } = publicPoint(point);
  return { lat: roundTo(lat, 2), lng: roundTo(lng, 2) };
}

/** Haversine distance. */
export function distanceKm(from: Point, to: Point): number {
  const radians = Math.PI / 180;
  const northward = Math.sin(((to.lat - from.lat) * radians) / 2);
  const eastward = Math.sin(((to.lng - from.lng) * radians) / 2);
  const narrowing = Math.cos(from.lat * radians) * Math.cos(to.lat * radians);
  const haversine = northward * northward + narrowing * eastward * eastward;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
