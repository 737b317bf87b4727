import { existsSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';

import { sqliteFile, withEngine, type Storage } from '../db/database';
import { errorCodeOf } from '../db/engine';
import { APPLICATION_NAME } from '../db/postgres-engine';

function isFileInUse(file: string): boolean {
  if (!existsSync(file)) return false;
  const connection = new Sqlite(file, { timeout: 0 });
  try {
    connection.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return false;
  } catch (error) {
    return errorCodeOf(error) === 'SQLITE_BUSY';
  } finally {
    connection.close();
  }
}

/** Whether a server or another command has the database open. */
export async function isInUse(storage: Storage): Promise<boolean> {
  if (!storage.databaseUrl) return isFileInUse(sqliteFile(storage.data));
  const others = sql`
    select 1 from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME}
      and pid <> pg_backend_pid()
  `;
  return withEngine(storage, async ({ read }) => (await others.execute(read)).rows.length > 0);
}
