import type { QueueQuery } from '@relief/domain/dashboard/routes';
import { areaOf } from '@relief/domain/geo/area';
import { LIVE_STATES, urgencyRank } from '@relief/domain/requests/vocabulary';
import { foldForSearch } from '@relief/domain/text';

import { shared } from '../../live/map-index/entry';
import type { MirroredRequest, RequestView } from '../requests/index';

interface Waiting extends Pick<MirroredRequest, 'id' | 'state' | 'category' | 'urgency'> {
  eventId: string | null;
  area: string;
  rank: number;
  since: number;
  /** Everything that a search reads, folded. */
  text: string;
  isGone: boolean;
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
    text: foldForSearch([reference, description, address, row.private_details, ...names].join(' ')),
    isGone: false,
  };
}

function byTurn(one: Waiting, other: Waiting): number {
  return other.rank - one.rank || one.since - other.since || (one.id < other.id ? -1 : 1);
}

function allows(chosen: readonly string[] | undefined, value: string): boolean {
  return !chosen?.length || chosen.includes(value);
}

/** The live requests in the order in which they should be dealt with. */
export class QueueOrder implements RequestView {
  private readonly byId = new Map<string, Waiting>();
  private ordered: Waiting[] = [];
  private isTidy = true;

  add(rows: MirroredRequest[]): void {
    for (const entry of rows.map(toWaiting)) {
      this.byId.set(entry.id, entry);
      this.ordered.push(entry);
      this.isTidy = false;
    }
  }

  remove(id: string): void {
    const entry = this.byId.get(id);
    if (!entry) return;
    entry.isGone = true;
    this.byId.delete(id);
    this.isTidy = false;
  }

  /** All that match, in order. */
  find({ search = '', eventId, state, category, urgency, area }: QueueQuery): { id: string }[] {
    if (!this.isTidy) {
      // Sorting what is nearly in order takes about one pass.
      this.ordered = this.ordered.filter((entry) => !entry.isGone).sort(byTurn);
      this.isTidy = true;
    }
    const words = [...new Set(foldForSearch(search).split(' '))].filter(Boolean);
    const usualStates = words.length > 0 ? LIVE_STATES : ['open'];
    const states = state?.length ? state : usualStates;
    return this.ordered.filter(
      (entry) =>
        (!eventId || entry.eventId === eventId) &&
        allows(states, entry.state) &&
        allows(category, entry.category) &&
        allows(urgency, entry.urgency) &&
        allows(area, entry.area) &&
        words.every((word) => entry.text.includes(word)),
    );
  }
}
