import { primaryKey, required, type Migration } from '../migration';

export const createUploads: Migration = async (db, kind) => {
  await db.schema
    .createTable('uploads')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('size', 'integer', required)
    .addColumn('used_at', 'bigint', required)
    .addColumn('report', 'text', required)
    .addColumn('problems', 'text', required)
    .execute();
  await db.schema
    .createTable('upload_pieces')
    .addColumn('upload_id', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('bytes', kind === 'postgres' ? 'bytea' : 'blob', required)
    .addPrimaryKeyConstraint('upload_pieces_key', ['upload_id', 'position'])
    .execute();
};
