import * as z from 'zod';

import { idParams, numberParameter, timestamp } from '../fields';
import { DAY } from '../limits';
import { CATEGORIES } from '../requests/vocabulary';
import type { Route } from '../route';

/** An instant, or a date in UTC plus `dateOffset` milliseconds. Blank means no bound. */
function boundParameter(dateOffset: number) {
  return z
    .string()
    // An offset's "+" arrives as a space unless it was escaped.
    .overwrite((text) => text.trim().replace(/ (?=\d\d:\d\d$)/, '+'))
    .pipe(
      z.union(
        [
          z.literal('').transform(() => undefined),
          z.iso.date().transform((date) => Date.parse(date) + dateOffset),
          z.iso.datetime({ offset: true }).transform((time) => Date.parse(time)),
        ],
        'invalid.time',
      ),
    )
    .optional();
}

/** By when a post was written. Both ends count, and a date as `to` means all of that day. */
const periodQuery = z
  .object({ from: boundParameter(0), to: boundParameter(DAY - 1) })
  .refine(({ from = -Infinity, to = Infinity }) => from <= to, {
    path: ['to'],
    error: 'history.endsBeforeStart',
  });
export type Period = z.output<typeof periodQuery>;

export const EXPORT_RECORDS = ['requests', 'statuses'] as const;
export type ExportRecords = (typeof EXPORT_RECORDS)[number];

export const exportDisasterRoute = {
  method: 'GET',
  path: '/api/events/:id/export.csv',
  summary: "An event's requests or statuses as anonymised CSV",
  access: ['researcher'],
  params: idParams,
  query: periodQuery.safeExtend({ records: z.enum(EXPORT_RECORDS).default('requests') }),
} as const satisfies Route;

/** The upper ends of the time-to-fulfil bands, in hours. One more band holds the rest. */
export const FULFIL_BAND_HOURS = [1, 3, 6, 12, 24, 72] as const;

export const historySummarySchema = z.object({
  /** The numbers of rows that the two exports hold. */
  requests: z.number(),
  statuses: z.number(),
  people: z.number(),
  fulfilled: z.number(),
  medianMinutesToFulfil: z.number().nullable(),
  byCategory: z.record(z.enum(CATEGORIES), z.number()),
  byFulfilBand: z.array(z.number()),
  timeline: z.object({
    stepHours: z.number(),
    steps: z.array(z.object({ start: timestamp, count: z.number() })),
  }),
});
export type HistorySummary = z.infer<typeof historySummarySchema>;

export const getHistorySummaryRoute = {
  method: 'GET',
  path: '/api/events/:id/summary',
  summary: "Counts over an event's anonymised records",
  access: ['researcher'],
  params: idParams,
  query: periodQuery.safeExtend({
    /** Minutes east of UTC, so that the timeline's days begin at local midnight. */
    utcOffset: numberParameter(z.int().min(-1440).max(1440)).default(0),
  }),
  reply: historySummarySchema,
} as const satisfies Route;
