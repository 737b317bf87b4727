import type { Kysely } from 'kysely';

import type { Tables } from './tables';

export type Queries = Kysely<Tables>;

/** What SQLite and PostgreSQL each provide. Everything above this is written once. */
export interface Engine {
  kind: 'sqlite' | 'postgres';
  /** Sees committed data only. */
  read: Queries;
  /** Runs `work` atomically, perhaps more than once, and resolves when it is on disk. */
  transact<Result>(work: (db: Queries) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export function errorCodeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

const OUTAGE_CODES =
  /^(SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY)|08|53|57P|58|25006|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)/;

/** `pg` reports a lost or starved connection with a message and no code. */
const OUTAGE_MESSAGES = /Connection terminated|not queryable|timeout exceeded when trying/;

/** Whether the storage is full, busy or away, so that the same call may work later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return OUTAGE_CODES.test(errorCodeOf(error)) || OUTAGE_MESSAGES.test(error.message);
}
