import * as z from 'zod';

import { idField, idParams, numberParameter, textField, timestamp } from '../fields';
import { boxParameter } from '../geo/box';
import { latitude, longitude } from '../geo/point';
import { pageQuery } from '../paging';
import type { Route } from '../route';
import { ALERT_PROBLEMS, alertOutlineSchema, alertPartSchema, alertSchema } from './alert';

/** A BCP 47 tag. */
const language = z.string().max(64).default('en');

export const listAlertsRoute = {
  method: 'GET',
  path: '/api/alerts',
  summary: 'Official alerts in force at a point; with no point, all, also those with no shape',
  access: 'public',
  query: pageQuery
    .extend({
      lat: numberParameter(latitude).optional(),
      lng: numberParameter(longitude).optional(),
      language,
    })
    .refine(({ lat, lng }) => lng === undefined || lat !== undefined, {
      path: ['lat'],
      error: 'invalid.number',
    })
    .refine(({ lat, lng }) => lat === undefined || lng !== undefined, {
      path: ['lng'],
      error: 'invalid.number',
    }),
  reply: z.object({ alerts: z.array(alertSchema), more: z.boolean() }),
} as const satisfies Route;

export const getAlertRoute = {
  method: 'GET',
  path: '/api/alerts/:id',
  summary: 'The full text of an alert in force. Its parts can differ by area',
  access: 'public',
  params: idParams,
  query: z.object({ language }),
  reply: z.object({ parts: z.array(alertPartSchema), outlines: z.array(alertOutlineSchema) }),
} as const satisfies Route;

export const listAlertOutlinesRoute = {
  method: 'GET',
  path: '/api/alert-outlines',
  summary: 'The shapes of the alerts in force, simplified to suit the size of the box',
  access: 'public',
  query: z.object({ bbox: boxParameter }),
  reply: z.object({ outlines: z.array(alertOutlineSchema) }),
} as const satisfies Route;

export const alertFeedSchema = z.object({
  id: z.string(),
  url: z.string(),
  /** Null until it has been read once. */
  checkedAt: timestamp.nullable(),
  entries: z.number(),
  loaded: z.number(),
  /** What went wrong with the feed, or with the first entry that failed. */
  problem: z.enum(ALERT_PROBLEMS).nullable(),
});
export type AlertFeed = z.infer<typeof alertFeedSchema>;

const feedUrlField = textField(500).pipe(
  z.url({ protocol: /^https?$/, error: 'alerts.feeds.invalidUrl' }),
);

export const listAlertFeedsRoute = {
  method: 'GET',
  path: '/api/admin/alert-feeds',
  summary: 'The feeds that this server reads, each with its last result',
  access: ['admin'],
  reply: z.object({ feeds: z.array(alertFeedSchema) }),
} as const satisfies Route;

export const addAlertFeedRoute = {
  method: 'POST',
  path: '/api/admin/alert-feeds',
  summary: 'Start reading an Atom or RSS feed of CAP alerts. An address is added only once',
  access: ['admin'],
  body: z.object({ id: idField, url: feedUrlField }),
  reply: alertFeedSchema,
} as const satisfies Route;

export const removeAlertFeedRoute = {
  method: 'DELETE',
  path: '/api/admin/alert-feeds/:id',
  summary: 'Stop reading a feed, and withdraw the alerts that came from it',
  access: ['admin'],
  params: idParams,
} as const satisfies Route;
