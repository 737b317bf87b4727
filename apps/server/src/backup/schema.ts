import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';

import type { Queries } from '../db/engine';
import { applyMigrations } from '../db/migrate';
import type { Migration } from '../db/migration';
import { MIGRATIONS } from '../db/migrations/index';
import type { Tables } from '../db/tables';

/** The first is in a backup's header. The feed and any import start afresh after a restore. */
export const NOT_COPIED = new Set([
  'migrations',
  'changes',
  'unnumbered_changes',
  'uploads',
  'upload_pieces',
]);

/** The named migrations, in their proper order. `source` says whose they are, for the refusal. */
export function pickMigrations(names: string[], source: string): Record<string, Migration> {
  if (names.some((name) => !(name in MIGRATIONS))) {
    throw new Error(`${source} was written by a newer Relief Map. Upgrade to open it.`);
  }
  return Object.fromEntries(Object.entries(MIGRATIONS).filter(([name]) => names.includes(name)));
}

/** None when the database has never been used. */
export async function appliedMigrations(db: Queries): Promise<Record<string, Migration>> {
  const tables = await db.introspection.getTables();
  const rows = tables.some(({ name }) => name === 'migrations')
    ? await db.selectFrom('migrations').select('name').execute()
    : [];
  const names = rows.map(({ name }) => name);
  return pickMigrations(names, 'This database');
}

/**
 * The tables that these migrations make, in order of creation. They are tried out in memory, so a
 * new table is never forgotten and another program's table in the same database is never touched.
 */
export async function tablesOf(migrations: Record<string, Migration>): Promise<string[]> {
  const dialect = new SqliteDialect({ database: new Sqlite(':memory:') });
  const scratch = new Kysely<Tables>({ dialect });
  try {
    await applyMigrations(scratch, 'sqlite', migrations);
    const { rows } = await sql<{ name: string }>`
      select name from sqlite_master
      where type = 'table' and name not like 'sqlite_%' order by rowid
    `.execute(scratch);
    return rows.map(({ name }) => name);
  } finally {
    await scratch.destroy();
  }
}
