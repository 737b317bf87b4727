import * as z from 'zod';

import { timestamp } from '../fields';
import { USER_TYPES } from './roles';

/** An account as its holder, and administrators, see it. */
export const userSchema = z.object({
  id: z.string(),
  /** The sign-in name. Never public. */
  name: z.string(),
  displayName: z.string(),
  userType: z.enum(USER_TYPES),
  approved: z.boolean(),
  admin: z.boolean(),
  verified: z.boolean(),
  phone: z.string().nullable(),
  hasRecoveryCode: z.boolean(),
  createdAt: timestamp,
});
export type User = z.infer<typeof userSchema>;

/** Someone as the public sees them. */
export const personSchema = z.object({
  /** Empty on a faded post; "Former user" after the account's deletion. */
  displayName: z.string(),
  userType: z.enum(USER_TYPES),
  former: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
