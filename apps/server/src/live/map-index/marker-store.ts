import type { Marker, MarkerType } from '@relief/domain/live/change';
import { shownUntil, type MapFilter } from '@relief/domain/map/filter';
import { LRUCache } from 'lru-cache';

import type { Bucket } from './bucket';
import { toEntry } from './entry';
import { QuadNode, type OnPlaced } from './quadtree';
import { Selection } from './selection';
import type { Sum } from './tally';
import { TraitsTable, type Traits } from './traits';

/** Each holds a tally for every node that it has counted: about one for fifty markers. */
const REMEMBERED_FILTERS = 48;

/** Requests that closed today are few, and holding them spares the database a common filter. */
const HELD: MapFilter = { closed: true };

/** The markers that the default filter can show, by id and by position. */
export class MarkerStore {
  private readonly root = new QuadNode();
  /** Clients choose ids, so a status may share one with a request. */
  private readonly leaves: Record<MarkerType, Map<string, QuadNode>> = {
    request: new Map(),
    status: new Map(),
    responder: new Map(),
    place: new Map(),
  };
  private readonly selections = new LRUCache<string, Selection<Sum>>({ max: REMEMBERED_FILTERS });
  private readonly held = new TraitsTable((traits) => shownUntil(traits, 0, HELD));
  private readonly remember: OnPlaced = ({ traits, id }, leaf) =>
    this.leaves[traits.type].set(id, leaf);

  has(type: MarkerType, id: string): boolean {
    return this.leaves[type].has(id);
  }

  /** Adds, replaces or removes. Changes must come in the order of the feed. */
  apply(marker: Marker, json: string | undefined, now: number): void {
    const { type, id } = marker;
    const leaf = this.leaves[type].get(id);
    leaf?.remove((leaf.content as Bucket).placeOf(type, id));
    const entry = toEntry(marker, json);
    if (shownUntil(marker, entry.at, HELD) < now) this.leaves[type].delete(id);
    else this.root.insert(entry, this.remember);
  }

  /** Frees memory. Reads leave aged markers out whether or not this has run. */
  dropAged(now: number): void {
    const lifetimes = this.held.current();
    for (const [leaf, bucket] of this.root.leaves()) {
      for (let place = bucket.size - 1; place >= 0; place--) {
        if (bucket.shownUntil(lifetimes, place) >= now) continue;
        const { traits, id } = bucket.entry(place);
        this.leaves[traits.type].delete(id);
        leaf.remove(place);
      }
    }
  }

  /** One `key` must always stand for the same filter and the same kind of tally. */
  select<T extends Sum>(
    key: string,
    lifetimeOf: (traits: Traits) => number,
    newTally: () => T,
  ): Selection<T> {
    let selection = this.selections.get(key) as Selection<T> | undefined;
    if (!selection) {
      selection = new Selection(this.root, new TraitsTable(lifetimeOf), newTally);
      this.selections.set(key, selection);
    }
    return selection;
  }
}
