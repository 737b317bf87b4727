import * as z from 'zod';

import { personSchema } from '../accounts/user';
import {
  addressField,
  idField,
  idParams,
  optionalTextField,
  phoneField,
  textField,
  timeField,
  timestamp,
} from '../fields';
import { pointFields } from '../geo/point';
import { CAPS, TEXT_LENGTHS } from '../limits';
import { pageQuery } from '../paging';
import type { Route } from '../route';
import { requestSchema } from './request';
import { CANCEL_REASONS, CATEGORIES, NEEDS, OUTCOMES, URGENCIES } from './vocabulary';

/** What the form asks for, and an edit may change. */
export const requestContent = z.object({
  category: z.enum(CATEGORIES),
  urgency: z.enum(URGENCIES),
  headcount: z.int().min(1).max(CAPS.headcount),
  description: textField(TEXT_LENGTHS.description, TEXT_LENGTHS.descriptionMinimum),
  privateDetails: optionalTextField(TEXT_LENGTHS.privateDetails),
  needs: z.array(z.enum(NEEDS)).max(NEEDS.length).optional(),
  ...pointFields,
  address: addressField,
});

const onBehalfOfField = z
  .object({ name: textField(TEXT_LENGTHS.name), phone: phoneField })
  .nullish();

export const newRequestSchema = requestContent.extend({
  id: idField,
  /** Absent: the smallest active event that contains it. Null: none. */
  eventId: idField.nullish(),
  writtenAt: timeField.nullish(),
  onBehalfOf: onBehalfOfField,
  phoneWithheld: z.boolean().optional(),
});
export type NewRequest = z.output<typeof newRequestSchema>;

const stepFields = z.object({
  /** Made by the client. A step that is sent again with the same one is applied once. */
  operationId: idField.optional(),
  /** The claim that the step was made under. If that claim has ended: `claim_ended`. */
  claimId: idField.nullish(),
});
export type StepOptions = z.output<typeof stepFields>;

export const createRequestRoute = {
  method: 'POST',
  path: '/api/requests',
  summary: 'Ask for help',
  access: 'signed_in',
  body: newRequestSchema,
  reply: requestSchema,
} as const satisfies Route;

export const getRequestRoute = {
  method: 'GET',
  path: '/api/requests/:id',
  summary: 'A request, as the caller may see it',
  access: 'public',
  params: idParams,
  reply: requestSchema,
} as const satisfies Route;

export const editRequestRoute = {
  method: 'PATCH',
  path: '/api/requests/:id',
  summary: 'Edit a live request. The pin moves only when both `lat` and `lng` are given.',
  access: 'signed_in',
  params: idParams,
  body: requestContent
    .partial()
    .extend({
      operationId: idField.optional(),
      /** Corrects a request that was made for someone else. With no `phone` the number stays. */
      onBehalfOf: onBehalfOfField,
      phoneWithheld: z.boolean().optional(),
    })
    .refine(({ lat, lng }) => lat === undefined || lng !== undefined, {
      path: ['lng'],
      error: 'invalid.required',
    })
    .refine(({ lat, lng }) => lng === undefined || lat !== undefined, {
      path: ['lat'],
      error: 'invalid.required',
    }),
  reply: requestSchema,
} as const satisfies Route;
export type RequestEdit = z.output<typeof editRequestRoute.body>;

function stepRoute<Body extends z.ZodType>(step: string, summary: string, body: Body) {
  return {
    method: 'POST',
    path: `/api/requests/:id/${step}`,
    summary,
    access: 'signed_in',
    params: idParams,
    body,
    reply: requestSchema,
  } as const satisfies Route;
}

export const claimRequestRoute = stepRoute('claim', 'Claim an open request', stepFields);
export const sendCrewRoute = stepRoute('crew', 'Claim it for a crew with no account', stepFields);
export const enRouteRequestRoute = stepRoute('en-route', 'Mark it en route', stepFields);
export const fulfilRequestRoute = stepRoute('fulfil', 'Mark it fulfilled', stepFields);
export const checkInRequestRoute = stepRoute('check-in', 'Keep a claim for 6 h more', stepFields);
export const releaseRequestRoute = stepRoute('release', 'Give a claim back', stepFields);
export const confirmRequestRoute = stepRoute('confirm', 'Still needed', stepFields);

export const cancelRequestRoute = stepRoute(
  'cancel',
  'Cancel it, optionally as a duplicate of another request',
  stepFields.extend({
    reason: z.enum(CANCEL_REASONS).optional(),
    duplicateOf: idField.optional(),
  }),
);
export type Cancellation = z.output<typeof cancelRequestRoute.body>;

export const repostRequestRoute = stepRoute(
  'repost',
  'Post a closed request again, under the given id. Replies with the new request.',
  z.object({ id: idField }),
);

export const reportOutcomeRoute = stepRoute(
  'outcome',
  'Say whether help came. `not_arrived` reposts the request; see `repostedAs`.',
  z.object({ outcome: z.enum(OUTCOMES) }),
);

export const getContactRoute = {
  method: 'GET',
  path: '/api/requests/:id/contact',
  summary: 'The number to call. Each reading is logged and shown to the owner.',
  access: 'signed_in',
  params: idParams,
  reply: z.object({ phone: z.string().nullable() }),
} as const satisfies Route;

export const listContactReadingsRoute = {
  method: 'GET',
  path: '/api/requests/:id/contact/readings',
  summary: 'Who has read the phone number, newest first',
  access: 'signed_in',
  params: idParams,
  reply: z.object({ readings: z.array(z.object({ reader: personSchema, at: timestamp })) }),
} as const satisfies Route;

export const listMyRequestsRoute = {
  method: 'GET',
  path: '/api/me/requests',
  summary: "The caller's requests: live ones first, then newest first",
  access: 'signed_in',
  query: pageQuery,
  reply: z.object({ requests: z.array(requestSchema), more: z.boolean() }),
} as const satisfies Route;

export const listMyClaimsRoute = {
  method: 'GET',
  path: '/api/me/claims',
  summary: 'The requests that the caller holds now',
  access: 'signed_in',
  reply: z.object({ requests: z.array(requestSchema) }),
} as const satisfies Route;
