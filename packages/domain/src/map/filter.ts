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

function allows<Value>(chosen: Value[] | undefined, value: Value | undefined): boolean {
  return !chosen?.length || (value !== undefined && chosen.includes(value));
}

export function matchesFilter(marker: Marker, filter: MapFilter, now: number): boolean {
  const isRequest = marker.type === 'request';
  const isPost = isRequest || marker.type === 'status';
  if (marker.state === REMOVED) return false;
  if (!filter.closed && (marker.state === 'expired' || marker.state === 'cancelled')) return false;
  if (!allows(filter.type, marker.type)) return false;
  if (!allows(filter.category, marker.category)) return false;
  if (!allows(filter.urgency, marker.urgency)) return false;
  if (filter.eventId && isPost && marker.eventId !== filter.eventId) return false;

  const age = now - Date.parse(marker.at);
  if (filter.age !== undefined) return age <= filter.age * HOUR;
  const ageless = marker.type === 'place' || (isRequest && isLive(marker.state));
  return ageless || age <= PERIODS.defaultMapAge;
}
