import type { UserType } from '@relief/domain/accounts/roles';
import type {
  CancelReason,
  Category,
  HistoryAction,
  Outcome,
  RequestState,
  Urgency,
} from '@relief/domain/requests/vocabulary';

import type { Flag } from './core';

export interface RequestRow {
  id: string;
  reference: string;
  user_id: string;
  /** The type that the author acted as when posting. */
  author_type: UserType;
  event_id: string | null;
  state: RequestState;
  category: Category;
  urgency: Urgency;
  headcount: number;
  /** Empty only after its author's deletion. */
  description: string;
  public_lat: number;
  public_lng: number;

  lat: number;
  lng: number;
  address: string | null;
  private_details: string | null;
  /** A JSON array. */
  needs: string;
  for_someone_else: Flag;
  behalf_name: string | null;
  behalf_phone: string | null;
  phone_withheld: Flag;

  /** Set while claimed or en route, and kept once fulfilled. */
  responder_id: string | null;
  claim_id: string | null;
  assigned_by: string | null;
  /** When the claim was made. */
  claimed_at: number | null;

  closed_at: number | null;
  closed_by: string | null;
  cancel_reason: CancelReason | null;
  outcome: Outcome | null;
  duplicate_of: string | null;
  repost_of: string | null;
  reposted_as: string | null;
  faded: Flag;
  hidden: Flag;

  written_at: number;
  created_at: number;
  updated_at: number;
  waiting_since: number;
  active_at: number;
  progress_at: number;
  warned: Flag;
  /** When its next timer fires. Null once faded, so this index holds no old history. */
  due_at: number | null;
  version: number;
}

/** Every step after the creation, which the request's own row records. */
export interface RequestHistoryRow {
  request_id: string;
  /** The version of the request that the step made. */
  version: number;
  action: HistoryAction;
  from_state: RequestState;
  to_state: RequestState;
  actor_id: string | null;
  at: number;
}

/** Claims that responders made by themselves, which the caps count. */
export interface ClaimRow {
  id: string;
  responder_id: string;
  claimed_at: number;
  given_up_at: number | null;
}

/** Steps that were applied, by the id that the client gave them. */
export interface OperationRow {
  id: string;
  user_id: string;
  request_id: string;
  at: number;
}

export interface ContactReadingRow {
  id: string;
  request_id: string;
  reader_id: string;
  at: number;
}
