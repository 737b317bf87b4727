import * as z from 'zod';

import { idField, idParams, textField, timeField } from '../fields';
import { latitude, longitude } from '../geo/point';
import { CAPS, TEXT_LENGTHS } from '../limits';
import { listNearbyRequestsRoute } from '../map/routes';
import { pageQuery } from '../paging';
import { CATEGORIES } from '../requests/vocabulary';
import type { Route } from '../route';
import { SHIPMENT_STATES, shipmentNoticeSchema, shipmentSchema, SUPPLIERS } from './shipment';

export const areaNeedSchema = z.object({
  id: z.string(),
  town: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  count: z.number(),
  headcount: z.number(),
  headcountByCategory: z.record(z.enum(CATEGORIES), z.number()),
});
export type AreaNeed = z.infer<typeof areaNeedSchema>;

export const getSupplyBoardRoute = {
  method: 'GET',
  path: '/api/supplies',
  summary: 'Open requests around a point by area, and the shipments on their way there',
  access: SUPPLIERS,
  query: listNearbyRequestsRoute.query.omit({ page: true }),
  reply: z.object({
    count: z.number(),
    headcount: z.number(),
    /** The 100 with the most requests. */
    areas: z.array(areaNeedSchema),
    /** The 200 that are due first. */
    incoming: z.array(shipmentSchema),
  }),
} as const satisfies Route;

export const logShipmentRoute = {
  method: 'POST',
  path: '/api/shipments',
  summary: "Log a shipment. It never changes a request's state.",
  access: SUPPLIERS,
  body: z.object({
    id: idField,
    destLat: latitude,
    destLng: longitude,
    placeId: idField.nullish(),
    requestIds: z.array(idField).max(CAPS.requestsPerShipment).default([]),
    items: textField(TEXT_LENGTHS.shipmentItems),
    quantity: z.int().min(1).max(1_000_000_000),
    eta: timeField,
  }),
  reply: shipmentSchema,
} as const satisfies Route;
export type NewShipment = z.output<typeof logShipmentRoute.body>;

export const updateShipmentRoute = {
  method: 'PATCH',
  path: '/api/shipments/:id',
  summary: "Move one's own planned shipment's ETA, or mark it delivered or cancelled",
  access: SUPPLIERS,
  params: idParams,
  body: z.object({ eta: timeField.optional(), state: z.enum(SHIPMENT_STATES).optional() }),
  reply: shipmentSchema,
} as const satisfies Route;
export type ShipmentUpdate = z.output<typeof updateShipmentRoute.body>;

export const listMyShipmentsRoute = {
  method: 'GET',
  path: '/api/me/shipments',
  summary: "The caller's shipments: planned ones first, then newest first",
  access: SUPPLIERS,
  query: pageQuery,
  reply: z.object({ shipments: z.array(shipmentSchema), more: z.boolean() }),
} as const satisfies Route;

export const listRequestShipmentsRoute = {
  method: 'GET',
  path: '/api/requests/:id/shipments',
  summary: 'The shipments that name a request',
  access: 'public',
  params: idParams,
  reply: z.object({ shipments: z.array(shipmentNoticeSchema) }),
} as const satisfies Route;
