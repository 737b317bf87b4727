import { sql } from 'kysely';

import { primaryKey, required, type Migration } from '../migration';

export const createStatuses: Migration = async (db) => {
  await db.schema
    .createTable('statuses')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', required)
    .addColumn('author_type', 'text', required)
    .addColumn('event_id', 'text')
    .addColumn('place_id', 'text')
    .addColumn('preset', 'text', required)
    .addColumn('note', 'text')
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('public_lat', 'double precision', required)
    .addColumn('public_lng', 'double precision', required)
    .addColumn('address', 'text')
    .addColumn('written_at', 'bigint', required)
    .addColumn('created_at', 'bigint', required)
    .addColumn('replaced_at', 'bigint')
    .addColumn('faded', 'integer', required)
    .addColumn('hidden', 'integer', required)
    .addColumn('version', 'integer', required)
    .execute();
  await db.schema
    .createIndex('statuses_by_user')
    .on('statuses')
    .columns(['user_id', 'written_at'])
    .execute();
  await db.schema
    .createIndex('one_current_status')
    .unique()
    .on('statuses')
    .columns(['user_id'])
    .where(sql<boolean>`replaced_at is null`)
    .execute();
  await db.schema
    .createIndex('current_statuses_by_age')
    .on('statuses')
    .columns(['written_at', 'public_lat', 'public_lng'])
    .where(sql<boolean>`replaced_at is null`)
    .execute();
  await db.schema
    .createIndex('statuses_to_fade')
    .on('statuses')
    .columns(['replaced_at'])
    .where(sql<boolean>`replaced_at is not null and faded = 0`)
    .execute();
};
