import { sql } from 'kysely';

import type { Queries } from '../db/engine';

/** Any number will do, if every server uses the same. */
const NUMBERING_LOCK = 7_311_002;
const ROWS_AT_ONCE = 5000;

const COLUMNS = sql.raw('channel, record_id, lat, lng, from_lat, from_lng, payload, at');

/**
 * PostgreSQL only. Writers commit in any order, so a reader of numbers drawn before the commit
 * would skip the slower ones. Here one server at a time numbers rows that are already committed,
 * and holds the lock until its own commit, so numbers become visible in rising order.
 *
 * Two changes to one record keep their order, since the second waited for the first's row lock.
 * Says whether more may be waiting.
 */
export async function numberChanges(db: Queries): Promise<boolean> {
  const { numAffectedRows = 0 } = await sql`
    with moved as (
      delete from unnumbered_changes
      where (select count(*) from pg_advisory_xact_lock(${NUMBERING_LOCK})) > 0
        and id = any (array (select id from unnumbered_changes order by id limit ${ROWS_AT_ONCE}))
      returning *
    )
    insert into changes (${COLUMNS}) select ${COLUMNS} from moved order by id
  `.execute(db);
  return numAffectedRows >= ROWS_AT_ONCE;
}
