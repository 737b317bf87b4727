import { sql } from 'kysely';

import { required, type Migration } from '../migration';

/** Each feed gets alerts and endings of its own. SQLite cannot change a key, so both are copied. */
export const separateAlertSources: Migration = async (db) => {
  await db.schema
    .createTable('sourced_alerts')
    .addColumn('id', 'text', required)
    .addColumn('feed_id', 'text')
    .addColumn('sent_at', 'bigint', required)
    .addColumn('ends_at', 'bigint', required)
    .addColumn('due_at', 'bigint')
    .addColumn('received_at', 'bigint', required)
    .addColumn('content', 'text', required)
    .execute();
  await db.schema
    .createTable('sourced_alert_endings')
    .addColumn('alert_id', 'text', required)
    .addColumn('sent_at', 'bigint', required)
    .addColumn('received_at', 'bigint', required)
    .addColumn('feed_id', 'text')
    .execute();
  await sql`insert into sourced_alerts select * from alerts`.execute(db);
  await sql`insert into sourced_alert_endings select *, null from alert_endings`.execute(db);
  for (const table of ['alerts', 'alert_endings']) {
    await db.schema.dropTable(table).execute();
    await db.schema.alterTable(`sourced_${table}`).renameTo(table).execute();
  }

  await db.schema
    .createIndex('alerts_by_source')
    .unique()
    .on('alerts')
    .expression(sql`id, coalesce(feed_id, '')`)
    .execute();
  await db.schema
    .createIndex('alert_endings_by_source')
    .unique()
    .on('alert_endings')
    .expression(sql`alert_id, sent_at, coalesce(feed_id, '')`)
    .execute();
  await db.schema.createIndex('alerts_by_end').on('alerts').column('ends_at').execute();
  await db.schema.createIndex('alerts_by_due').on('alerts').column('due_at').execute();
};
