import * as z from 'zod';

import { listParameter, numberParameter } from '../fields';
import { boxParameter } from '../geo/box';
import { latitude, longitude } from '../geo/point';
import { changeSchema, markerSchema } from '../live/change';
import { channelField, cursorField } from '../live/frames';
import { CATEGORIES } from '../requests/vocabulary';
import type { Route } from '../route';
import { mapFilterSchema } from './filter';

/** A list from the map ends after this page. To see the rest, narrow the box or the filter. */
export const LAST_MAP_PAGE = 99;

const pageQuery = z.object({
  page: numberParameter(z.int().min(0).max(LAST_MAP_PAGE)).default(0),
});

export const clusterSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.number(),
  /** Holds a live life-threatening request. */
  critical: z.boolean(),
  /** The smallest box around its members. With no width or height, they share one spot. */
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]).optional(),
});
export type Cluster = z.infer<typeof clusterSchema>;

export const getMapRoute = {
  method: 'GET',
  path: '/api/map',
  summary: 'Every match as a marker up to 500; above that, markers and clusters with true totals',
  access: 'public',
  query: mapFilterSchema.extend({
    bbox: boxParameter.optional(),
    zoom: numberParameter(z.number().min(0).max(30)).optional(),
  }),
  reply: z.object({
    cursor: z.string(),
    markers: z.array(markerSchema),
    clusters: z.array(clusterSchema),
  }),
} as const satisfies Route;

export const listMarkersRoute = {
  method: 'GET',
  path: '/api/map/list',
  summary: 'The same matches as a list: most urgent first, then newest first',
  access: 'public',
  query: mapFilterSchema.extend({ bbox: boxParameter.optional(), ...pageQuery.shape }),
  reply: z.object({ markers: z.array(markerSchema), total: z.number(), more: z.boolean() }),
} as const satisfies Route;

export const getChangesRoute = {
  method: 'GET',
  path: '/api/changes',
  summary: 'The polling twin of the socket. With no cursor it gives the present one.',
  access: 'public',
  query: z.object({
    channel: channelField,
    cursor: cursorField.optional(),
    bbox: boxParameter.optional(),
  }),
  reply: z.object({ cursor: z.string(), changes: z.array(changeSchema), more: z.boolean() }),
} as const satisfies Route;

export const listNearbyRequestsRoute = {
  method: 'GET',
  path: '/api/nearby',
  summary: 'Open requests around a point, by urgency and then distance',
  access: 'public',
  query: pageQuery.extend({
    lat: numberParameter(latitude),
    lng: numberParameter(longitude),
    radiusKm: numberParameter(z.number().positive().max(500)).default(50),
    category: listParameter(z.enum(CATEGORIES)).optional(),
  }),
  reply: z.object({
    requests: z.array(markerSchema.extend({ distanceKm: z.number() })),
    more: z.boolean(),
  }),
} as const satisfies Route;
