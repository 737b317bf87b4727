import { primaryKey, required, type Migration } from '../migration';

export const createResponders: Migration = async (db) => {
  await db.schema
    .createTable('responders')
    .addColumn('user_id', 'text', primaryKey)
    .addColumn('status', 'text', required)
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('public_lat', 'double precision')
    .addColumn('public_lng', 'double precision')
    .addColumn('equipment', 'text', required)
    .addColumn('seats', 'integer', required)
    .addColumn('updated_at', 'bigint', required)
    .addColumn('version', 'integer', required)
    .execute();
  await db.schema
    .createIndex('responders_by_age')
    .on('responders')
    .columns(['updated_at'])
    .execute();
};
