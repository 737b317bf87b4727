import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

import type { Engine } from './engine';

/**
 * One step of the schema, for both databases: booleans are `integer` 0 or 1, JSON is `text`, times
 * are `bigint` milliseconds and degrees are `double precision`.
 */
export type Migration = (db: Kysely<unknown>, kind: Engine['kind']) => Promise<void>;

export const required = (column: ColumnDefinitionBuilder) => column.notNull();
export const primaryKey = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull();
