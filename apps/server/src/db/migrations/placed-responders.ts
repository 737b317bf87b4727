import { sql } from 'kysely';

import type { Migration } from '../migration';

export const indexPlacedResponders: Migration = async (db) => {
  await db.schema
    .createIndex('placed_responders_by_age')
    .on('responders')
    .column('updated_at')
    .where(sql<boolean>`public_lat is not null`)
    .execute();
};
