import type { Generated } from 'kysely';

import type { AuditRow, FeedbackRow } from './rows/admin';
import type { AlertEndingRow, AlertFeedRow, AlertRow } from './rows/alerts';
import type { AssignmentRow } from './rows/assignments';
import type { ChangeColumns, MetaRow, TokenRow, UserRow } from './rows/core';
import type { DisasterRow } from './rows/disasters';
import type {
  FollowRow,
  ListingRow,
  NameKeyRow,
  NameSpellingRow,
  StatusLinkRow,
} from './rows/family';
import type { FollowUpRow } from './rows/follow-ups';
import type { HouseRow, StreetRow, StreetSpellingRow } from './rows/geocoding';
import type { NotificationRow } from './rows/inbox';
import type { IntakeEntryRow } from './rows/intake';
import type { BlockRow, HiddenPostRow, ReportCaseRow, ReportRow } from './rows/moderation';
import type { PlaceRow } from './rows/places';
import type {
  ClaimRow,
  ContactReadingRow,
  OperationRow,
  RequestHistoryRow,
  RequestRow,
} from './rows/requests';
import type { ResponderRow } from './rows/responders';
import type { StatusRow } from './rows/statuses';
import type { ShipmentRequestRow, ShipmentRow } from './rows/supplies';
import type { TextReceiptRow } from './rows/text-messages';
import type { MessageRow, OfferRow, ThreadMemberRow } from './rows/threads';
import type { UploadPieceRow, UploadRow } from './rows/uploads';

export interface Tables {
  migrations: { name: string };
  meta: MetaRow;
  changes: ChangeColumns & { seq: Generated<number> };
  unnumbered_changes: ChangeColumns & { id: Generated<number> };
  users: UserRow;
  tokens: TokenRow;
  disasters: DisasterRow;
  requests: RequestRow;
  request_history: RequestHistoryRow;
  claims: ClaimRow;
  operations: OperationRow;
  contact_readings: ContactReadingRow;
  statuses: StatusRow;
  responders: ResponderRow;
  places: PlaceRow;
  shipments: ShipmentRow;
  shipment_requests: ShipmentRequestRow;
  messages: MessageRow;
  thread_members: ThreadMemberRow;
  offers: OfferRow;
  assignments: AssignmentRow;
  follow_ups: FollowUpRow;
  /** Those that a coordinator found to be no duplicates. */
  kept_requests: { request_id: string };
  notifications: NotificationRow;
  alerts: AlertRow;
  alert_endings: AlertEndingRow;
  alert_feeds: AlertFeedRow;
  streets: StreetRow;
  street_spellings: StreetSpellingRow;
  houses: HouseRow;
  intake_entries: IntakeEntryRow;
  text_receipts: TextReceiptRow;
  uploads: UploadRow;
  upload_pieces: UploadPieceRow;
  report_cases: ReportCaseRow;
  reports: ReportRow;
  hidden_posts: HiddenPostRow;
  blocks: BlockRow;
  listings: ListingRow;
  name_keys: NameKeyRow;
  name_spellings: NameSpellingRow;
  status_links: StatusLinkRow;
  follows: FollowRow;
  audit_log: AuditRow;
  feedback: FeedbackRow;
}
