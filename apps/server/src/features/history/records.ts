import { setImmediate, setTimeout } from 'node:timers/promises';

import type { Period } from '@relief/domain/history/routes';
import { MINUTE } from '@relief/domain/limits';
import { sql } from 'kysely';

import type { Queries } from '../../db/engine';

const ROWS_PER_PAGE = 1000;

/** An event loop turn longer than this, in milliseconds, means that others are being served. */
const BUSY_TURN_MS = 0.5;

interface Position {
  written_at: number;
  id: string;
}

/** On a busy server a long read takes at most a quarter of the time. */
async function giveWay(workedMs: number): Promise<void> {
  const start = performance.now();
  await setImmediate();
  await setImmediate();
  if (performance.now() - start > BUSY_TURN_MS) await setTimeout(3 * workedMs);
}

async function* pages<Row extends Position>(read: (after?: Position) => Promise<Row[]>) {
  let after: Position | undefined;
  for (;;) {
    const start = performance.now();
    const rows = await read(after);
    if (rows.length > 0) yield rows;
    if (rows.length < ROWS_PER_PAGE) return;
    after = rows.at(-1);
    // The time after `yield` may include waiting for a slow download, which is not work.
    await giveWay(Math.min(performance.now() - start, 20));
  }
}

function inRecord(
  eventId: string,
  { from = -1, to = Number.MAX_SAFE_INTEGER }: Period,
  after?: Position,
) {
  const { written_at: time, id } = after ?? { written_at: from, id: '' };
  return sql<boolean>`event_id = ${eventId} and hidden = 0
    and (written_at, id) > (${time}, ${id}) and written_at <= ${to}`;
}

const SHARED_COLUMNS = ['id', 'written_at', 'author_type', 'public_lat', 'public_lng'] as const;

/** An event's requests in pages, oldest first. No private column is ever read. */
export function requestRecords(db: Queries, eventId: string, period: Period) {
  return pages((after) =>
    db
      .selectFrom('requests')
      .select([...SHARED_COLUMNS, 'category', 'urgency', 'headcount', 'state', 'cancel_reason'])
      .select(['for_someone_else', 'outcome', 'repost_of', 'created_at', 'claimed_at', 'closed_at'])
      .where(inRecord(eventId, period, after))
      .orderBy('written_at')
      .orderBy('id')
      .limit(ROWS_PER_PAGE)
      .execute(),
  );
}

export function statusRecords(db: Queries, eventId: string, period: Period) {
  return pages((after) =>
    db
      .selectFrom('statuses')
      .select([...SHARED_COLUMNS, 'preset'])
      .where(inRecord(eventId, period, after))
      .orderBy('written_at')
      .orderBy('id')
      .limit(ROWS_PER_PAGE)
      .execute(),
  );
}

type RowOf<Pages> = Pages extends AsyncIterable<(infer Row)[]> ? Row : never;
export type RequestRecord = RowOf<ReturnType<typeof requestRecords>>;
export type StatusRecord = RowOf<ReturnType<typeof statusRecords>>;

/** From when the server received it. */
function minutesUntil(time: number | null, record: RequestRecord): number | null {
  return time === null ? null : Math.round((time - record.created_at) / MINUTE);
}

export const minutesToClaim = (record: RequestRecord) => minutesUntil(record.claimed_at, record);

export const minutesToFulfil = (record: RequestRecord) =>
  minutesUntil(record.state === 'fulfilled' ? record.closed_at : null, record);
