import * as z from 'zod';

import { timestamp } from '../fields';
import { PERIODS } from '../limits';

export const RESPONDER_STATUSES = ['available', 'en_route', 'busy', 'offline'] as const;
export type ResponderStatus = (typeof RESPONDER_STATUSES)[number];

export const EQUIPMENT = ['boat', 'truck', 'medical_training'] as const;
export type Equipment = (typeof EQUIPMENT)[number];

/** The point is exact for the responder and for coordinators, and null until first on duty. */
export const responderSchema = z.object({
  /** The user's id. */
  id: z.string(),
  displayName: z.string(),
  verified: z.boolean(),
  status: z.enum(RESPONDER_STATUSES),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  equipment: z.array(z.enum(EQUIPMENT)),
  seats: z.number(),
  updatedAt: timestamp,
});
export type Responder = z.infer<typeof responderSchema>;

export function isStale(updatedAt: number, now: number): boolean {
  return now - updatedAt >= PERIODS.responderStale;
}
