import { primaryKey, required, type Migration } from '../migration';

export const createAlerts: Migration = async (db) => {
  await db.schema
    .createTable('alerts')
    .addColumn('id', 'text', primaryKey)
    .addColumn('feed_id', 'text')
    .addColumn('sent_at', 'bigint', required)
    .addColumn('ends_at', 'bigint', required)
    .addColumn('due_at', 'bigint')
    .addColumn('received_at', 'bigint', required)
    .addColumn('content', 'text', required)
    .execute();
  await db.schema.createIndex('alerts_by_end').on('alerts').column('ends_at').execute();
  await db.schema.createIndex('alerts_by_due').on('alerts').column('due_at').execute();

  await db.schema
    .createTable('alert_endings')
    .addColumn('alert_id', 'text', required)
    .addColumn('sent_at', 'bigint', required)
    .addColumn('received_at', 'bigint', required)
    .addPrimaryKeyConstraint('alert_endings_key', ['alert_id', 'sent_at'])
    .execute();

  await db.schema
    .createTable('alert_feeds')
    .addColumn('id', 'text', primaryKey)
    .addColumn('url', 'text', (column) => column.notNull().unique())
    .addColumn('due_at', 'bigint', required)
    .addColumn('checked_at', 'bigint')
    .addColumn('entries', 'integer', required)
    .addColumn('loaded', 'integer', required)
    .addColumn('problem', 'text')
    .addColumn('seen', 'text', required)
    .execute();
};
