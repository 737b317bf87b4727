import * as z from 'zod';

import { idField, idParams, timestamp } from '../fields';
import { pageQuery } from '../paging';
import { requestSchema } from '../requests/request';
import { requestContent } from '../requests/routes';
import type { Route } from '../route';
import { statusSchema } from '../statuses/status';

export const FOLLOW_UP_KINDS = [
  /** A life-threatening claim with no progress for 30 minutes. */
  'stalled',
  /** The owner said that help did not arrive. The entry is about the repost. */
  'not_arrived',
  /** An Injured or Need evacuation status whose author has no live request. */
  'distress',
  /** An urgent request that expired. */
  'expired',
  /** An urgent request that an unverified or since deleted responder closed, with no word from its owner. */
  'unconfirmed',
] as const;
export type FollowUpKind = (typeof FOLLOW_UP_KINDS)[number];

/** It holds a status when it is of the kind `distress`, and otherwise a request. */
const followUpSchema = z.object({
  id: z.string(),
  kind: z.enum(FOLLOW_UP_KINDS),
  since: timestamp,
  request: requestSchema.optional(),
  status: statusSchema.optional(),
});
export type FollowUp = z.infer<typeof followUpSchema>;

export const listFollowUpsRoute = {
  method: 'GET',
  path: '/api/follow-ups',
  summary: 'People who may be in danger unseen: most urgent first, then longest waiting',
  access: ['coordinator'],
  query: pageQuery.extend({
    eventId: idField.optional(),
    /** Leaves the entries about one request or status. */
    about: idField.optional(),
  }),
  reply: z.object({
    entries: z.array(followUpSchema),
    total: z.number(),
    more: z.boolean(),
    /** Calls that any coordinator took, in any event, and that expire within a day. */
    expiringCalls: z.number(),
  }),
} as const satisfies Route;

export const confirmCallsRoute = {
  method: 'POST',
  path: '/api/expiring-calls/confirm',
  summary: 'Still needed, for every call that a coordinator took and that expires within a day',
  access: ['coordinator'],
  reply: z.object({ confirmed: z.number() }),
} as const satisfies Route;

export const clearFollowUpRoute = {
  method: 'POST',
  path: '/api/follow-ups/:id/clear',
  summary: 'Take an entry off the queue. A claim that stays stalled returns after 30 minutes.',
  access: ['coordinator'],
  params: idParams,
} as const satisfies Route;

export const repostFollowUpRoute = {
  method: 'POST',
  path: '/api/follow-ups/:id/repost',
  summary: 'Post an expired or unconfirmed request again for its owner, under the given id',
  access: ['coordinator'],
  params: idParams,
  body: z.object({ id: idField }),
  reply: requestSchema,
} as const satisfies Route;

export const requestFromStatusRoute = {
  method: 'POST',
  path: '/api/follow-ups/:id/request',
  summary: "Open a request for the author of a distress status, at that status's position",
  access: ['coordinator'],
  params: idParams,
  body: requestContent
    .pick({ category: true, urgency: true, headcount: true, description: true })
    .extend({ id: idField }),
  reply: requestSchema,
} as const satisfies Route;
export type RequestFromStatus = z.output<typeof requestFromStatusRoute.body>;
