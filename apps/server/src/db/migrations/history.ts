import type { Migration } from '../migration';

export const indexHistory: Migration = async (db) => {
  for (const table of ['requests', 'statuses']) {
    await db.schema
      .createIndex(`${table}_by_event`)
      .on(table)
      .columns(['event_id', 'written_at', 'id'])
      .where('event_id', 'is not', null)
      .execute();
  }
};
