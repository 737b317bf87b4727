import * as z from 'zod';

import { idField, numberParameter, phoneField } from '../fields';
import { latitude, longitude } from '../geo/point';
import { CAPS } from '../limits';
import { pageQuery } from '../paging';
import { requestSchema } from '../requests/request';
import { CATEGORIES } from '../requests/vocabulary';
import type { Route } from '../route';

const similarReply = z.object({ requests: z.array(requestSchema).max(CAPS.similarRequests) });

export const nearbySimilarRoute = {
  method: 'GET',
  path: '/api/duplicates/nearby',
  summary: 'Live requests of one category close to a public point, nearest first',
  access: 'public',
  query: z.object({
    category: z.enum(CATEGORIES),
    lat: numberParameter(latitude),
    lng: numberParameter(longitude),
  }),
  reply: similarReply,
} as const satisfies Route;

export const sameCallbackRoute = {
  method: 'POST',
  path: '/api/duplicates/callback',
  summary: 'Live requests with this callback number. A POST, so that the number is in no URL.',
  access: ['coordinator'],
  body: z.object({ phone: phoneField }),
  reply: similarReply,
} as const satisfies Route;

const pairSchema = z.object({
  /** The one to keep: claimed before open, then the more urgent, then the older. */
  survivor: requestSchema,
  duplicate: requestSchema,
  reason: z.enum(['same_callback', 'same_place']),
});
export type DuplicatePair = z.infer<typeof pairSchema>;

export const listDuplicatesRoute = {
  method: 'GET',
  path: '/api/duplicates',
  summary: 'Pairs of live requests that are likely one. Merge by cancelling with `duplicateOf`.',
  access: ['coordinator'],
  query: pageQuery.extend({ eventId: idField.optional() }),
  reply: z.object({ pairs: z.array(pairSchema), total: z.number(), more: z.boolean() }),
} as const satisfies Route;

export const keepBothRoute = {
  method: 'POST',
  path: '/api/duplicates/dismiss',
  summary: 'Say that two requests are not duplicates, which takes the pair off the queue',
  access: ['coordinator'],
  body: z.object({ requestIds: z.tuple([idField, idField]) }),
} as const satisfies Route;
