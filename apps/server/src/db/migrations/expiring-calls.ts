import { sql } from 'kysely';

import type { Migration } from '../migration';

export const indexExpiringCalls: Migration = async (db) => {
  await db.schema
    .createIndex('expiring_calls')
    .on('requests')
    .column('due_at')
    .where(
      sql<boolean>`warned = 1 and for_someone_else = 1 and author_type = 'coordinator' and hidden = 0`,
    )
    .execute();
  await db.schema
    .createIndex('coordinators')
    .on('users')
    .column('id')
    .where(sql<boolean>`user_type = 'coordinator'`)
    .execute();
};
