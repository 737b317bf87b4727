import * as z from 'zod';

import { phoneField, textField } from '../fields';
import { TEXT_LENGTHS } from '../limits';
import type { Route } from '../route';
import { nameKey } from '../text';
import { USER_TYPES } from './roles';
import { signedInSchema, userSchema } from './user';

const nameField = textField(TEXT_LENGTHS.name).refine(
  (name) => nameKey(name) !== '',
  'invalid.required',
);
const passwordField = z.string().min(1).max(TEXT_LENGTHS.password);
const newPasswordField = z.string().min(TEXT_LENGTHS.passwordMinimum).max(TEXT_LENGTHS.password);

export const signUpRoute = {
  method: 'POST',
  path: '/api/accounts',
  summary: 'Create an account. On `name_taken`, `error.values.suggestion` is a free name.',
  access: 'public',
  startsSession: true,
  body: z.object({
    name: nameField,
    password: newPasswordField,
    userType: z.enum(USER_TYPES),
    phone: phoneField,
  }),
  reply: signedInSchema,
} as const satisfies Route;

export const signInRoute = {
  method: 'POST',
  path: '/api/sessions',
  summary: 'Sign in',
  access: 'public',
  startsSession: true,
  body: z.object({ name: nameField, password: passwordField }),
  reply: signedInSchema,
} as const satisfies Route;

export const signOutRoute = {
  method: 'DELETE',
  path: '/api/sessions/current',
  summary: 'End this token',
  access: 'signed_in',
} as const satisfies Route;

export const recoverAccountRoute = {
  method: 'POST',
  path: '/api/accounts/recover',
  summary: 'Set a new password with a recovery code, which works once. Ends all other tokens.',
  access: 'public',
  startsSession: true,
  body: z.object({ name: nameField, recoveryCode: textField(100), password: newPasswordField }),
  reply: signedInSchema,
} as const satisfies Route;

export const getMeRoute = {
  method: 'GET',
  path: '/api/me',
  summary: 'The signed-in user',
  access: 'signed_in',
  reply: userSchema,
} as const satisfies Route;

export const updateProfileRoute = {
  method: 'PATCH',
  path: '/api/me',
  summary: 'Change the display name or phone, or switch between citizen and responder',
  access: 'signed_in',
  body: z.object({
    displayName: nameField.optional(),
    phone: phoneField,
    userType: z.enum(['citizen', 'responder']).optional(),
  }),
  reply: userSchema,
} as const satisfies Route;

export const changePasswordRoute = {
  method: 'PUT',
  path: '/api/me/password',
  summary: 'Change the password. Ends all other tokens, and the recovery code.',
  access: 'signed_in',
  body: z.object({ password: passwordField, newPassword: newPasswordField }),
} as const satisfies Route;

export const createRecoveryCodeRoute = {
  method: 'POST',
  path: '/api/me/recovery-code',
  summary: 'Make a recovery code, which replaces any earlier one',
  access: 'signed_in',
  body: z.object({ password: passwordField }),
  reply: z.object({ recoveryCode: z.string() }),
} as const satisfies Route;

export const deleteAccountRoute = {
  method: 'DELETE',
  path: '/api/me',
  summary: 'Delete the account and anonymise its posts',
  access: 'signed_in',
  body: z.object({ password: passwordField }),
} as const satisfies Route;

export const becomeFirstAdministratorRoute = {
  method: 'POST',
  path: '/api/setup',
  summary: 'Become the first administrator with the code of the printed link, `/setup#CODE`',
  access: 'signed_in',
  body: z.object({ code: textField(100) }),
  reply: userSchema,
} as const satisfies Route;
