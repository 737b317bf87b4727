import * as z from 'zod';

import { personSchema } from '../accounts/user';
import { timestamp } from '../fields';
import { standingSchema } from './actions';
import {
  CANCEL_REASONS,
  CATEGORIES,
  HISTORY_ACTIONS,
  isHeld,
  NEEDS,
  OUTCOMES,
  REQUEST_STATES,
  URGENCIES,
} from './vocabulary';

export const historyEntrySchema = z.object({
  action: z.enum(HISTORY_ACTIONS),
  fromState: z.enum(REQUEST_STATES).nullable(),
  toState: z.enum(REQUEST_STATES),
  /** Null for the system, as when a timer fires. */
  actor: personSchema.nullable(),
  at: timestamp,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** Present only for the owner, the active responder and coordinators. */
const privateFields = z.object({
  address: z.string().nullable(),
  privateDetails: z.string().nullable(),
  needs: z.array(z.enum(NEEDS)),
  /** The callback number is read through the contact route, which logs each reading. */
  onBehalfOf: z.object({ name: z.string() }).nullable(),
  phoneWithheld: z.boolean(),
  responderId: z.string().nullable(),
  assignedBy: z.string().nullable(),
  /** Names the current claim. Queued steps carry it, so that they never alter a later one. */
  claimId: z.string().nullable(),
});

/** A request as the caller may see it. `lat` and `lng` are exact only with the private fields. */
export const requestSchema = z.object({
  id: z.string(),
  reference: z.string(),
  state: z.enum(REQUEST_STATES),
  category: z.enum(CATEGORIES),
  urgency: z.enum(URGENCIES),
  headcount: z.number(),
  /** Empty once faded, or after its author's deletion. */
  description: z.string(),
  lat: z.number(),
  lng: z.number(),
  eventId: z.string().nullable(),
  author: personSchema,
  forSomeoneElse: z.boolean(),
  /** Who holds it, or who fulfilled it. Null too for a crew that a coordinator sent. */
  responder: personSchema.extend({ verified: z.boolean() }).nullable(),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  outcome: z.enum(OUTCOMES).nullable(),
  duplicateOf: z.string().nullable(),
  repostOf: z.string().nullable(),
  repostedAs: z.string().nullable(),
  /** Closed for seven days: the public no longer gets its name, text or fine position. */
  faded: z.boolean(),
  /** Hidden by a coordinator: only those who see the private fields can open it. */
  hidden: z.boolean(),
  writtenAt: timestamp,
  createdAt: timestamp,
  updatedAt: timestamp,
  /** When help was first asked for. A repost keeps it. */
  waitingSince: timestamp,
  /** When an open request expires unless it is renewed. */
  expiresAt: timestamp.nullable(),
  version: z.number(),
  history: z.array(historyEntrySchema),
  standing: standingSchema,
  ...privateFields.partial().shape,
});
export type HelpRequest = z.infer<typeof requestSchema>;

/** A crew that works by radio or from a printed sheet. Coordinators record its progress. */
export function isHeldByCrew({ state, responder }: HelpRequest): boolean {
  return isHeld(state) && responder === null;
}
