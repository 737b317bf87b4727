import { primaryKey, required, type Migration } from '../migration';

export const createModeration: Migration = async (db) => {
  await db.schema
    .createTable('report_cases')
    .addColumn('id', 'text', primaryKey)
    .addColumn('subject_type', 'text', required)
    .addColumn('subject_id', 'text', required)
    .addColumn('user_id', 'text', required)
    .addColumn('excerpt', 'text')
    .addColumn('outcome', 'text')
    .addColumn('changed_at', 'bigint', required)
    .addUniqueConstraint('one_case_a_subject', ['subject_id', 'subject_type'])
    .execute();
  await db.schema.createIndex('cases_by_user').on('report_cases').column('user_id').execute();

  await db.schema
    .createTable('reports')
    .addColumn('case_id', 'text', required)
    .addColumn('reporter_id', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('note', 'text')
    .addColumn('at', 'bigint', required)
    .addPrimaryKeyConstraint('reports_key', ['case_id', 'reporter_id'])
    .execute();
  await db.schema.createIndex('reports_by_reporter').on('reports').column('reporter_id').execute();

  await db.schema
    .createTable('hidden_posts')
    .addColumn('post_type', 'text', required)
    .addColumn('post_id', 'text', required)
    .addColumn('user_id', 'text', required)
    .addColumn('moderator_id', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('at', 'bigint', required)
    .addPrimaryKeyConstraint('hidden_posts_key', ['post_id', 'post_type'])
    .execute();

  await db.schema
    .createTable('blocks')
    .addColumn('id', 'text', primaryKey)
    .addColumn('blocker_id', 'text', required)
    .addColumn('blocked_id', 'text', required)
    .addColumn('at', 'bigint', required)
    .addUniqueConstraint('one_block_a_pair', ['blocker_id', 'blocked_id'])
    .execute();
  await db.schema.createIndex('blocks_by_blocked').on('blocks').column('blocked_id').execute();
};
