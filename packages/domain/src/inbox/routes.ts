import * as z from 'zod';

import { timestamp } from '../fields';
import { pageQuery } from '../paging';
import type { Route } from '../route';

export const NOTIFICATION_KINDS = [
  'assignment_new',
  'assignment_accepted',
  'assignment_declined',
  'assignment_expired',
  'assignment_withdrawn',
  'request_claimed',
  'request_en_route',
  'request_fulfilled',
  'request_released',
  'request_cancelled',
  'request_expiring',
  'request_expired',
  'calls_expiring',
  'calls_expired',
  'request_sent_to_you',
  'request_opened_for_you',
  'request_hidden',
  'request_unhidden',
  'status_hidden',
  'status_unhidden',
  'followed_status',
  'claim_ended',
  'message',
  'offer_received',
  'offer_admitted',
  'account_approved',
  'approval_needed',
  'report_received',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** It holds no text: the reader's device words it from `kind`. */
export const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  /** The id of what it is about: the request, unless the kind says otherwise. */
  subjectId: z.string(),
  /** The request's reference, where it is about one. */
  reference: z.string().nullable(),
  read: z.boolean(),
  at: timestamp,
});
export type Notification = z.infer<typeof notificationSchema>;

export const listNotificationsRoute = {
  method: 'GET',
  path: '/api/me/notifications',
  summary: 'The inbox, newest first',
  access: 'signed_in',
  query: pageQuery,
  reply: z.object({
    notifications: z.array(notificationSchema),
    unread: z.number(),
    more: z.boolean(),
  }),
} as const satisfies Route;

export const markNotificationsReadRoute = {
  method: 'POST',
  path: '/api/me/notifications/read',
  summary: 'Mark the whole inbox as read',
  access: 'signed_in',
} as const satisfies Route;
