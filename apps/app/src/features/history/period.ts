import type { exportDisasterRoute } from '@relief/domain/history/routes';
import type { RouteInput } from '@relief/domain/route';

export type PeriodQuery = Pick<RouteInput<typeof exportDisasterRoute>['query'], 'from' | 'to'>;

/** Whole days on this device's calendar. Each argument is the first moment of its day. */
export function periodOf(firstDay: string | null, lastDay: string | null): PeriodQuery {
  if (!lastDay) return { from: firstDay ?? undefined };
  const nextDay = new Date(lastDay);
  // Not 24 hours on: the day that the clocks change is longer or shorter.
  nextDay.setDate(nextDay.getDate() + 1);
  return { from: firstDay ?? undefined, to: new Date(nextDay.getTime() - 1).toISOString() };
}
