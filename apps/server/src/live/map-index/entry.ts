import type { Marker } from '@relief/domain/live/change';
import type { FilteredFields } from '@relief/domain/map/filter';
import { CATEGORIES, isLive, URGENCIES, urgencyRank } from '@relief/domain/requests/vocabulary';

/** A marker as the index holds it: the fields that are searched, and the rest as ready JSON. */
export interface Entry extends FilteredFields {
  id: string;
  lat: number;
  lng: number;
  /** Milliseconds. */
  at: number;
  version: number;
  headcount: number;
  /** A live request's urgency, from 0; -1 for everything else. */
  rank: number;
  /** Differs between any two entries. */
  serial: number;
  json: string;
}

export const CRITICAL_RANK = urgencyRank('life_threatening');

let lastSerial = 0;

/** Parsing makes a new string each time; 100,000 entries should share one. */
const sharedWords = new Map<string, string>([...CATEGORIES, ...URGENCIES].map((it) => [it, it]));

function shared<Word extends string | null | undefined>(word: Word): Word {
  if (!word) return word;
  if (!sharedWords.has(word)) sharedWords.set(word, word);
  return sharedWords.get(word) as Word;
}

export function toEntry(marker: Marker, json = JSON.stringify(marker)): Entry {
  const { type, id, state, urgency, lat, lng, version } = marker;
  lastSerial += 1;
  return {
    type: shared(type),
    id,
    state: shared(state),
    category: shared(marker.category),
    urgency: shared(urgency),
    eventId: shared(marker.eventId),
    lat,
    lng,
    at: Date.parse(marker.at),
    version,
    headcount: marker.headcount ?? 0,
    rank: urgency && isLive(state) ? urgencyRank(urgency) : -1,
    serial: lastSerial,
    json,
  };
}

export function toMarker(entry: Entry): Marker {
  return JSON.parse(entry.json) as Marker;
}

/** Live requests first, the most urgent of them first, then the newest. Every node agrees on it. */
export function byPriority(one: Entry, other: Entry): number {
  return other.rank - one.rank || other.at - one.at || (one.id < other.id ? -1 : 1);
}
