import * as z from 'zod';

import { timestamp } from '../fields';
import { HOUR, MINUTE, SECOND } from '../limits';

/** The gravest first. */
export const SEVERITIES = ['extreme', 'severe', 'moderate', 'minor', 'unknown'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const ALERT_LIMITS = {
  /** Of one file, feed or linked alert. */
  bytes: 5 * 1024 ** 2,
  nesting: 32,
  /** CAP leaves it to the reader how long an alert with no `expires` lasts. */
  defaultLife: 24 * HOUR,
  feeds: 20,
  entriesPerFeed: 1000,
  redirects: 5,
  fetchDeadline: 15 * SECOND,
  /** Shorter than the interval, so that a feed is never read by two servers at once. */
  pollDeadline: 90 * SECOND,
  pollInterval: 2 * MINUTE,
} as const;

/** Why a file or a feed could not be read. The text of each is `alerts.problem.<name>`. */
export const ALERT_PROBLEMS = [
  'not_xml',
  'entities',
  'too_large',
  'not_cap',
  'incomplete',
  'not_a_feed',
  'unreachable',
  'timed_out',
  'refused',
  'not_public',
] as const;
export type AlertProblem = (typeof ALERT_PROBLEMS)[number];

/** Enough for a banner or a row of a list. */
export const alertSchema = z.object({
  id: z.string(),
  /** The issuer's own. */
  identifier: z.string(),
  issuer: z.string(),
  /** Of the issuer's words, which is not always the one asked for. */
  language: z.string(),
  event: z.string(),
  headline: z.string(),
  severity: z.enum(SEVERITIES),
  /** It says that a danger has passed. */
  allClear: z.boolean(),
  area: z.string(),
  hasShape: z.boolean(),
  sent: timestamp,
  onset: timestamp.nullable(),
  expires: timestamp.nullable(),
  /** When it stops being shown, also if the issuer gave no end. */
  endsAt: timestamp,
});
export type Alert = z.infer<typeof alertSchema>;

export const alertPartSchema = alertSchema.extend({
  description: z.string(),
  instruction: z.string(),
  web: z.string().nullable(),
});
export type AlertPart = z.infer<typeof alertPartSchema>;

/** A shape, simplified for drawing. */
export const alertOutlineSchema = z.object({
  severity: z.enum(SEVERITIES),
  endsAt: timestamp,
  /** `[lat, lng]`. Longitudes pass ±180 where the shape crosses the date line. */
  corners: z.array(z.tuple([z.number(), z.number()])),
});
export type AlertOutline = z.infer<typeof alertOutlineSchema>;

export function gravestFirst(one: { severity: Severity }, other: { severity: Severity }): number {
  return SEVERITIES.indexOf(one.severity) - SEVERITIES.indexOf(other.severity);
}
