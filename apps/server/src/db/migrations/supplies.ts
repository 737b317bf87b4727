import { primaryKey, required, type Migration } from '../migration';

export const createSupplies: Migration = async (db) => {
  await db.schema
    .createTable('shipments')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('public_lat', 'double precision', required)
    .addColumn('public_lng', 'double precision', required)
    .addColumn('place_id', 'text')
    .addColumn('items', 'text', required)
    .addColumn('quantity', 'integer', required)
    .addColumn('eta', 'bigint', required)
    .addColumn('state', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .execute();
  await db.schema.createIndex('shipments_by_user').on('shipments').columns(['user_id']).execute();
  await db.schema
    .createIndex('shipments_by_state')
    .on('shipments')
    .columns(['state', 'public_lat'])
    .execute();

  await db.schema
    .createTable('shipment_requests')
    .addColumn('request_id', 'text', required)
    .addColumn('shipment_id', 'text', required)
    .addPrimaryKeyConstraint('shipment_requests_key', ['request_id', 'shipment_id'])
    .execute();
  await db.schema
    .createIndex('shipment_requests_by_shipment')
    .on('shipment_requests')
    .columns(['shipment_id'])
    .execute();
};
