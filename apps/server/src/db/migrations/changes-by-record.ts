import { sql } from 'kysely';

import type { Migration } from '../migration';

export const indexChangesByRecord: Migration = async (db, kind) => {
  // Ids are random, so by id alone each change would dirty a page of its own, which SQLite's one
  // writer must sync. Within a stretch of 256 changes they share a few.
  const key = kind === 'sqlite' ? sql`seq / 256, record_id` : sql`record_id`;
  await sql`create index changes_by_record on changes (${key})`.execute(db);
};
