import type { Marker, MarkerType } from '@relief/domain/live/change';
import { shownUntil, type MapFilter } from '@relief/domain/map/filter';
import { LRUCache } from 'lru-cache';

import type { ShownUntil } from './bucket';
import { Entry } from './entry';
import { QuadNode } from './quadtree';
import { Selection } from './selection';
import type { Tally } from './tally';

/** Each holds a tally for about one marker in forty. */
const REMEMBERED_FILTERS = 48;

/** Requests that closed today are few, and holding them spares the database a common filter. */
const HELD: MapFilter = { closed: true };
const heldUntil = (entry: Entry) => shownUntil(entry, entry.at, HELD);

/** The markers that the default filter can show, by id and by position. */
export class MarkerStore {
  private readonly root = new QuadNode(0);
  /** Clients choose ids, so a status may share one with a request. */
  private readonly byId: Record<MarkerType, Map<string, Entry>> = {
    request: new Map(),
    status: new Map(),
    responder: new Map(),
    place: new Map(),
  };
  private readonly selections = new LRUCache<string, Selection<Tally>>({ max: REMEMBERED_FILTERS });

  get size(): number {
    return this.root.size;
  }

  get(type: MarkerType, id: string): Entry | undefined {
    return this.byId[type].get(id);
  }

  /** Adds, replaces or removes. Changes must come in the order of the feed. */
  apply(marker: Marker, json: string | undefined, now: number): void {
    const previous = this.get(marker.type, marker.id);
    if (previous) this.remove(previous);
    const entry = new Entry(marker, json);
    if (heldUntil(entry) < now) return;
    this.byId[entry.type].set(entry.id, entry);
    this.root.insert(entry);
  }

  /** Frees memory. Reads leave aged markers out whether or not this has run. */
  dropAged(now: number): void {
    for (const entries of Object.values(this.byId)) {
      for (const entry of entries.values()) if (heldUntil(entry) < now) this.remove(entry);
    }
  }

  /** One `key` must always stand for the same filter and the same kind of tally. */
  select<T extends Tally>(key: string, filter: ShownUntil, newTally: () => T): Selection<T> {
    let selection = this.selections.get(key) as Selection<T> | undefined;
    if (!selection) {
      selection = new Selection(this.root, filter, newTally);
      this.selections.set(key, selection);
    }
    return selection;
  }

  private remove(entry: Entry): void {
    this.byId[entry.type].delete(entry.id);
    this.root.remove(entry);
  }
}
