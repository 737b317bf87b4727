import * as z from 'zod';

import { personSchema } from '../accounts/user';
import { idParams, optionalTextField, textField, timestamp } from '../fields';
import { TEXT_LENGTHS } from '../limits';
import { pageQuery } from '../paging';
import type { Route } from '../route';
import { CASE_OUTCOMES, MODERATORS, postSchema, REPORT_REASONS, subjectSchema } from './subject';

export const getSubjectRoute = {
  method: 'GET',
  path: '/api/reports/subject',
  summary: 'Who is behind something that the caller can see, and whether they are blocked',
  access: 'signed_in',
  query: subjectSchema,
  reply: z.object({ person: personSchema, mayBlock: z.boolean(), blockId: z.string().nullable() }),
} as const satisfies Route;

export const reportRoute = {
  method: 'POST',
  path: '/api/reports',
  summary: "Report a post or a user. A second report replaces the caller's first.",
  access: 'signed_in',
  body: subjectSchema.extend({
    reason: z.enum(REPORT_REASONS),
    note: optionalTextField(TEXT_LENGTHS.reason),
  }),
} as const satisfies Route;
export type NewReport = z.output<typeof reportRoute.body>;

/** All the reports of one subject. */
export const reportCaseSchema = z.object({
  id: z.string(),
  subject: subjectSchema,
  person: personSchema,
  /** Its text when it was reported, so that an edit cannot take it back. */
  excerpt: z.string().nullable(),
  hidden: z.boolean(),
  suspended: z.boolean(),
  outcome: z.enum(CASE_OUTCOMES).nullable(),
  count: z.number(),
  latest: z.array(
    z.object({
      reporter: personSchema,
      reason: z.enum(REPORT_REASONS),
      note: z.string().nullable(),
      at: timestamp,
    }),
  ),
});
export type ReportCase = z.infer<typeof reportCaseSchema>;

export const listReportsRoute = {
  method: 'GET',
  path: '/api/reports',
  summary: 'Reports by subject: open ones oldest first, closed ones newest first',
  access: MODERATORS,
  query: pageQuery.extend({ show: z.enum(['open', 'closed']).default('open') }),
  reply: z.object({ cases: z.array(reportCaseSchema), more: z.boolean() }),
} as const satisfies Route;

/** Every decision is logged with its reason. */
export const decisionSchema = z.object({ reason: textField(TEXT_LENGTHS.reason) });

export const dismissReportRoute = {
  method: 'POST',
  path: '/api/reports/:id/dismiss',
  summary: 'Close the reports of a subject with no action',
  access: MODERATORS,
  params: idParams,
  body: decisionSchema,
} as const satisfies Route;

export const suspendReportedRoute = {
  method: 'POST',
  path: '/api/reports/:id/suspend',
  summary: 'Suspend the account that was reported',
  access: ['admin'],
  params: idParams,
  body: decisionSchema,
} as const satisfies Route;

export const setHiddenRoute = {
  method: 'POST',
  path: '/api/hidden-posts',
  summary: 'Hide a request or a status from the public, or show it again',
  access: MODERATORS,
  body: z.object({ ...postSchema.shape, ...decisionSchema.shape, hidden: z.boolean() }),
} as const satisfies Route;
export type Hiding = z.output<typeof setHiddenRoute.body>;

export const listHiddenPostsRoute = {
  method: 'GET',
  path: '/api/hidden-posts',
  summary: 'Hidden posts, the latest hidden first',
  access: MODERATORS,
  query: pageQuery,
  reply: z.object({
    posts: z.array(
      z.object({
        post: postSchema,
        person: personSchema,
        excerpt: z.string().nullable(),
        reason: z.string().nullable(),
        at: timestamp,
      }),
    ),
    more: z.boolean(),
  }),
} as const satisfies Route;

export const blockRoute = {
  method: 'POST',
  path: '/api/me/blocks',
  summary: 'Block the user behind a post, offer, message, responder or follower',
  access: 'signed_in',
  body: subjectSchema,
} as const satisfies Route;

export const listBlocksRoute = {
  method: 'GET',
  path: '/api/me/blocks',
  summary: 'Those whom the caller has blocked, the latest first',
  access: 'signed_in',
  query: pageQuery,
  reply: z.object({
    blocks: z.array(z.object({ id: z.string(), person: personSchema, at: timestamp })),
    more: z.boolean(),
  }),
} as const satisfies Route;

export const unblockRoute = {
  method: 'DELETE',
  path: '/api/me/blocks/:id',
  summary: 'Undo a block. What it ended stays ended.',
  access: 'signed_in',
  params: idParams,
} as const satisfies Route;
