import type { Box } from '@relief/domain/geo/box';
import { sql, type RawBuilder } from 'kysely';

/** The SQL twin of `boxContains`. */
export function withinBox(
  [west, south, east, north]: Box,
  latColumn: string,
  lngColumn: string,
): RawBuilder<boolean> {
  const [lat, lng] = [sql.ref(latColumn), sql.ref(lngColumn)];
  const joiner = sql.raw(west <= east ? 'and' : 'or');
  return sql<boolean>`(${lat} between ${south} and ${north}
    and (${lng} >= ${west} ${joiner} ${lng} <= ${east}))`;
}
