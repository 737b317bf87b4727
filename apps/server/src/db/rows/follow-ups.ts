import type { FollowUpKind } from '@relief/domain/follow-ups/routes';

import type { Flag } from './core';

/** A row lasts only as long as its concern, and holds no text or position. */
export interface FollowUpRow {
  id: string;
  kind: FollowUpKind;
  /** A status for the kind `distress`, and otherwise a request. */
  record_id: string;
  /** That record's author. */
  user_id: string;
  event_id: string | null;
  /** As from `urgencyRank`. */
  rank: number;
  since: number;
  /** When it joins the queue. */
  due_at: number;
  listed: Flag;
}
