import type { AuditAction } from '@relief/domain/admin/audit';
import type { FEEDBACK_KINDS } from '@relief/domain/feedback/routes';

export interface AuditRow {
  id: string;
  /** Null for a command run on the server's machine. */
  actor_id: string | null;
  action: AuditAction;
  /** The id of the user, post or event that it was done to. */
  subject_id: string | null;
  reason: string | null;
  at: number;
}

export interface FeedbackRow {
  id: string;
  user_id: string | null;
  kind: (typeof FEEDBACK_KINDS)[number];
  body: string;
  created_at: number;
}
