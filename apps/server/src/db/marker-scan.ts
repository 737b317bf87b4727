import { setImmediate } from 'node:timers/promises';

import type { Box } from '@relief/domain/geo/box';
import type { Marker } from '@relief/domain/live/change';
import type { MapFilter } from '@relief/domain/map/filter';
import { sql, type SelectQueryBuilder, type Simplify } from 'kysely';

import type { Queries } from './engine';
import { withinBox } from './within-box';

/** SQLite blocks the event loop for one page at a time. */
const ROWS_PER_PAGE = 1000;

/** Times are those that the age filter reads, in milliseconds. */
export interface MarkerWindow {
  since: number;
  until?: number;
  box?: Box;
}

/** How a feature's records get onto the map. Later changes arrive through `tx.publish.marker`. */
export interface MarkerSource {
  type: Marker['type'];
  /** For start-up: those that changed since that time, and those that never get too old. */
  current(db: Queries, since: number): AsyncIterable<Marker[]>;
  /** Those that have aged off the default map. The caller applies the filter in full. */
  older?(db: Queries, window: MarkerWindow, filter: MapFilter): AsyncIterable<Marker[]>;
}

interface Scan<Row> {
  /** The column of the time, which should be indexed, and a unique one. Both must be selected. */
  order: [time: keyof Row & string, id: keyof Row & string];
  toMarker(row: Row): Marker | null;
}

/** Pages through a query. A box is compared with the columns `public_lat` and `public_lng`. */
export async function* scanMarkers<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { since, until, box }: MarkerWindow,
  scan: Scan<Simplify<Row>>,
): AsyncGenerator<Marker[]> {
  const [timeColumn, idColumn] = scan.order;
  const [time, id] = [sql.ref(timeColumn), sql.ref(idColumn)];
  let ordered = query.orderBy(time).orderBy(id).limit(ROWS_PER_PAGE);
  if (until !== undefined) ordered = ordered.where(time, '<', until);
  if (box) ordered = ordered.where(withinBox(box, 'public_lat', 'public_lng'));

  let page = ordered.where(time, '>=', Math.floor(since));
  for (;;) {
    const rows = await page.execute();
    yield rows.flatMap((row) => scan.toMarker(row) ?? []);
    const last = rows[ROWS_PER_PAGE - 1];
    if (!last) return;
    page = ordered
      .where(time, '>=', last[timeColumn])
      .where(sql<boolean>`(${time} > ${last[timeColumn]} or ${id} > ${last[idColumn]})`);
    await setImmediate();
  }
}
