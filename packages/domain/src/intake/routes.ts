import * as z from 'zod';

import { idParams, timestamp } from '../fields';
import { geocodeMatchSchema } from '../geocoding/routes';
import { TEXT_LENGTHS } from '../limits';
import { pageQuery } from '../paging';
import { requestSchema } from '../requests/request';
import { requestContent } from '../requests/routes';
import { CATEGORIES, URGENCIES } from '../requests/vocabulary';
import type { Route } from '../route';

export const INTAKE_SOURCES = ['call_log', 'text_message'] as const;
export type IntakeSource = (typeof INTAKE_SOURCES)[number];

/** Someone who asked for help from a place that is not known yet. All of it is private. */
export const intakeEntrySchema = z.object({
  id: z.string(),
  source: z.enum(INTAKE_SOURCES),
  /** What someone who texted was told. Their request will carry it. */
  reference: z.string().nullable(),
  /** A live request with the same number to call back. */
  liveRequest: z.object({ id: z.string(), reference: z.string() }).optional(),
  name: z.string().nullable(),
  phone: z.string().nullable(),
  /** Oldest first. */
  texts: z.array(z.object({ body: z.string(), at: timestamp })),
  /** What they gave as their address. */
  address: z.string().nullable(),
  /** The geocoder's best guess, for a coordinator to confirm. */
  suggestion: geocodeMatchSchema.nullable(),
  category: z.enum(CATEGORIES),
  urgency: z.enum(URGENCIES),
  headcount: z.number(),
  writtenAt: timestamp,
});
export type IntakeEntry = z.output<typeof intakeEntrySchema>;

/** As much of what they said as fits in a request's private details. */
export function detailsFrom({ texts }: IntakeEntry): string {
  const said = Array.from(texts.map(({ body }) => body).join('\n'));
  return said.slice(0, TEXT_LENGTHS.privateDetails).join('').trim();
}

/** The public description is generated, so that nothing a caller said becomes public. */
export const placementSchema = requestContent.omit({ description: true });

const readingSchema = z.object({
  /** How many of its texts the caller has seen. If a later one would be erased: `unread_text`. */
  textsSeen: z.int().min(0).optional(),
});
export type Placement = z.output<typeof placementSchema> & z.output<typeof readingSchema>;

export const listIntakeRoute = {
  method: 'GET',
  path: '/api/intake',
  summary: 'The "needs a location" queue: most urgent first, then longest waiting',
  access: ['coordinator'],
  query: pageQuery,
  reply: z.object({ entries: z.array(intakeEntrySchema), total: z.number(), more: z.boolean() }),
} as const satisfies Route;

export const placeIntakeRoute = {
  method: 'POST',
  path: '/api/intake/:id/place',
  summary: "Turn an entry into a request on that person's behalf, with the entry's id",
  access: ['coordinator'],
  params: idParams,
  body: placementSchema.extend(readingSchema.shape),
  reply: requestSchema,
} as const satisfies Route;

export const dismissIntakeRoute = {
  method: 'POST',
  path: '/api/intake/:id/dismiss',
  summary: 'Take an entry off the queue and erase what it holds',
  access: ['coordinator'],
  params: idParams,
  body: readingSchema,
} as const satisfies Route;
