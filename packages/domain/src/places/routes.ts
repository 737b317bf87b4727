import * as z from 'zod';

import {
  addressField,
  idField,
  idParams,
  listParameter,
  numberParameter,
  optionalTextField,
  textField,
} from '../fields';
import { boxParameter } from '../geo/box';
import { latitude, longitude, pointFields } from '../geo/point';
import { TEXT_LENGTHS } from '../limits';
import { pageQuery } from '../paging';
import type { Route } from '../route';
import { PLACE_KEEPERS, PLACE_KINDS, PLACE_STATES, placeSchema } from './place';

export const placeContent = z.object({
  kind: z.enum(PLACE_KINDS),
  name: textField(TEXT_LENGTHS.placeName),
  ...pointFields,
  address: addressField,
  state: z.enum(PLACE_STATES).optional(),
  capacity: z.int().min(0).max(1_000_000).nullish(),
  pets: z.boolean().nullish(),
  stepFree: z.boolean().nullish(),
  needed: optionalTextField(TEXT_LENGTHS.placeSupplies),
  surplus: optionalTextField(TEXT_LENGTHS.placeSupplies),
});
export type PlaceContent = z.output<typeof placeContent>;
export type NewPlace = PlaceContent & { id: string };

export const listPlacesRoute = {
  method: 'GET',
  path: '/api/places',
  summary: 'Places by name, up to 1,000 a page',
  access: 'public',
  query: pageQuery.extend({
    bbox: boxParameter.optional(),
    kind: listParameter(z.enum(PLACE_KINDS)).optional(),
    /** Only those that the caller added. */
    mine: z.stringbool().optional(),
  }),
  reply: z.object({ places: z.array(placeSchema), more: z.boolean() }),
} as const satisfies Route;

export const getPlaceRoute = {
  method: 'GET',
  path: '/api/places/:id',
  summary: 'A place',
  access: 'public',
  params: idParams,
  reply: placeSchema,
} as const satisfies Route;

export const createPlaceRoute = {
  method: 'POST',
  path: '/api/places',
  summary: 'Add a place',
  access: PLACE_KEEPERS,
  body: placeContent.extend({ id: idField }),
  reply: placeSchema,
} as const satisfies Route;

export const editPlaceRoute = {
  method: 'PATCH',
  path: '/api/places/:id',
  summary: 'Change a place, which also confirms it. An empty body only confirms.',
  access: PLACE_KEEPERS,
  params: idParams,
  body: placeContent.partial(),
  reply: placeSchema,
} as const satisfies Route;

export const markPlaceSuppliedRoute = {
  method: 'POST',
  path: '/api/places/:id/supplied',
  summary: 'Mark a place as supplied now',
  access: PLACE_KEEPERS,
  params: idParams,
  reply: placeSchema,
} as const satisfies Route;

export const removePlaceRoute = {
  method: 'DELETE',
  path: '/api/places/:id',
  summary: 'Take a place off the map',
  access: PLACE_KEEPERS,
  params: idParams,
} as const satisfies Route;

export const listNearestPlacesRoute = {
  method: 'GET',
  path: '/api/places/nearest',
  summary: 'The 100 places nearest to a point, within about 300 km',
  access: 'public',
  query: z.object({ lat: numberParameter(latitude), lng: numberParameter(longitude) }),
  reply: z.object({ places: z.array(placeSchema) }),
} as const satisfies Route;
