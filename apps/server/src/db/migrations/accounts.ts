import { sql } from 'kysely';

import { primaryKey, required, type Migration } from '../migration';

export const createAccounts: Migration = async (db) => {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('name_key', 'text')
    .addColumn('display_name', 'text', required)
    .addColumn('user_type', 'text', required)
    .addColumn('approved', 'integer', required)
    .addColumn('admin', 'integer', required)
    .addColumn('verified', 'integer', required)
    .addColumn('suspended', 'integer', required)
    .addColumn('deleted', 'integer', required)
    .addColumn('phone', 'text')
    .addColumn('password_hash', 'text', required)
    .addColumn('recovery_hash', 'text')
    .addColumn('created_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('users_by_name').unique().on('users').columns(['name_key']).execute();
  await db.schema.createIndex('users_by_age').on('users').columns(['created_at']).execute();
  await db.schema
    .createIndex('users_pending')
    .on('users')
    .columns(['created_at'])
    .where(sql<boolean>`approved = 0`)
    .execute();
  await db.schema
    .createIndex('administrators')
    .on('users')
    .columns(['id'])
    .where(sql<boolean>`admin = 1`)
    .execute();

  await db.schema
    .createTable('tokens')
    .addColumn('hash', 'text', primaryKey)
    .addColumn('user_id', 'text', required)
    .addColumn('last_used_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('tokens_by_user').on('tokens').columns(['user_id']).execute();
  await db.schema.createIndex('tokens_by_use').on('tokens').columns(['last_used_at']).execute();
};
