import * as z from 'zod';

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
