import type { Marker } from '@relief/domain/live/change';
import { urgencyRank } from '@relief/domain/requests/vocabulary';

import { toThousandths } from './grid';
import { traitsOf, type Traits } from './traits';

/** A marker as the index sees it: the fields that are searched, and all of it as ready JSON. */
export interface Entry {
  readonly id: string;
  /** Longitude and latitude, in thousandths of a degree. */
  readonly x: number;
  readonly y: number;
  readonly traits: Traits;
  /** Milliseconds. */
  readonly at: number;
  /** From `priorityOf`. */
  readonly priority: number;
  readonly headcount: number;
  readonly json: Buffer;
}

/** More milliseconds than lie between any two dates, and few enough to keep the sum exact. */
const RANK_STEP = 1e15;

/** Higher for live requests, the most urgent of them first, and then for the newer. */
export const priorityOf = ({ rank }: Traits, at: number) => rank * RANK_STEP + at;

export function toEntry(marker: Marker, json = JSON.stringify(marker)): Entry {
  const { id, headcount = 0 } = marker;
  const [x, y] = [toThousandths(marker.lng), toThousandths(marker.lat)];
  const traits = traitsOf(marker);
  const at = Date.parse(marker.at);
  const priority = priorityOf(traits, at);
  return { id, x, y, traits, at, priority, headcount, json: Buffer.from(json) };
}

export function toMarker(entry: Entry): Marker {
  return JSON.parse(entry.json.toString()) as Marker;
}

export const isCritical = ({ traits }: Entry) => traits.rank === urgencyRank('life_threatening');

/** The most pressing first. Every node agrees on it. */
export function byPriority(one: Entry, other: Entry): number {
  return other.priority - one.priority || (one.id < other.id ? -1 : 1);
}
