import type { AlertProblem } from '@relief/domain/alerts/alert';

export interface AlertRow {
  /** Made from the sender and the identifier. Each feed that carries the alert has a row. */
  id: string;
  /** Null for one from a file. */
  feed_id: string | null;
  sent_at: number;
  /** When its last part ends. */
  ends_at: number;
  /** When a part next starts or ends. */
  due_at: number | null;
  received_at: number;
  /** The message as JSON. */
  content: string;
}

/** An Update or a Cancel, sent at `sent_at`, named this alert. */
export interface AlertEndingRow {
  alert_id: string;
  /** It ends this feed's row alone. Null for one from a file, which ends every row. */
  feed_id: string | null;
  sent_at: number;
  received_at: number;
}

export interface AlertFeedRow {
  id: string;
  url: string;
  due_at: number;
  checked_at: number | null;
  entries: number;
  loaded: number;
  problem: AlertProblem | null;
  /** A JSON list of the fingerprints of the entries that are loaded. */
  seen: string;
}
