import { LANGUAGES } from '@relief/domain/messages/languages';
import * as z from 'zod';

const PORT = 'must be a number from 0 to 65535';

const proxyAddress = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list addresses, ranges such as 10.0.0.0/8, or "loopback"',
);

export const settingsSchema = z.object({
  data: z.string().min(1).default('./data'),
  databaseUrl: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  host: z.string().min(1).default('127.0.0.1'),
  port: z.coerce.number(PORT).int(PORT).min(0, PORT).max(65_535, PORT).default(8080),
  publicUrl: z
    .url({ protocol: /^https?$/, error: 'must start with https:// or http://' })
    .transform((url) => new URL(url).origin)
    .optional(),
  tlsCert: z.string().optional(),
  tlsKey: z.string().optional(),
  trustProxy: z
    .string()
    .transform((list) => list.split(/ *, */))
    .pipe(z.array(proxyAddress))
    .optional(),
  rateLimits: z.enum(['on', 'off']).default('on'),
  overloadMs: z.coerce.number('must be a number of milliseconds').min(0).optional(),
  metricsToken: z
    .string()
    .regex(/^\S{16,}$/, 'must be 16 characters or more, with no spaces')
    .optional(),
  webFolder: z.string().optional(),
  logLevel: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  posthogKey: z.string().min(1).optional(),
  posthogHost: z.url().default('https://us.i.posthog.com'),
  twilioAuthToken: z.string().min(1).optional(),
  smsGatewayKey: z.string().min(1).optional(),
  smsGatewaySendUrl: z
    .url({ protocol: /^https?$/, error: 'must start with https:// or http://' })
    .optional(),
  smsGatewayLogin: z
    .string()
    .regex(/^[^:]+:.+$/, 'must be USER:PASSWORD')
    .optional(),
  smsLanguage: z.enum(LANGUAGES.map(({ code }) => code)).default('en'),
  /** Set by the `demo` command alone. */
  demo: z.boolean().default(false),
});

export type Settings = z.output<typeof settingsSchema>;
export type SettingsInput = z.input<typeof settingsSchema>;
