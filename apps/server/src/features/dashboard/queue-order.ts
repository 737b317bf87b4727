import type { QueueQuery } from '@relief/domain/dashboard/routes';
import { areaOf } from '@relief/domain/geo/area';
import { allows } from '@relief/domain/map/filter';
import { LIVE_STATES, urgencyRank } from '@relief/domain/requests/vocabulary';
import { foldSpelling } from '@relief/domain/text';
import TinyQueue from 'tinyqueue';

import type { MirroredRequest, RequestView } from '../requests/index';

interface Waiting extends Pick<MirroredRequest, 'id' | 'state' | 'category' | 'urgency'> {
  eventId: string | null;
  area: string;
  rank: number;
  since: number;
  /** Everything that a search reads, folded. */
  text: string;
}

/** Each row brings new strings; 100,000 entries should share theirs. */
const sharedWords = new Map<string | null, string | null>();

function shared<Word extends string | null>(word: Word): Word {
  if (!sharedWords.has(word)) sharedWords.set(word, word);
  return sharedWords.get(word) as Word;
}

function toWaiting(row: MirroredRequest): Waiting {
  const { id, state, category, urgency, reference, description, address } = row;
  const names = [row.behalf_name, row.behalf_name ? null : row.display_name];
  return {
    id,
    state: shared(state),
    category: shared(category),
    urgency: shared(urgency),
    eventId: shared(row.event_id),
    area: areaOf({ lat: row.public_lat, lng: row.public_lng }),
    rank: urgencyRank(urgency),
    since: row.waiting_since,
    text: foldSpelling([reference, description, address, row.private_details, ...names].join(' ')),
  };
}

function byTurn(one: Waiting, other: Waiting): number {
  return other.rank - one.rank || one.since - other.since || (one.id < other.id ? -1 : 1);
}

const groupOf = ({ state, category, urgency, eventId }: Waiting) =>
  `${state} ${category} ${urgency} ${eventId}`;

/** Where an entry is, or belongs, in a group. */
function placeIn(group: Waiting[], entry: Waiting): number {
  let [low, high] = [0, group.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (byTurn(group[middle] as Waiting, entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The first so many of several lists that are each in order. */
function merge(groups: Waiting[][], most: number): Waiting[] {
  const heads = new TinyQueue(
    groups.flatMap((group) => (group[0] ? { group, place: 0, entry: group[0] } : [])),
    (one, other) => byTurn(one.entry, other.entry),
  );
  const merged: Waiting[] = [];
  for (let head = heads.pop(); head && merged.length < most; head = heads.pop()) {
    merged.push(head.entry);
    const entry = head.group[head.place + 1];
    if (entry) heads.push({ group: head.group, place: head.place + 1, entry });
  }
  return merged;
}

/** The live requests in the order in which they should be dealt with. */
export class QueueOrder implements RequestView {
  private readonly byId = new Map<string, Waiting>();
  /** Each in order. The filter chips take or leave a group whole, so they cost no scan. */
  private readonly groups = new Map<string, Waiting[]>();

  add(rows: MirroredRequest[]): void {
    for (const entry of rows.map(toWaiting)) {
      this.byId.set(entry.id, entry);
      const group = this.groups.get(groupOf(entry));
      if (group) group.splice(placeIn(group, entry), 0, entry);
      else this.groups.set(groupOf(entry), [entry]);
    }
  }

  remove(id: string): void {
    const entry = this.byId.get(id);
    if (!entry) return;
    this.byId.delete(id);
    const group = this.groups.get(groupOf(entry)) ?? [];
    group.splice(placeIn(group, entry), 1);
    if (group.length === 0) this.groups.delete(groupOf(entry));
  }

  /** The first `most` that match, in order, and the count of all. Only a search or an area scans. */
  find(query: QueueQuery, most: number, exceptId?: string) {
    const { search = '', eventId, state, category, urgency, area } = query;
    const words = [...new Set(foldSpelling(search).split(' '))].filter(Boolean);
    const usualStates = words.length > 0 ? LIVE_STATES : ['open'];
    const states = state?.length ? state : usualStates;
    const chosen = [...this.groups.values()].filter(
      ([entry]) =>
        entry &&
        (!eventId || entry.eventId === eventId) &&
        allows(states, entry.state) &&
        allows(category, entry.category) &&
        allows(urgency, entry.urgency),
    );
    const except = exceptId && this.byId.get(exceptId);
    const matches = (entry: Waiting) =>
      entry !== except &&
      allows(area, entry.area) &&
      words.every((word) => entry.text.includes(word));
    const needsScan = words.length > 0 || area?.length || except;
    const found = needsScan ? chosen.map((group) => group.filter(matches)) : chosen;
    const count = found.reduce((sum, group) => sum + group.length, 0);
    return { leading: merge(found, most), count };
  }
}
