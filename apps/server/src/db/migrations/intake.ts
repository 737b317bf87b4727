import { primaryKey, required, type Migration } from '../migration';

export const createIntake: Migration = async (db) => {
  await db.schema
    .createTable('intake_entries')
    .addColumn('id', 'text', primaryKey)
    .addColumn('source', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('sender', 'text', (column) => column.unique())
    .addColumn('name', 'text')
    .addColumn('phone', 'text')
    .addColumn('texts', 'text', required)
    .addColumn('address', 'text')
    .addColumn('suggestion', 'text')
    .addColumn('category', 'text', required)
    .addColumn('urgency_rank', 'integer', required)
    .addColumn('headcount', 'integer', required)
    .addColumn('written_at', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('intake_queue')
    .on('intake_entries')
    .columns(['state', 'urgency_rank desc', 'written_at', 'id'])
    .execute();
};
