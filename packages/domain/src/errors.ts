import * as z from 'zod';

/** Every error code with its HTTP status. The text of a code is the message `error.<code>`. */
export const ERROR_STATUS = {
  invalid: 400,
  file_empty: 400,
  file_encoding: 400,
  file_not_a_workbook: 400,
  file_unclosed_quote: 400,
  file_too_wide: 400,
  tiles_unreadable: 400,
  tiles_old_schema: 400,
  tiles_not_protomaps: 400,
  column_missing: 400,
  column_unknown: 400,
  option_unknown: 400,
  unauthorized: 401,
  wrong_credentials: 401,
  forbidden: 403,
  pending_approval: 403,
  suspended: 403,
  wrong_password: 403,
  link_used: 403,
  form_expired: 403,
  bad_signature: 403,
  wrong_recovery_code: 403,
  not_found: 404,
  upload_gone: 404,
  name_taken: 409,
  id_taken: 409,
  reset: 409,
  already_claimed: 409,
  own_request: 409,
  wrong_state: 409,
  claim_ended: 409,
  too_many_open_requests: 409,
  too_many_claims: 409,
  claiming_too_fast: 409,
  too_many_releases: 409,
  assignment_pending: 409,
  assignment_ended: 409,
  responder_unavailable: 409,
  responder_too_far: 409,
  type_not_switchable: 409,
  has_active_claims: 409,
  last_administrator: 409,
  already_handled: 409,
  unread_text: 409,
  too_many_uploads: 409,
  too_many_feeds: 409,
  about_yourself: 409,
  too_many_reports: 409,
  report_reviewed: 409,
  coordinator_block: 409,
  blocked_by_you: 409,
  too_many_followed: 409,
  too_many_followers: 409,
  view_too_large: 409,
  too_large: 413,
  file_too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

interface RefusalDetails {
  /** The input that caused it, as a dotted path. */
  field?: string;
  /** Values for the placeholders of the message. */
  values?: Record<string, string | number>;
  retryAfterSeconds?: number;
}

/** An expected "no". The HTTP layer turns it into an error reply in the caller's language. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: RefusalDetails = {},
  ) {
    super(code);
  }
}

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
    values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReply>;
