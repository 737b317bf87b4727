import { primaryKey, required, type Migration } from '../migration';

export const createFollowUps: Migration = async (db) => {
  await db.schema
    .createTable('follow_ups')
    .addColumn('id', 'text', primaryKey)
    .addColumn('kind', 'text', required)
    .addColumn('record_id', 'text', required)
    .addColumn('user_id', 'text', required)
    .addColumn('event_id', 'text')
    .addColumn('rank', 'integer', required)
    .addColumn('since', 'bigint', required)
    .addColumn('due_at', 'bigint', required)
    .addColumn('listed', 'integer', required)
    .addUniqueConstraint('one_follow_up_of_a_kind', ['record_id', 'kind'])
    .execute();
  await db.schema
    .createIndex('follow_ups_by_user')
    .on('follow_ups')
    .columns(['user_id', 'kind'])
    .execute();
  await db.schema
    .createIndex('follow_ups_by_timer')
    .on('follow_ups')
    .columns(['listed', 'due_at'])
    .execute();
};
