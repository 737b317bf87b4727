import * as z from 'zod';

import { personSchema } from '../accounts/user';
import { idField, idParams, textField, timeField, timestamp } from '../fields';
import { TEXT_LENGTHS } from '../limits';
import type { Route } from '../route';

export const messageSchema = z.object({
  id: z.string(),
  requestId: z.string(),
  sender: personSchema,
  mine: z.boolean(),
  body: z.string(),
  writtenAt: timestamp,
  sentAt: timestamp,
});
export type Message = z.infer<typeof messageSchema>;

export const listMessagesRoute = {
  method: 'GET',
  path: '/api/requests/:id/messages',
  summary: 'The thread, oldest first, for its members',
  access: 'signed_in',
  params: idParams,
  reply: z.object({
    messages: z.array(messageSchema),
    /** Coordinators who joined and helpers who were let in. */
    joined: z.array(z.object({ person: personSchema, at: timestamp })),
  }),
} as const satisfies Route;

export const sendMessageRoute = {
  method: 'POST',
  path: '/api/requests/:id/messages',
  summary: 'Write in the thread. A coordinator joins it by doing so.',
  access: 'signed_in',
  params: idParams,
  body: z.object({
    id: idField,
    body: textField(TEXT_LENGTHS.message),
    writtenAt: timeField.nullish(),
  }),
  reply: messageSchema,
} as const satisfies Route;
export type NewMessage = z.output<typeof sendMessageRoute.body>;

export const joinThreadRoute = {
  method: 'POST',
  path: '/api/requests/:id/join',
  summary: 'Join the thread, which its members then see',
  access: ['coordinator'],
  params: idParams,
} as const satisfies Route;

export const OFFER_STATES = ['pending', 'admitted', 'blocked'] as const;
export type OfferState = (typeof OFFER_STATES)[number];

export const offerSchema = z.object({
  id: z.string(),
  requestId: z.string(),
  helper: personSchema,
  mine: z.boolean(),
  note: z.string(),
  /** A helper who was blocked sees `pending`. */
  state: z.enum(OFFER_STATES),
  createdAt: timestamp,
});
export type Offer = z.infer<typeof offerSchema>;

export const offerHelpRoute = {
  method: 'POST',
  path: '/api/requests/:id/offers',
  summary: 'Offer help with a short note, once a request',
  access: 'signed_in',
  params: idParams,
  body: z.object({ id: idField, note: textField(TEXT_LENGTHS.offerNote) }),
  reply: offerSchema,
} as const satisfies Route;

export const listOffersRoute = {
  method: 'GET',
  path: '/api/requests/:id/offers',
  summary: "All offers for the request's owner; for anyone else, their own",
  access: 'signed_in',
  params: idParams,
  reply: z.object({ offers: z.array(offerSchema) }),
} as const satisfies Route;

export const answerOfferRoute = {
  method: 'PUT',
  path: '/api/offers/:id',
  summary: 'Let a helper into the thread from now on, or block them',
  access: 'signed_in',
  params: idParams,
  body: z.object({ state: z.enum(['admitted', 'blocked']) }),
  reply: offerSchema,
} as const satisfies Route;

export const sendToResponderRoute = {
  method: 'POST',
  path: '/api/requests/:id/send',
  summary: "Put one's own open request in a responder's inbox",
  access: 'signed_in',
  params: idParams,
  body: z.object({ responderId: idField }),
} as const satisfies Route;
