import { FULFIL_BAND_HOURS, type HistorySummary, type Period } from '@relief/domain/history/routes';
import { HOUR, MINUTE } from '@relief/domain/limits';
import { CATEGORIES, type Category } from '@relief/domain/requests/vocabulary';

import { toIso } from '../../clock';
import type { Queries } from '../../db/engine';
import { minutesToFulfil, recordOf } from './records';

const MOST_STEPS = 36;
const STEP_HOURS = [1, 3, 6, 12, 24, 7 * 24, 30 * 24, 365 * 24];

/** How often each number occurs. */
type Tally = Map<number, number>;

function add(tally: Tally, value: number): void {
  tally.set(value, (tally.get(value) ?? 0) + 1);
}

const ascending = (tally: Tally) => [...tally].sort(([first], [second]) => first - second);

function timeline(byLocalHour: Tally, offset: number): HistorySummary['timeline'] {
  const hours = ascending(byLocalHour);
  const [first, last] = [hours[0]?.[0], hours.at(-1)?.[0]];
  if (first === undefined || last === undefined) return { stepHours: 1, steps: [] };

  const stepHours = STEP_HOURS.find((step) => (last - first) / step < MOST_STEPS) ?? 5 * 365 * 24;
  const origin = Math.floor(first / Math.min(stepHours, 24)) * Math.min(stepHours, 24);
  const stepOf = (hour: number) => Math.floor((hour - origin) / stepHours);
  const steps = Array.from({ length: stepOf(last) + 1 }, (_, index) => ({
    start: toIso((origin + index * stepHours) * HOUR - offset),
    count: 0,
  }));
  for (const [hour, count] of hours) {
    const step = steps[stepOf(hour)];
    if (step) step.count += count;
  }
  return { stepHours, steps };
}

function fulfilment(byMinutes: Tally) {
  const times = ascending(byMinutes);
  const countWithin = (from: number, below: number) =>
    times.reduce(
      (sum, [minutes, count]) => sum + (minutes >= from && minutes < below ? count : 0),
      0,
    );
  const edges = [...FULFIL_BAND_HOURS.map((hours) => hours * 60), Infinity];
  const fulfilled = countWithin(0, Infinity);
  let passed = 0;
  const middle = times.find(([, count]) => (passed += count) >= fulfilled / 2);
  return {
    fulfilled,
    medianMinutesToFulfil: middle?.[0] ?? null,
    byFulfilBand: edges.map((edge, index) => countWithin(edges[index - 1] ?? 0, edge)),
  };
}

/** Reads the same records as the export, so that the two always agree. */
export async function summarize(
  db: Queries,
  eventId: string,
  period: Period,
  utcOffsetMinutes: number,
): Promise<HistorySummary> {
  const offset = utcOffsetMinutes * MINUTE;
  const totals = { requests: 0, statuses: 0, people: 0 };
  const byCategory = Object.fromEntries(CATEGORIES.map((name) => [name, 0])) as Record<
    Category,
    number
  >;
  const byLocalHour: Tally = new Map();
  const byMinutes: Tally = new Map();

  const requests = db
    .selectFrom('requests')
    .select(['id', 'written_at', 'category', 'headcount', 'state', 'created_at', 'closed_at']);
  for await (const records of recordOf(requests, eventId, period)) {
    for (const record of records) {
      totals.requests += 1;
      totals.people += record.headcount;
      byCategory[record.category] += 1;
      add(byLocalHour, Math.floor((record.written_at + offset) / HOUR));
      const minutes = minutesToFulfil(record);
      if (minutes !== null) add(byMinutes, minutes);
    }
  }
  const statuses = db.selectFrom('statuses').select(['id', 'written_at']);
  for await (const records of recordOf(statuses, eventId, period))
    totals.statuses += records.length;

  return {
    ...totals,
    ...fulfilment(byMinutes),
    byCategory,
    timeline: timeline(byLocalHour, offset),
  };
}
