import { primaryKey, required, type Migration } from '../migration';

export const createThreads: Migration = async (db) => {
  await db.schema
    .createTable('messages')
    .addColumn('id', 'text', primaryKey)
    .addColumn('request_id', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('sender_id', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('written_at', 'bigint', required)
    .addColumn('sent_at', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('messages_by_request')
    .unique()
    .on('messages')
    .columns(['request_id', 'position'])
    .execute();
  await db.schema.createIndex('messages_by_sender').on('messages').columns(['sender_id']).execute();

  await db.schema
    .createTable('thread_members')
    .addColumn('request_id', 'text', required)
    .addColumn('user_id', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('after_position', 'integer', required)
    .addColumn('joined_at', 'bigint', required)
    .addPrimaryKeyConstraint('thread_members_key', ['request_id', 'user_id'])
    .execute();

  await db.schema
    .createTable('offers')
    .addColumn('id', 'text', primaryKey)
    .addColumn('request_id', 'text', required)
    .addColumn('helper_id', 'text', required)
    .addColumn('note', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('one_offer_a_helper')
    .unique()
    .on('offers')
    .columns(['request_id', 'helper_id'])
    .execute();
  await db.schema.createIndex('offers_by_helper').on('offers').columns(['helper_id']).execute();
};
