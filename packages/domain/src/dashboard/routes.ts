import * as z from 'zod';

import { ASSIGNMENT_STATES } from '../assignments/routes';
import { idField, listParameter, textField } from '../fields';
import { CAPS, TEXT_LENGTHS } from '../limits';
import { markerSchema } from '../live/change';
import { pageQuery } from '../paging';
import { requestSchema } from '../requests/request';
import { CATEGORIES, LIVE_STATES, REQUEST_STATES, URGENCIES } from '../requests/vocabulary';
import { EQUIPMENT, responderSchema } from '../responders/responder';
import type { Route } from '../route';

const areaSchema = z.object({
  /** As from `areaOf`. */
  id: z.string(),
  town: z.string().nullable(),
  count: z.number(),
  headcount: z.number(),
  lifeThreatening: z.number(),
});
export type AreaCount = z.infer<typeof areaSchema>;

export const dashboardCountsRoute = {
  method: 'GET',
  path: '/api/dashboard',
  summary: 'Counts by state, and of open requests by category, urgency and area',
  access: ['coordinator'],
  query: z.object({ eventId: idField.optional() }),
  reply: z.object({
    /** Closed states count the last 24 h. */
    byState: z.record(z.enum(REQUEST_STATES), z.number()),
    byCategory: z.record(z.enum(CATEGORIES), z.number()),
    byUrgency: z.record(z.enum(URGENCIES), z.number()),
    /** The fullest areas, fullest first. */
    byArea: z.array(areaSchema),
    respondersAvailable: z.number(),
  }),
} as const satisfies Route;
export type DashboardCounts = z.infer<typeof dashboardCountsRoute.reply>;

const queueEntrySchema = z.object({
  marker: markerSchema,
  reference: z.string(),
  town: z.string().nullable(),
  /** The state of its latest assignment. */
  assignment: z.enum(ASSIGNMENT_STATES).nullable(),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export const queueRoute = {
  method: 'GET',
  path: '/api/dashboard/queue',
  summary: 'Live requests: most urgent first, then longest waiting',
  access: ['coordinator'],
  query: pageQuery.extend({
    eventId: idField.optional(),
    /** Words of the text, a name or the address. A whole reference finds even a closed request. */
    search: textField(TEXT_LENGTHS.search, 0).optional(),
    /** Open ones unless given; every live state for a search. */
    state: listParameter(z.enum(LIVE_STATES)).optional(),
    category: listParameter(z.enum(CATEGORIES)).optional(),
    urgency: listParameter(z.enum(URGENCIES)).optional(),
    area: listParameter(z.string().regex(/^-?\d{1,4}:-?\d{1,4}$/)).optional(),
  }),
  reply: z.object({ entries: z.array(queueEntrySchema), total: z.number(), more: z.boolean() }),
} as const satisfies Route;
export type QueueQuery = z.output<typeof queueRoute.query>;

const requestIds = z.array(idField).min(1).max(CAPS.requestsAtOnce);

const candidateSchema = z.object({
  responder: responderSchema,
  /** To the farthest of the requests. */
  distanceKm: z.number(),
  /** Claims held, and assignments not yet answered. */
  load: z.number(),
  /** What the requests call for and this responder has not listed. */
  lacks: z.array(z.enum([...EQUIPMENT, 'seats'])),
  stale: z.boolean(),
  /** Declined one of these requests, or let its assignment lapse. */
  passed: z.boolean(),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const listCandidatesRoute = {
  method: 'GET',
  path: '/api/dashboard/responders',
  summary: 'Available responders within 50 km of every given request, best suited first',
  access: ['coordinator'],
  query: z.object({ requests: listParameter(idField).pipe(requestIds) }),
  reply: z.object({ candidates: z.array(candidateSchema) }),
} as const satisfies Route;

export const assignSeveralRoute = {
  method: 'POST',
  path: '/api/dashboard/assignments',
  summary: 'Offer several requests to one responder. One that is refused does not stop the others.',
  access: ['coordinator'],
  body: z.object({
    responderId: idField,
    assignments: z
      .array(z.object({ id: idField, requestId: idField }))
      .min(1)
      .max(CAPS.requestsAtOnce),
  }),
  reply: z.object({
    refused: z.array(z.object({ requestId: z.string(), code: z.string(), message: z.string() })),
  }),
} as const satisfies Route;

const sheetLineSchema = z.object({ request: requestSchema, phone: z.string().nullable() });
export type SheetLine = z.infer<typeof sheetLineSchema>;

export const dispatchSheetRoute = {
  method: 'POST',
  path: '/api/dashboard/sheet',
  summary: 'What a dispatch sheet holds. Each callback number in it is logged as read.',
  access: ['coordinator'],
  body: z.object({ requestIds }),
  reply: z.object({ lines: z.array(sheetLineSchema) }),
} as const satisfies Route;
