import * as z from 'zod';

import { idField, listParameter, numberParameter } from '../fields';
import { HOUR, PERIODS } from '../limits';
import { MARKER_TYPES, REMOVED, type Marker } from '../live/change';
import { CATEGORIES, isLive, URGENCIES } from '../requests/vocabulary';

/** The filter bar, as query parameters. An empty list filters nothing. */
export const mapFilterSchema = z.object({
  type: listParameter(z.enum(MARKER_TYPES)).optional(),
  /** Category and urgency belong to requests, so either one leaves only requests. */
  category: listParameter(z.enum(CATEGORIES)).optional(),
  urgency: listParameter(z.enum(URGENCIES)).optional(),
  /** In hours; applies to everything. Without it, live requests and places are never too old. */
  age: numberParameter(z.number().positive().max(1_000_000)).optional(),
  /** Also show expired and cancelled requests. */
  closed: z.stringbool().optional(),
  /** Leaves the posts of one event, with all responders and places. */
  eventId: idField.optional(),
});
export type MapFilter = z.output<typeof mapFilterSchema>;

/** An empty list filters nothing. */
export function allows(chosen: readonly string[] | undefined, value: string | undefined): boolean {
  return !chosen?.length || (value !== undefined && chosen.includes(value));
}

export type FilteredFields = Pick<Marker, 'type' | 'state' | 'category' | 'urgency' | 'eventId'>;

/**
 * The last moment at which the filter shows a marker that last changed at `at`, in milliseconds:
 * -Infinity for never and Infinity for always.
 */
export function shownUntil(marker: FilteredFields, at: number, filter: MapFilter): number {
  const { type, state } = marker;
  const isPost = type === 'request' || type === 'status';
  const chosen =
    state !== REMOVED &&
    (filter.closed || (state !== 'expired' && state !== 'cancelled')) &&
    allows(filter.type, type) &&
    allows(filter.category, marker.category) &&
    allows(filter.urgency, marker.urgency) &&
    (!filter.eventId || !isPost || marker.eventId === filter.eventId);
  if (!chosen) return -Infinity;
  if (filter.age !== undefined) return at + filter.age * HOUR;
  const ageless = type === 'place' || (type === 'request' && isLive(state));
  return ageless ? Infinity : at + PERIODS.defaultMapAge;
}

export function matchesFilter(marker: Marker, filter: MapFilter, now: number): boolean {
  return shownUntil(marker, Date.parse(marker.at), filter) >= now;
}
