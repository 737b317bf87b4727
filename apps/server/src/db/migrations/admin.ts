import { primaryKey, required, type Migration } from '../migration';

export const createAdmin: Migration = async (db) => {
  await db.schema
    .createTable('audit_log')
    .addColumn('id', 'text', primaryKey)
    .addColumn('actor_id', 'text')
    .addColumn('action', 'text', required)
    .addColumn('subject_id', 'text')
    .addColumn('reason', 'text')
    .addColumn('at', 'bigint', required)
    .execute();
  await db.schema.createIndex('audit_log_by_time').on('audit_log').columns(['at']).execute();

  await db.schema
    .createTable('feedback')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text')
    .addColumn('kind', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('feedback_by_time').on('feedback').columns(['created_at']).execute();
};
