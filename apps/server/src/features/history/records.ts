import { setTimeout } from 'node:timers/promises';

import type { Period } from '@relief/domain/history/routes';
import { MINUTE } from '@relief/domain/limits';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { RequestRow } from '../../db/rows/requests';

const ROWS_PER_PAGE = 1000;

/** Others are being served if the event loop works for this share of a pause. */
const BUSY_SHARE = 0.25;

interface Position {
  written_at: number;
  id: string;
}

/** On a busy server a long read takes at most a quarter of the time. */
async function giveWay(workedMs: number): Promise<void> {
  const until = performance.now() + 3 * workedMs;
  const before = performance.eventLoopUtilization();
  const isBusy = () => performance.eventLoopUtilization(before).utilization > BUSY_SHARE;
  do await setTimeout(1);
  while (performance.now() < until && isBusy());
}

/** The posts of an event that the query selects, oldest first and in pages. None is hidden. */
export async function* recordOf<Schema, Table extends keyof Schema, Row extends Position>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  eventId: string,
  { from = -1, to = Number.MAX_SAFE_INTEGER }: Period,
) {
  const ordered = query
    .where(sql<boolean>`event_id = ${eventId} and hidden = 0 and written_at <= ${to}`)
    .orderBy(sql`written_at, id`)
    .limit(ROWS_PER_PAGE);
  for (let after: Position = { written_at: from, id: '' }; ;) {
    const start = performance.now();
    const rows = await ordered
      .where(sql<boolean>`(written_at, id) > (${after.written_at}, ${after.id})`)
      .execute();
    if (rows.length > 0) yield rows;
    const last = rows[ROWS_PER_PAGE - 1];
    if (!last) return;
    after = last;
    // The time after `yield` may include waiting for a slow download, which is not work.
    await giveWay(Math.min(performance.now() - start, 20));
  }
}

/** From when the server received it. */
export function minutesUntil(time: number | null, record: { created_at: number }): number | null {
  return time === null ? null : Math.round((time - record.created_at) / MINUTE);
}

export const minutesToFulfil = (record: Pick<RequestRow, 'state' | 'created_at' | 'closed_at'>) =>
  minutesUntil(record.state === 'fulfilled' ? record.closed_at : null, record);
