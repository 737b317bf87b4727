import { primaryKey, required, type Migration } from '../migration';

export const createAddresses: Migration = async (db) => {
  await db.schema
    .createTable('streets')
    .addColumn('id', 'bigint', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('town', 'text', required)
    .addColumn('region', 'text', required)
    .addColumn('postcode', 'text', required)
    .addColumn('core', 'text', required)
    .addColumn('town_key', 'text', required)
    .addColumn('postcode_key', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .execute();
  const indexes = {
    streets_by_name: ['core', 'lat'],
    streets_by_town: ['town_key', 'core'],
    streets_by_postcode: ['postcode_key', 'core'],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await db.schema.createIndex(name).on('streets').columns(columns).execute();
  }
  await db.schema
    .createTable('street_spellings')
    .addColumn('spelling', 'text', required)
    .addColumn('core', 'text', required)
    .addPrimaryKeyConstraint('street_spellings_key', ['spelling', 'core'])
    .execute();
  await db.schema
    .createTable('houses')
    .addColumn('street_id', 'bigint', required)
    .addColumn('number', 'integer', required)
    .addColumn('label', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addPrimaryKeyConstraint('houses_key', ['street_id', 'number', 'label'])
    .execute();
};
