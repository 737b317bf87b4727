import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { describeStorage, withEngine, type Storage } from '../db/database';
import type { Engine, Queries } from '../db/engine';
import { writeMeta } from '../db/meta';
import { applyMigrations } from '../db/migrate';
import { MIGRATIONS } from '../db/migrations/index';
import { runCommand } from '../db/transaction';
import { LISTENERS } from '../features';
import { PRUNED_THROUGH } from '../live/log-reads';
import { readEntries, readHeader, type Header, type Row } from './format';
import { isInUse } from './in-use';
import { applyLaterAccounts, readLaterAccounts } from './later-accounts';
import { appliedMigrations, NOT_COPIED, pickMigrations, tablesOf } from './schema';

/** Well below SQLite's 32,766 parameters in a statement. */
const VALUES_PER_INSERT = 5000;
const BYTES_PER_INSERT = 4 * 1024 ** 2;

type BackupSummary = Header & { rowCount: number };

/** Reads the whole file, and throws unless this version can restore it. */
export async function checkBackup(file: string): Promise<BackupSummary> {
  const header = await readHeader(file);
  if (!header) throw new Error(`${file} is not a Relief Map backup, or is damaged`);
  const tables = await tablesOf(pickMigrations(header.migrations, file));
  let rowCount = 0;
  for await (const entry of readEntries(file)) {
    if (Array.isArray(entry)) rowCount += 1;
    else if ('table' in entry && !tables.includes(entry.table)) {
      throw new Error(`${file} holds a table that is not Relief Map's`);
    }
  }
  return { ...header, rowCount };
}

async function holdsData(db: Queries, tables: string[]): Promise<boolean> {
  // A server that was only started and stopped leaves rows in `meta`.
  for (const table of tables.filter((name) => name !== 'meta' && !NOT_COPIED.has(name))) {
    const { rows } = await sql`select 1 from ${sql.id(table)} limit 1`.execute(db);
    if (rows.length > 0) return true;
  }
  return false;
}

async function insertRows(db: Queries, file: string): Promise<void> {
  let target = { table: '', columns: [] as string[] };
  let batch: Row[] = [];
  let bytes = 0;

  async function flush() {
    if (batch.length === 0) return;
    const columns = sql.join(target.columns.map((column) => sql.id(column)));
    const values = sql.join(batch.map((row) => sql`(${sql.join(row)})`));
    await sql`insert into ${sql.id(target.table)} (${columns}) values ${values}`.execute(db);
    batch = [];
    bytes = 0;
  }

  for await (const entry of readEntries(file)) {
    if (Array.isArray(entry)) {
      batch.push(entry);
      for (const value of entry) bytes += typeof value === 'number' ? 8 : (value?.length ?? 0);
      if (batch.length * entry.length > VALUES_PER_INSERT || bytes > BYTES_PER_INSERT)
        await flush();
      continue;
    }
    await flush();
    if ('table' in entry) {
      target = entry;
      // Its migration may have put rows there.
      await sql`delete from ${sql.id(entry.table)}`.execute(db);
    }
  }
}

/** PostgreSQL does not move a counter past keys that were given to it. */
async function advanceCounters(db: Queries, tables: string[]): Promise<void> {
  const { rows } = await sql<{ table_name: string; column_name: string }>`
    select table_name, column_name from information_schema.columns
    where table_schema = current_schema() and table_name = any(${tables})
      and (column_default like 'nextval%' or is_identity = 'YES')
  `.execute(db);
  for (const { table_name: table, column_name: column } of rows) {
    await sql`
      select setval(pg_get_serial_sequence(${table}, ${column}), max(${sql.id(column)}))
      from ${sql.id(table)}
    `.execute(db);
  }
}

/** Empties the database, and returns what must outlive that: null if it held no data. */
async function clear(db: Queries, kind: Engine['kind'], since: number) {
  // Upgraded first, so that it is read in one way whatever its version.
  await applyMigrations(db, kind);
  const tables = await tablesOf(MIGRATIONS);
  const later = (await holdsData(db, tables)) ? await readLaterAccounts(db, since) : null;
  for (const table of tables.reverse()) await db.schema.dropTable(table).ifExists().execute();
  return later;
}

/**
 * Replaces the database with the backup, all or nothing. An older backup is then upgraded.
 * `deletedAgain` counts accounts, and is null when there was no data to tell of later deletions.
 */
export async function restore(
  storage: Storage,
  file: string,
  { overwrite = false } = {},
): Promise<BackupSummary & { deletedAgain: number | null }> {
  const summary = await checkBackup(file);
  const migrations = pickMigrations(summary.migrations, file);
  const place = describeStorage(storage);
  if (await isInUse(storage)) throw new Error(`${place} is in use; stop every server first`);

  const deletedAgain = await withEngine(storage, (engine) =>
    engine.transact(async (db) => {
      const { kind } = engine;
      if (!overwrite && (await holdsData(db, await tablesOf(await appliedMigrations(db))))) {
        throw new Error(`${place} already holds data; add --overwrite to replace it`);
      }
      const later = await clear(db, kind, Date.parse(summary.createdAt));

      await applyMigrations(db, kind, migrations);
      await insertRows(db, file);
      if (kind === 'postgres') await advanceCounters(db, await tablesOf(migrations));
      await applyMigrations(db, kind);
      // Cursors from before the restore then get `reset`, and their holders load afresh.
      await writeMeta(db, 'epoch', randomUUID().slice(0, 8));
      await writeMeta(db, PRUNED_THROUGH, null);

      const context = { db, kind, now: Date.now(), listeners: LISTENERS };
      return later && runCommand(context, (tx) => applyLaterAccounts(tx, later));
    }),
  );
  return { ...summary, deletedAgain };
}
