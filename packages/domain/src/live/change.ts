import * as z from 'zod';

import { USER_TYPES } from '../accounts/roles';
import { timestamp } from '../fields';
import { CATEGORIES, URGENCIES } from '../requests/vocabulary';

export const MARKER_TYPES = ['request', 'status', 'responder', 'place'] as const;
export type MarkerType = (typeof MARKER_TYPES)[number];

/** The state that takes a marker off the map. */
export const REMOVED = 'removed';

/** What the map knows of a record: public fields at the public point, and never a post's text. */
export const markerSchema = z.object({
  type: z.enum(MARKER_TYPES),
  id: z.string(),
  /** A request's state, a status's preset, a responder's status, a place's state, or `removed`. */
  state: z.string(),
  lat: z.number(),
  lng: z.number(),
  userType: z.enum(USER_TYPES),
  /** When it last changed; for a status, when it was written. The age filter reads this. */
  at: timestamp,
  /** Rises with each change to this record. */
  version: z.number(),
  eventId: z.string().nullable().optional(),
  category: z.enum(CATEGORIES).optional(),
  urgency: z.enum(URGENCIES).optional(),
  headcount: z.number().optional(),
  /** When a request was first asked for, where that differs from `at`. */
  since: timestamp.optional(),
  /** A place's kind and name. */
  kind: z.string().optional(),
  name: z.string().optional(),
});
export type Marker = z.infer<typeof markerSchema>;

/** Says that a record which is not on the map has changed. The reader fetches it. */
export const signalSchema = z.object({
  type: z.enum([
    'message',
    'member',
    'offer',
    'reading',
    'assignment',
    'notification',
    'account',
    'intake',
    'follow_up',
    'duplicate',
    'shipment',
    'alert',
    'report',
    'follow',
  ]),
  id: z.string(),
  /** An assignment's or offer's state, or a notification's kind. */
  state: z.string(),
  requestId: z.string().optional(),
  at: timestamp,
  version: z.number(),
});
export type Signal = z.infer<typeof signalSchema>;

export const changeSchema = z.discriminatedUnion('type', [markerSchema, signalSchema]);
export type Change = z.infer<typeof changeSchema>;

export function isMarker(change: Change): change is Marker {
  return 'lat' in change;
}
