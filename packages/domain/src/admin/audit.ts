import * as z from 'zod';

import { timestamp } from '../fields';
import { pageQuery } from '../paging';
import type { Route } from '../route';

export const AUDIT_ACTIONS = [
  'approved',
  'revoked',
  'suspended',
  'reinstated',
  'admin_granted',
  'admin_revoked',
  'password_reset',
  'verified',
  'unverified',
  'feedback_read',
  'settings_changed',
  'alert_feed_added',
  'alert_feed_removed',
  'event_created',
  'event_closed',
  'post_hidden',
  'post_unhidden',
  'report_dismissed',
  'follow_up_cleared',
  'request_opened_for',
  'intake_dismissed',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export const listAuditRoute = {
  method: 'GET',
  path: '/api/admin/audit',
  summary: 'What administrators and coordinators did with their powers, newest first',
  access: ['admin'],
  query: pageQuery,
  reply: z.object({
    entries: z.array(
      z.object({
        id: z.string(),
        action: z.enum(AUDIT_ACTIONS),
        /** Null for a command on the server's machine; empty for a deleted account. */
        actorName: z.string().nullable(),
        /** A user's or an event's name, or a request's reference; empty for a deleted account. */
        subjectName: z.string().nullable(),
        reason: z.string().nullable(),
        at: timestamp,
      }),
    ),
    more: z.boolean(),
  }),
} as const satisfies Route;
