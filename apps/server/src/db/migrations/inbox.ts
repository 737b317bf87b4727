import { primaryKey, required, type Migration } from '../migration';

export const createInbox: Migration = async (db) => {
  await db.schema
    .createTable('notifications')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('subject_id', 'text', required)
    .addColumn('reference', 'text')
    .addColumn('read', 'integer', required)
    .addColumn('at', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('notifications_by_user')
    .on('notifications')
    .columns(['user_id', 'at'])
    .execute();
};
