import { primaryKey, required, type Migration } from '../migration';

export const createDisasters: Migration = async (db) => {
  await db.schema
    .createTable('disasters')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('west', 'double precision', required)
    .addColumn('south', 'double precision', required)
    .addColumn('east', 'double precision', required)
    .addColumn('north', 'double precision', required)
    .addColumn('created_by', 'text', required)
    .addColumn('started_at', 'bigint', required)
    .addColumn('ended_at', 'bigint')
    .execute();
};
