import * as z from 'zod';

import { idField } from '../fields';

/** Coordinators and administrators review reports and hide posts. */
export const MODERATORS = ['coordinator', 'admin'] as const;

export const POST_TYPES = ['request', 'status'] as const;
export type PostType = (typeof POST_TYPES)[number];

export const SUBJECT_TYPES = [...POST_TYPES, 'offer', 'message', 'responder', 'follower'] as const;
export type SubjectType = (typeof SUBJECT_TYPES)[number];

/** Authors' ids are not public, so a user is reported or blocked through something of theirs. */
export const subjectSchema = z.object({ type: z.enum(SUBJECT_TYPES), id: idField });
export type Subject = z.infer<typeof subjectSchema>;

export const postSchema = subjectSchema.extend({ type: z.enum(POST_TYPES) });
export type Post = z.infer<typeof postSchema>;

export function isPost(subject: Subject): subject is Post {
  return subject.type === 'request' || subject.type === 'status';
}

export const REPORT_REASONS = ['false', 'scam', 'harassment', 'private', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const CASE_OUTCOMES = ['dismissed', 'hidden', 'suspended'] as const;
export type CaseOutcome = (typeof CASE_OUTCOMES)[number];
