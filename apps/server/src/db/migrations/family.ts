import { primaryKey, required, type Migration } from '../migration';

export const createFamily: Migration = async (db) => {
  await db.schema
    .createTable('listings')
    .addColumn('user_id', 'text', primaryKey)
    .addColumn('id', 'text', (column) => required(column).unique())
    .addColumn('name', 'text', required)
    .execute();
  await db.schema
    .createTable('name_keys')
    .addColumn('key', 'text', required)
    .addColumn('user_id', 'text', required)
    .addPrimaryKeyConstraint('name_keys_key', ['key', 'user_id'])
    .execute();
  await db.schema
    .createTable('name_spellings')
    .addColumn('spelling', 'text', required)
    .addColumn('word', 'text', required)
    .addColumn('uses', 'integer', required)
    .addPrimaryKeyConstraint('name_spellings_key', ['spelling', 'word'])
    .execute();

  await db.schema
    .createTable('status_links')
    .addColumn('user_id', 'text', primaryKey)
    .addColumn('secret', 'text', (column) => required(column).unique())
    .execute();

  await db.schema
    .createTable('follows')
    .addColumn('id', 'text', primaryKey)
    .addColumn('follower_id', 'text', required)
    .addColumn('user_id', 'text', required)
    .addColumn('via', 'text', required)
    .addColumn('at', 'bigint', required)
    .addUniqueConstraint('one_follow_a_pair', ['user_id', 'follower_id'])
    .execute();
  await db.schema.createIndex('follows_by_follower').on('follows').column('follower_id').execute();
};
