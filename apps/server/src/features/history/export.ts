import type { Disaster } from '@relief/domain/disasters/disaster';
import { roundTo } from '@relief/domain/geo/point';
import type { ExportRecords, Period } from '@relief/domain/history/routes';
import { HOUR } from '@relief/domain/limits';
import { stringify } from 'csv-stringify/sync';
import type { InferResult } from 'kysely';

import { toIso } from '../../clock';
import type { Queries } from '../../db/engine';
import { minutesToFulfil, minutesUntil, recordOf } from './records';

const READ_OF_BOTH = ['id', 'written_at', 'author_type', 'public_lat', 'public_lng'] as const;

/** No private column is ever read. */
const selectRequests = (db: Queries) =>
  db
    .selectFrom('requests')
    .select([...READ_OF_BOTH, 'category', 'urgency', 'headcount', 'state', 'cancel_reason'])
    .select(['for_someone_else', 'outcome', 'repost_of', 'created_at', 'claimed_at', 'closed_at']);

const selectStatuses = (db: Queries) =>
  db.selectFrom('statuses').select([...READ_OF_BOTH, 'preset']);

type RequestRecord = InferResult<ReturnType<typeof selectRequests>>[number];
type StatusRecord = InferResult<ReturnType<typeof selectStatuses>>[number];

/** Every cell is a number, a time or an enum value, so none needs quoting. */
type Columns<Row> = Record<string, (row: Row) => string | number | boolean | null>;

const toHour = (time: number) => toIso(time - (time % HOUR)).replace('.000', '');

const SHARED_COLUMNS: Columns<RequestRecord | StatusRecord> = {
  written_at: (row) => toHour(row.written_at),
  lat: (row) => roundTo(row.public_lat, 2).toFixed(2),
  lng: (row) => roundTo(row.public_lng, 2).toFixed(2),
  user_type: (row) => row.author_type,
};

const REQUEST_COLUMNS: Columns<RequestRecord> = {
  ...SHARED_COLUMNS,
  category: (row) => row.category,
  urgency: (row) => row.urgency,
  headcount: (row) => row.headcount,
  for_someone_else: (row) => row.for_someone_else === 1,
  repost: (row) => row.repost_of !== null,
  state: (row) => row.state,
  cancel_reason: (row) => row.cancel_reason,
  outcome: (row) => row.outcome,
  minutes_to_claim: (row) => minutesUntil(row.claimed_at, row),
  minutes_to_fulfil: minutesToFulfil,
};

const STATUS_COLUMNS: Columns<StatusRecord> = { ...SHARED_COLUMNS, status: (row) => row.preset };

async function* lines<Row>(disaster: Disaster, columns: Columns<Row>, pages: AsyncIterable<Row[]>) {
  // The event's name is the one cell that a person typed.
  const options = { escape_formulas: true, quoted_match: /[\r\n;\t]/, eof: false };
  const event = stringify([[disaster.name, disaster.kind]], options);
  const cells = Object.values(columns);
  yield `event,event_kind,${Object.keys(columns).join(',')}\r\n`;
  for await (const rows of pages) {
    yield rows.map((row) => `${event},${cells.map((cell) => cell(row)).join(',')}\r\n`).join('');
  }
}

/** The file, a page of rows at a time. */
export function exportCsv(db: Queries, disaster: Disaster, records: ExportRecords, period: Period) {
  return records === 'requests'
    ? lines(disaster, REQUEST_COLUMNS, recordOf(selectRequests(db), disaster.id, period))
    : lines(disaster, STATUS_COLUMNS, recordOf(selectStatuses(db), disaster.id, period));
}
