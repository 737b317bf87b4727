import { sql } from 'kysely';

import { primaryKey, required, type Migration } from '../migration';

export const createAssignments: Migration = async (db) => {
  await db.schema
    .createTable('assignments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('request_id', 'text', required)
    .addColumn('responder_id', 'text', required)
    .addColumn('coordinator_id', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .addColumn('updated_at', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('assignments_by_request')
    .on('assignments')
    .columns(['request_id', 'created_at'])
    .execute();
  await db.schema
    .createIndex('one_pending_assignment')
    .unique()
    .on('assignments')
    .columns(['request_id'])
    .where(sql<boolean>`state = 'pending'`)
    .execute();
  await db.schema
    .createIndex('assignments_by_state')
    .on('assignments')
    .columns(['state', 'responder_id'])
    .execute();
};
