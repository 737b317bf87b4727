import type {
  CaseOutcome,
  PostType,
  ReportReason,
  SubjectType,
} from '@relief/domain/moderation/subject';

/** One reported subject, however many people reported it. */
export interface ReportCaseRow {
  id: string;
  subject_type: SubjectType;
  subject_id: string;
  /** The user behind the subject. */
  user_id: string;
  excerpt: string | null;
  /** Null while it waits for a decision. */
  outcome: CaseOutcome | null;
  /** When it was last opened or closed. */
  changed_at: number;
}

export interface ReportRow {
  case_id: string;
  reporter_id: string;
  reason: ReportReason;
  note: string | null;
  at: number;
}

/** The moderators' list. The post's own `hidden` column is what hides it. */
export interface HiddenPostRow {
  post_type: PostType;
  post_id: string;
  user_id: string;
  moderator_id: string;
  reason: string | null;
  at: number;
}

export interface BlockRow {
  id: string;
  blocker_id: string;
  blocked_id: string;
  at: number;
}
