import { primaryKey, type Migration } from '../migration';

export const createDuplicates: Migration = async (db) => {
  await db.schema
    .createTable('kept_requests')
    .addColumn('request_id', 'text', primaryKey)
    .execute();
};
