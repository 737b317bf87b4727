import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { primaryKey, required, type Migration } from '../migration';

export const createChangeLog: Migration = async (db, kind) => {
  await db.schema
    .createTable('meta')
    .addColumn('key', 'text', primaryKey)
    .addColumn('value', 'text', required)
    .execute();
  await sql`insert into meta (key, value) values ('epoch', ${randomUUID().slice(0, 8)})`.execute(
    db,
  );

  const keys = { changes: 'seq', unnumbered_changes: 'id' };
  for (const [table, key] of Object.entries(keys)) {
    await db.schema
      .createTable(table)
      .$call((builder) =>
        kind === 'sqlite'
          ? builder.addColumn(key, 'integer', (column) => column.primaryKey().autoIncrement())
          : builder.addColumn(key, 'bigserial', primaryKey),
      )
      .addColumn('channel', 'text', required)
      .addColumn('record_id', 'text', required)
      .addColumn('lat', 'double precision')
      .addColumn('lng', 'double precision')
      .addColumn('from_lat', 'double precision')
      .addColumn('from_lng', 'double precision')
      .addColumn('payload', 'text', required)
      .addColumn('at', 'bigint', required)
      .execute();
  }
};
