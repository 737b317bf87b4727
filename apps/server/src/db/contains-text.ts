import { sql, type RawBuilder } from 'kysely';

/** Whether a column of folded text holds `text`, in which `%` and `_` mean themselves. */
export function containsText(column: string, text: string): RawBuilder<boolean> {
  const pattern = `%${text.replace(/[!%_]/g, '!$&')}%`;
  return sql<boolean>`${sql.ref(column)} like ${pattern} escape '!'`;
}
