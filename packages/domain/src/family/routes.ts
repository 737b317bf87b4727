import * as z from 'zod';

import { personSchema } from '../accounts/user';
import { idField, idParams, textField, timestamp } from '../fields';
import { TEXT_LENGTHS } from '../limits';
import type { Route } from '../route';
import { statusSchema } from '../statuses/status';

const nameBody = z.object({
  name: textField(TEXT_LENGTHS.name).regex(/\p{L}/u, 'invalid.name'),
});

/** It follows `#` in the link and travels in bodies, so that no address, and no log, holds it. */
const linkBody = z.object({ secret: textField(100) });

/** Someone who chose to be found, with their status as the public sees it. */
export const relativeSchema = z.object({
  name: z.string(),
  status: statusSchema.nullable(),
  /** The nearest to the status's public point. */
  town: z.string().nullable(),
  mine: z.boolean(),
  /** Set while the caller follows them. */
  followId: z.string().nullable(),
});
export type Relative = z.infer<typeof relativeSchema>;

export const getSharingRoute = {
  method: 'GET',
  path: '/api/me/family',
  summary: 'How the caller can be found, and who follows them',
  access: 'signed_in',
  reply: z.object({
    listedName: z.string().nullable(),
    linkSecret: z.string().nullable(),
    followers: z.array(z.object({ id: z.string(), person: personSchema, since: timestamp })),
  }),
} as const satisfies Route;

export const listNameRoute = {
  method: 'PUT',
  path: '/api/me/family/name',
  summary: 'Opt in to being found by this name',
  access: 'signed_in',
  body: nameBody,
} as const satisfies Route;

export const unlistNameRoute = {
  method: 'DELETE',
  path: '/api/me/family/name',
  summary: 'Opt out, which ends the following of those who came by the name',
  access: 'signed_in',
} as const satisfies Route;

export const makeLinkRoute = {
  method: 'PUT',
  path: '/api/me/family/link',
  summary: "Make the link to the caller's latest status, unless there is one",
  access: 'signed_in',
  reply: z.object({ secret: z.string() }),
} as const satisfies Route;

export const revokeLinkRoute = {
  method: 'DELETE',
  path: '/api/me/family/link',
  summary: 'Revoke the link, which ends the following of those who came by it',
  access: 'signed_in',
} as const satisfies Route;

export const searchPeopleRoute = {
  method: 'POST',
  path: '/api/family/search',
  summary: 'Find those who listed this name. It takes two words of a name, or all of it.',
  access: 'signed_in',
  body: nameBody,
  reply: z.object({
    people: z.array(relativeSchema.extend({ listingId: z.string() })),
    more: z.boolean(),
  }),
} as const satisfies Route;

export const openLinkRoute = {
  method: 'POST',
  path: '/api/family/link',
  summary: 'The latest status behind a link',
  access: 'public',
  body: linkBody,
  reply: relativeSchema,
} as const satisfies Route;

export const followRoute = {
  method: 'POST',
  path: '/api/me/following',
  summary: 'Follow someone found by name or by link, to be told of each new status',
  access: 'signed_in',
  body: z.union([z.object({ listingId: idField }), linkBody]),
} as const satisfies Route;
export type WayIn = z.output<typeof followRoute.body>;

export const listFollowingRoute = {
  method: 'GET',
  path: '/api/me/following',
  summary: 'Those whom the caller follows, each with their latest status',
  access: 'signed_in',
  reply: z.object({ people: z.array(relativeSchema) }),
} as const satisfies Route;

export const unfollowRoute = {
  method: 'DELETE',
  path: '/api/me/following/:id',
  summary: 'Stop following someone',
  access: 'signed_in',
  params: idParams,
} as const satisfies Route;
