import { PAGE_SIZE } from '@relief/domain/paging';
import type { SelectQueryBuilder, Simplify } from 'kysely';

/** One page of an ordered query, and whether another follows. */
export async function readPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  page: number,
): Promise<{ rows: Simplify<Row>[]; more: boolean }> {
  const rows = await query
    .limit(PAGE_SIZE + 1)
    .offset(page * PAGE_SIZE)
    .execute();
  return { rows: rows.slice(0, PAGE_SIZE), more: rows.length > PAGE_SIZE };
}
