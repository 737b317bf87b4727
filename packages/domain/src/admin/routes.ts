import * as z from 'zod';

import { userSchema } from '../accounts/user';
import { idParams, optionalTextField } from '../fields';
import { TEXT_LENGTHS } from '../limits';
import { pageQuery } from '../paging';
import type { Route } from '../route';

export const managedUserSchema = userSchema
  .omit({ phone: true })
  .extend({ suspended: z.boolean() });
export type ManagedUser = z.infer<typeof managedUserSchema>;

export const listUsersRoute = {
  method: 'GET',
  path: '/api/admin/users',
  summary: 'Accounts, newest first',
  access: ['admin'],
  query: pageQuery.extend({
    show: z.enum(['all', 'pending', 'suspended']).default('all'),
    search: optionalTextField(TEXT_LENGTHS.name),
  }),
  reply: z.object({ users: z.array(managedUserSchema), more: z.boolean() }),
} as const satisfies Route;

const SUMMARIES = {
  approve: 'Approve an account for its user type',
  revoke: 'Take an approval back: the account acts as a citizen',
  suspend: 'Sign an account out, keep it out, and reopen what it claimed or closed unconfirmed',
  reinstate: 'End a suspension',
  'grant-admin': 'Make an account an administrator',
  'revoke-admin': 'Take the administrator flag away',
};
export type UserAction = keyof typeof SUMMARIES;
export const USER_ACTIONS = Object.keys(SUMMARIES) as UserAction[];

export function userActionRoute(action: UserAction) {
  return {
    method: 'POST',
    path: `/api/admin/users/:id/${action}`,
    summary: SUMMARIES[action],
    access: ['admin'],
    params: idParams,
    body: z.object({ reason: optionalTextField(TEXT_LENGTHS.reason) }),
    reply: managedUserSchema,
  } as const satisfies Route;
}

export const resetPasswordRoute = {
  method: 'POST',
  path: '/api/admin/users/:id/reset-password',
  summary: 'End the password and all tokens, and make a recovery code to hand to the user',
  access: ['admin'],
  params: idParams,
  reply: z.object({ recoveryCode: z.string() }),
} as const satisfies Route;

export const getSetupRoute = {
  method: 'GET',
  path: '/api/admin/setup',
  summary: 'Which of the first steps on a new server are done',
  access: ['admin'],
  reply: z.object({ event: z.boolean(), addresses: z.boolean() }),
} as const satisfies Route;
