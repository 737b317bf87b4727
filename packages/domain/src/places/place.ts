import * as z from 'zod';

import { hasRole, type Role, type RoleHolder } from '../accounts/roles';
import { timestamp } from '../fields';

export const PLACE_KINDS = ['shelter', 'rally_point', 'distribution_point', 'store'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export const PLACE_STATES = ['open', 'full', 'closed'] as const;
export type PlaceState = (typeof PLACE_STATES)[number];

export const PLACE_KEEPERS = ['coordinator', 'aid', 'company', 'admin'] as const satisfies Role[];

/** All of a place is public. Null means that nobody has said. */
export const placeSchema = z.object({
  id: z.string(),
  kind: z.enum(PLACE_KINDS),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  address: z.string().nullable(),
  state: z.enum(PLACE_STATES),
  capacity: z.number().nullable(),
  pets: z.boolean().nullable(),
  stepFree: z.boolean().nullable(),
  needed: z.string().nullable(),
  surplus: z.string().nullable(),
  confirmedAt: timestamp,
  /** When a store was last marked supplied. */
  suppliedAt: timestamp.nullable(),
  /** Whether the caller may change it. */
  editable: z.boolean(),
});
export type Place = z.infer<typeof placeSchema>;

/**
 * A company keeps its own stores. Aid organisations share the other kinds, since whoever is on the
 * spot knows best. Coordinators and administrators keep everything.
 */
export function mayKeepPlace(user: RoleHolder | null, kind: PlaceKind, own: boolean): boolean {
  if (hasRole(user, 'coordinator', 'admin')) return true;
  return kind === 'store' ? own && hasRole(user, 'company') : hasRole(user, 'aid');
}
