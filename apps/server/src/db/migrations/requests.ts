import { sql } from 'kysely';

import { primaryKey, required, type Migration } from '../migration';

export const createRequests: Migration = async (db) => {
  await db.schema
    .createTable('requests')
    .addColumn('id', 'text', primaryKey)
    .addColumn('reference', 'text', required)
    .addColumn('user_id', 'text', required)
    .addColumn('author_type', 'text', required)
    .addColumn('event_id', 'text')
    .addColumn('state', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('urgency', 'text', required)
    .addColumn('headcount', 'integer', required)
    .addColumn('description', 'text', required)
    .addColumn('public_lat', 'double precision', required)
    .addColumn('public_lng', 'double precision', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('address', 'text')
    .addColumn('private_details', 'text')
    .addColumn('needs', 'text', required)
    .addColumn('for_someone_else', 'integer', required)
    .addColumn('behalf_name', 'text')
    .addColumn('behalf_phone', 'text')
    .addColumn('phone_withheld', 'integer', required)
    .addColumn('responder_id', 'text')
    .addColumn('claim_id', 'text')
    .addColumn('assigned_by', 'text')
    .addColumn('claimed_at', 'bigint')
    .addColumn('closed_at', 'bigint')
    .addColumn('closed_by', 'text')
    .addColumn('cancel_reason', 'text')
    .addColumn('outcome', 'text')
    .addColumn('duplicate_of', 'text')
    .addColumn('repost_of', 'text')
    .addColumn('reposted_as', 'text')
    .addColumn('faded', 'integer', required)
    .addColumn('hidden', 'integer', required)
    .addColumn('written_at', 'bigint', required)
    .addColumn('created_at', 'bigint', required)
    .addColumn('updated_at', 'bigint', required)
    .addColumn('waiting_since', 'bigint', required)
    .addColumn('active_at', 'bigint', required)
    .addColumn('progress_at', 'bigint', required)
    .addColumn('warned', 'integer', required)
    .addColumn('due_at', 'bigint')
    .addColumn('version', 'integer', required)
    .addCheckConstraint(
      'held_by_someone',
      sql`state not in ('claimed', 'en_route') or coalesce(responder_id, assigned_by) is not null`,
    )
    .execute();
  await db.schema
    .createIndex('requests_by_reference')
    .unique()
    .on('requests')
    .columns(['reference'])
    .execute();
  await db.schema
    .createIndex('requests_by_owner')
    .on('requests')
    .columns(['user_id', 'state'])
    .execute();
  await db.schema
    .createIndex('requests_by_responder')
    .on('requests')
    .columns(['responder_id', 'state'])
    .where(sql<boolean>`responder_id is not null`)
    .execute();
  await db.schema
    .createIndex('requests_by_age')
    .on('requests')
    .columns(['state', 'updated_at', 'public_lat', 'public_lng'])
    .execute();
  await db.schema
    .createIndex('requests_by_timer')
    .on('requests')
    .columns(['due_at'])
    .where(sql<boolean>`due_at is not null`)
    .execute();

  await db.schema
    .createTable('request_history')
    .addColumn('request_id', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('action', 'text', required)
    .addColumn('from_state', 'text', required)
    .addColumn('to_state', 'text', required)
    .addColumn('actor_id', 'text')
    .addColumn('at', 'bigint', required)
    .addPrimaryKeyConstraint('request_history_key', ['request_id', 'version'])
    .execute();

  await db.schema
    .createTable('claims')
    .addColumn('id', 'text', primaryKey)
    .addColumn('responder_id', 'text', required)
    .addColumn('claimed_at', 'bigint', required)
    .addColumn('given_up_at', 'bigint')
    .execute();
  await db.schema
    .createIndex('claims_by_responder')
    .on('claims')
    .columns(['responder_id'])
    .execute();

  await db.schema
    .createTable('operations')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', required)
    .addColumn('request_id', 'text', required)
    .execute();

  await db.schema
    .createTable('contact_readings')
    .addColumn('id', 'text', primaryKey)
    .addColumn('request_id', 'text', required)
    .addColumn('reader_id', 'text', required)
    .addColumn('at', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('contact_readings_by_request')
    .on('contact_readings')
    .columns(['request_id', 'at'])
    .execute();
};
