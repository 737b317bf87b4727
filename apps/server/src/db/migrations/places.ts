import { primaryKey, required, type Migration } from '../migration';

export const createPlaces: Migration = async (db) => {
  await db.schema
    .createTable('places')
    .addColumn('id', 'text', primaryKey)
    .addColumn('kind', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('address', 'text')
    .addColumn('state', 'text', required)
    .addColumn('capacity', 'integer')
    .addColumn('pets', 'integer')
    .addColumn('step_free', 'integer')
    .addColumn('needed', 'text')
    .addColumn('surplus', 'text')
    .addColumn('created_by', 'text')
    .addColumn('author_type', 'text', required)
    .addColumn('confirmed_at', 'bigint', required)
    .addColumn('supplied_at', 'bigint')
    .addColumn('removed', 'integer', required)
    .addColumn('version', 'integer', required)
    .execute();
  await db.schema.createIndex('places_by_position').on('places').columns(['lat', 'lng']).execute();
  await db.schema.createIndex('places_by_creator').on('places').columns(['created_by']).execute();
  await db.schema.createIndex('places_by_age').on('places').columns(['confirmed_at']).execute();
};
