import * as z from 'zod';

import { numberParameter, textField } from '../fields';
import { latitude, longitude } from '../geo/point';
import { TEXT_LENGTHS } from '../limits';
import type { Route } from '../route';

/** Finest first. Anything but `address` must be confirmed on the map before it is used. */
export const PRECISIONS = ['address', 'street', 'postcode', 'town'] as const;
export type Precision = (typeof PRECISIONS)[number];

export const geocodeMatchSchema = z.object({
  matchedAddress: z.string(),
  lat: z.number(),
  lng: z.number(),
  precision: z.enum(PRECISIONS),
});
export type GeocodeMatch = z.output<typeof geocodeMatchSchema>;

export const nearestTownSchema = z.object({
  name: z.string(),
  /** The name with its state or region, as in "Panama City, FL". */
  label: z.string(),
  distanceKm: z.number(),
});
export type NearestTown = z.output<typeof nearestTownSchema>;

/** A point in a query string: `lat,lng`. Callers round it, since it only ranks equal names. */
const nearParameter = z
  .string()
  .transform((text) => {
    const [lat, lng] = text.split(',');
    return { lat: lat ?? '', lng: lng ?? '' } as Record<'lat' | 'lng', string | number>;
  })
  .pipe(z.object({ lat: numberParameter(latitude), lng: numberParameter(longitude) }));

export const geocodeRoute = {
  method: 'GET',
  path: '/geocode',
  summary: 'Find an address, street, postcode or town; best match first',
  access: 'public',
  query: z.object({ address: textField(TEXT_LENGTHS.address, 0), near: nearParameter.optional() }),
  reply: z.array(geocodeMatchSchema),
} as const satisfies Route;

export const nearestTownRoute = {
  method: 'GET',
  path: '/geocode/nearest-town',
  summary: 'The town nearest to a point, or null when none is within about 100 km',
  access: 'public',
  query: z.object({ lat: numberParameter(latitude), lng: numberParameter(longitude) }),
  reply: z.object({ town: nearestTownSchema.nullable() }),
} as const satisfies Route;
