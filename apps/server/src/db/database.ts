import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Clock } from '../clock';
import { ChangeLog } from './change-log';
import type { Engine } from './engine';
import { migrate } from './migrate';
import { openPostgres } from './postgres-engine';
import { openSqlite } from './sqlite-engine';
import type { Listeners, Transaction } from './transaction';

export interface Database extends Omit<Engine, 'transact'> {
  /** Runs a command atomically, perhaps more than once, and resolves when it is on disk. */
  write<Result>(command: (tx: Transaction) => Promise<Result>): Promise<Result>;
}

export interface Storage {
  /** The folder of the SQLite file. */
  data: string;
  /** PostgreSQL, in place of SQLite. */
  databaseUrl?: string;
}

export function openEngine({ data, databaseUrl }: Storage): Engine {
  if (databaseUrl) return openPostgres(databaseUrl);
  mkdirSync(data, { recursive: true, mode: 0o700 });
  return openSqlite(join(data, 'reliefmap.sqlite'));
}

export async function openDatabase(
  storage: Storage,
  clock: Clock,
  listeners: Listeners,
): Promise<Database> {
  const engine = openEngine(storage);
  try {
    await migrate(engine);
  } catch (error) {
    await engine.close();
    throw error;
  }

  return {
    kind: engine.kind,
    read: engine.read,
    close: () => engine.close(),
    write: (command) =>
      engine.transact(async (db) => {
        const now = clock();
        const tx: Transaction = {
          db,
          now,
          publish: new ChangeLog(now),
          // SQLite runs one command at a time.
          lock: (query) => (engine.kind === 'postgres' ? query.forNoKeyUpdate() : query),
          async announce(name, fact) {
            for (const listener of listeners) await listener[name]?.(tx, fact);
          },
        };
        const result = await command(tx);
        await tx.publish.write(db, engine.kind);
        return result;
      }),
  };
}
