import { sql } from 'kysely';

import type { Migration } from '../migration';

export const indexForPruning: Migration = async (db) => {
  await db.schema.alterTable('operations').addColumn('at', 'bigint').execute();
  await sql`
    update operations set at = (select updated_at from requests where requests.id = request_id)
  `.execute(db);
  await db.schema.createIndex('operations_by_age').on('operations').column('at').execute();
  await db.schema.createIndex('claims_by_age').on('claims').column('claimed_at').execute();
  await db.schema.createIndex('notifications_by_age').on('notifications').column('at').execute();
};
