import { primaryKey, required, type Migration } from '../migration';

export const createTextMessages: Migration = async (db) => {
  await db.schema
    .createTable('text_receipts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('reference', 'text')
    .addColumn('position', 'integer', required)
    .execute();
  await db.schema.alterTable('intake_entries').addColumn('reference', 'text').execute();
  await db.schema
    .createIndex('intake_by_reference')
    .unique()
    .on('intake_entries')
    .column('reference')
    .execute();
  await db.schema
    .createIndex('requests_by_callback')
    .on('requests')
    .column('behalf_phone')
    .where('behalf_phone', 'is not', null)
    .execute();
};
