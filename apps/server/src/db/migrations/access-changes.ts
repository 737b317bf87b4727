import type { Migration } from '../migration';

export const dateAccessChanges: Migration = async (db) => {
  await db.schema.alterTable('users').addColumn('access_changed_at', 'bigint').execute();
};
