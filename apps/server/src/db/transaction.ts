import type { SelectQueryBuilder } from 'kysely';

import type { Announcements, Reactions } from '../reactions';
import type { ChangeLog } from './change-log';
import type { Queries } from './engine';

/** What a command works with. It must not hash, call out or use `database.read`. */
export interface Transaction {
  db: Queries;
  now: number;
  publish: ChangeLog;
  /** Makes a select hold its rows until the commit. Lock users before requests. */
  lock<Schema, Table extends keyof Schema, Row>(
    query: SelectQueryBuilder<Schema, Table, Row>,
  ): SelectQueryBuilder<Schema, Table, Row>;
  /** Lets every feature react, inside this transaction. */
  announce<Name extends keyof Announcements>(name: Name, fact: Announcements[Name]): Promise<void>;
}

/** A create's result: `created` is false for a repeat. */
export interface Created<Item> {
  record: Item;
  created: boolean;
}

export type Listeners = readonly Reactions<Transaction>[];
