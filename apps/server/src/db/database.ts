import { existsSync, mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { sql } from 'kysely';

import type { Clock } from '../clock';
import type { Engine } from './engine';
import { migrate } from './migrate';
import { openPostgres } from './postgres-engine';
import { openSqlite } from './sqlite-engine';
import { runCommand, type Listeners, type Transaction } from './transaction';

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

export function sqliteFile(data: string): string {
  return join(data, 'reliefmap.sqlite');
}

/** For messages, so without the user and password of a URL. */
export function describeStorage({ data, databaseUrl }: Storage): string {
  if (!databaseUrl) return `the folder ${resolve(data)}`;
  return `the database at ${databaseUrl.replace(/^.*@|^.*?:\/\//, '').replace(/\?.*/, '')}`;
}

/** For commands that a new, empty database in a mistyped folder would only mislead. */
export function requireExisting(storage: Storage): void {
  if (storage.databaseUrl || existsSync(sqliteFile(storage.data))) return;
  throw new Error(`there is no database in ${describeStorage(storage)}`);
}

async function openEngine(
  storage: Storage,
  prepare: (engine: Engine) => Promise<unknown>,
): Promise<Engine> {
  const { data, databaseUrl } = storage;
  let engine: Engine | undefined;
  try {
    if (!databaseUrl) mkdirSync(data, { recursive: true, mode: 0o700 });
    engine = databaseUrl ? openPostgres(databaseUrl) : openSqlite(sqliteFile(data));
    await prepare(engine);
    return engine;
  } catch (cause) {
    await engine?.close();
    throw new Error(`cannot use ${describeStorage(storage)}`, { cause });
  }
}

/** Opens the database as it is, without migrating it, for as long as `work` takes. */
export async function withEngine<Result>(
  storage: Storage,
  work: (engine: Engine) => Promise<Result>,
): Promise<Result> {
  const engine = await openEngine(storage, ({ read }) => sql`select 1`.execute(read));
  try {
    return await work(engine);
  } finally {
    await engine.close();
  }
}

export async function openDatabase(
  storage: Storage,
  clock: Clock,
  listeners: Listeners,
): Promise<Database> {
  const engine = await openEngine(storage, migrate);
  return {
    kind: engine.kind,
    read: engine.read,
    close: () => engine.close(),
    write: (command) =>
      engine.transact((db) =>
        runCommand({ db, kind: engine.kind, now: clock(), listeners }, command),
      ),
  };
}
