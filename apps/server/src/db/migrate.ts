import { sql, type Kysely } from 'kysely';

import type { Engine, Queries } from './engine';
import { primaryKey, type Migration } from './migration';
import { MIGRATIONS } from './migrations/index';

/** Any number will do, if every server uses the same. */
const MIGRATION_LOCK = 7_311_001;

/** Inside a transaction, applies those of `migrations` that are missing. */
export async function applyMigrations(
  db: Queries,
  kind: Engine['kind'],
  migrations: Record<string, Migration> = MIGRATIONS,
): Promise<void> {
  if (kind === 'postgres') await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db);
  await db.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', primaryKey)
    .execute();

  const rows = await db.selectFrom('migrations').select('name').execute();
  const applied = new Set(rows.map(({ name }) => name));
  if (rows.some(({ name }) => !(name in migrations))) {
    throw new Error('This database was written by a newer Relief Map. Upgrade to open it.');
  }
  for (const [name, migration] of Object.entries(migrations)) {
    if (applied.has(name)) continue;
    await migration(db as unknown as Kysely<unknown>, kind);
    await db.insertInto('migrations').values({ name }).execute();
  }
}

/** Applies what is missing, all or nothing. Servers that start together take turns. */
export function migrate(engine: Engine, migrations?: Record<string, Migration>): Promise<void> {
  return engine.transact((db) => applyMigrations(db, engine.kind, migrations));
}
