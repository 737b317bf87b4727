import * as z from 'zod';

import { phoneField } from '../fields';
import type { Route } from '../route';

export const configSchema = z.object({
  /** True on a throw-away server with made-up data. */
  demo: z.boolean(),
  /** The local emergency number, once an administrator has set it. */
  emergencyNumber: z.string().nullable(),
  posthog: z.object({ key: z.string(), host: z.string() }).nullable(),
});
export type Config = z.infer<typeof configSchema>;

export const getConfigRoute = {
  method: 'GET',
  path: '/api/config',
  summary: 'What the app needs to know of this server',
  access: 'public',
  reply: configSchema,
} as const satisfies Route;

export const setEmergencyNumberRoute = {
  method: 'PUT',
  path: '/api/admin/emergency-number',
  summary: 'Set the number that the emergency notice names, or clear it',
  access: ['admin'],
  body: z.object({ emergencyNumber: phoneField }),
} as const satisfies Route;
