import * as z from 'zod';

export const settingsSchema = z.object({
  data: z.string().min(1).default('./data'),
  databaseUrl: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  host: z.string().min(1).default('127.0.0.1'),
  port: z.coerce.number().int().min(0).max(65_535).default(8080),
  rateLimits: z.enum(['on', 'off']).default('on'),
  logLevel: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  posthogKey: z.string().min(1).optional(),
  posthogHost: z.url().default('https://us.i.posthog.com'),
  /** Set by the `demo` command alone. */
  demo: z.boolean().default(false),
});

export type Settings = z.output<typeof settingsSchema>;
export type SettingsInput = z.input<typeof settingsSchema>;
