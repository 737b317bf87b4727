import { MINUTE } from '@relief/domain/limits';
import { MARKER_TYPES, type Marker } from '@relief/domain/live/change';
import type { FilteredFields } from '@relief/domain/map/filter';
import {
  CATEGORIES,
  isLive,
  REQUEST_STATES,
  URGENCIES,
  urgencyRank,
} from '@relief/domain/requests/vocabulary';

export const CRITICAL_RANK = urgencyRank('life_threatening');

/** Parsing makes a new string each time; 100,000 entries should share one. */
const sharedWords = new Map<string, string>(
  [...MARKER_TYPES, ...REQUEST_STATES, ...CATEGORIES, ...URGENCIES].map((word) => [word, word]),
);

export function shared<Word extends string | null | undefined>(word: Word): Word {
  if (!word) return word;
  if (!sharedWords.has(word)) sharedWords.set(word, word);
  return sharedWords.get(word) as Word;
}

/** The same JSON with everything beyond ASCII escaped. */
function toAscii(json: string): string {
  const escape = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return json.replace(/[\u0080-\uffff]/g, escape);
}

let lastSerial = 0;

/**
 * A marker as the index holds it: the fields that are searched, and all of it as ready JSON.
 * Numbers are kept as 32-bit integers, which V8 stores inside the object. Any other number is an
 * object of its own, and a cache miss each time that a search looks at it.
 */
export class Entry implements FilteredFields {
  private readonly latThousandths: number;
  private readonly lngThousandths: number;
  private readonly atMinutes: number;
  private readonly atRemainder: number;
  /** A live request's urgency, from 0; -1 for everything else. */
  readonly rank: number;
  readonly type: Marker['type'];
  readonly state: string;
  readonly category: Marker['category'];
  readonly urgency: Marker['urgency'];
  readonly eventId: Marker['eventId'];
  readonly headcount: number;
  readonly id: string;
  /** ASCII, so that a reply made of these can be copied to the socket without encoding. */
  json: string;
  /** Differs between any two entries. */
  readonly serial = (lastSerial += 1);

  constructor(marker: Marker, json = JSON.stringify(marker)) {
    const at = Date.parse(marker.at);
    this.latThousandths = Math.round(marker.lat * 1000) | 0;
    this.lngThousandths = Math.round(marker.lng * 1000) | 0;
    this.atMinutes = (at / MINUTE) | 0;
    this.atRemainder = (at % MINUTE) | 0;
    this.rank = marker.urgency && isLive(marker.state) ? urgencyRank(marker.urgency) : -1;
    this.type = shared(marker.type);
    this.state = shared(marker.state);
    this.category = shared(marker.category);
    this.urgency = shared(marker.urgency);
    this.eventId = shared(marker.eventId);
    this.headcount = (marker.headcount ?? 0) | 0;
    this.id = marker.id;
    this.json = toAscii(json);
  }

  get lat(): number {
    return this.latThousandths / 1000;
  }

  get lng(): number {
    return this.lngThousandths / 1000;
  }

  /** Milliseconds. */
  get at(): number {
    return this.atMinutes * MINUTE + this.atRemainder;
  }
}

export function toMarker(entry: Entry): Marker {
  return JSON.parse(entry.json) as Marker;
}

/** Live requests first, the most urgent of them first, then the newest. Every node agrees on it. */
export function byPriority(one: Entry, other: Entry): number {
  return other.rank - one.rank || other.at - one.at || (one.id < other.id ? -1 : 1);
}
