import type { OfferState } from '@relief/domain/threads/routes';

export interface MessageRow {
  id: string;
  request_id: string;
  /** Its place in the thread, from 1. */
  position: number;
  sender_id: string;
  body: string;
  written_at: number;
  sent_at: number;
}

/** Members beside the owner and the active responder. */
export interface ThreadMemberRow {
  request_id: string;
  user_id: string;
  role: 'coordinator' | 'helper';
  /** They read the messages after this position. */
  after_position: number;
  joined_at: number;
}

export interface OfferRow {
  id: string;
  request_id: string;
  helper_id: string;
  note: string;
  state: OfferState;
  created_at: number;
}
