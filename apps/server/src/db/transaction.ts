import type { SelectQueryBuilder } from 'kysely';

import type { Announcements, Reactions } from '../reactions';
import { ChangeLog } from './change-log';
import type { Engine, Queries } from './engine';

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

/** Runs a command, and logs its changes, in a transaction that is open already. */
export async function runCommand<Result>(
  {
    db,
    kind,
    now,
    listeners,
  }: { db: Queries; kind: Engine['kind']; now: number; listeners: Listeners },
  command: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const tx: Transaction = {
    db,
    now,
    publish: new ChangeLog(now),
    // SQLite runs one command at a time.
    lock: (query) => (kind === 'postgres' ? query.forNoKeyUpdate() : query),
    async announce(name, fact) {
      for (const listener of listeners) await listener[name]?.(tx, fact);
    },
  };
  const result = await command(tx);
  await tx.publish.write(db, kind);
  return result;
}
