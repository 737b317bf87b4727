import { PAGE_SIZE } from '@relief/domain/paging';
import type { SelectQueryBuilder, Simplify } from 'kysely';

/** One page of an ordered query, and whether another follows. */
export async function readPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  page: number,
  size = PAGE_SIZE,
): Promise<{ rows: Simplify<Row>[]; more: boolean }> {
  const rows = await query
    .limit(size + 1)
    .offset(page * size)
    .execute();
  return { rows: rows.slice(0, size), more: rows.length > size };
}

/** The same for a list that is already in memory. */
export function slicePage<Item>(items: readonly Item[], page: number, size = PAGE_SIZE) {
  const end = (page + 1) * size;
  return { rows: items.slice(end - size, end), more: items.length > end };
}
