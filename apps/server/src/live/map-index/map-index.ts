import { WORLD, type Box } from '@relief/domain/geo/box';
import { distanceKm, type Point } from '@relief/domain/geo/point';
import type { Marker, MarkerType } from '@relief/domain/live/change';
import { shownUntil, type MapFilter } from '@relief/domain/map/filter';
import {
  LIVE_STATES,
  URGENCIES,
  type Category,
  type Urgency,
} from '@relief/domain/requests/vocabulary';

import { CircleRegion, leastDistanceKm } from './circle-region';
import { toMarker, type Entry } from './entry';
import { AREA_LEVEL, areaOfCell, toPoint } from './grid';
import { inOrder } from './in-order';
import { MarkerStore } from './marker-store';
import { BoxRegion, type Region } from './region';
import { RequestTally, type RequestCounts } from './request-tally';
import type { Selection } from './selection';
import { Tally, type Sum } from './tally';

export interface Circle {
  center: Point;
  radiusKm: number;
}

/** An empty list of categories or urgencies filters nothing. */
interface RequestQuery {
  /** The live ones unless given. Requests closed in the last 24 h can be asked for too. */
  states?: readonly string[];
  category?: Category[];
  urgency?: Urgency[];
  eventId?: string;
  /** Everywhere unless given. */
  within?: Box | Circle;
}

export interface Slice {
  offset?: number;
  limit: number;
}

type NearMarker = Marker & { distanceKm: number };

function regionOf(within: Box | Circle = WORLD): Region {
  if (Array.isArray(within)) return new BoxRegion(within);
  return new CircleRegion(within.center, within.radiusKm);
}

export function take(entries: Iterable<Entry>, { offset = 0, limit }: Slice): Entry[] {
  const taken: Entry[] = [];
  for (const entry of entries) if (taken.push(entry) >= offset + limit) break;
  return taken.slice(offset);
}

/**
 * The current markers, in memory. It holds public points alone, so nothing computed from it can
 * give away an exact position. The change feed keeps it up to date.
 */
export class MapIndex {
  private store = new MarkerStore();
  private latest = -Infinity;

  constructor(private readonly clock: () => number) {}

  /** Never goes back, even if the clock is set back: cached tallies rely on that. */
  now(): number {
    return (this.latest = Math.max(this.latest, this.clock()));
  }

  apply(marker: Marker, json?: string): void {
    this.store.apply(marker, json, this.now());
  }

  /** Swaps in a store that was filled aside, so that no read sees it half full. */
  replace(store: MarkerStore): void {
    this.store = store;
  }

  dropAged(): void {
    this.store.dropAged(this.now());
  }

  has(type: MarkerType, id: string): boolean {
    return this.store.has(type, id);
  }

  select(filter: MapFilter, states?: readonly string[]): Selection<Tally> {
    return this.selectWith(Tally, filter, states);
  }

  countRequests(query: RequestQuery = {}): RequestCounts {
    return this.requests(RequestTally, query).total(regionOf(query.within), this.now()).toCounts();
  }

  /** The areas with the most requests, as from `areaOf`, and the total of all areas. */
  countRequestsByArea(query: RequestQuery = {}, limit = Infinity) {
    const region = regionOf(query.within);
    const cells = this.requests(RequestTally, query).cells(region, this.now(), AREA_LEVEL);
    const total = new RequestTally();
    for (const tally of cells.values()) total.merge(tally);
    const areas = [...cells]
      .sort((one, other) => other[1].count - one[1].count || one[0] - other[0])
      .slice(0, limit)
      .map(([cell, tally]) => ({ area: areaOfCell(cell), ...tally.toCounts() }));
    return { areas, total: total.toCounts() };
  }

  /** Open requests unless `states` says otherwise, by urgency and then distance. */
  nearbyRequests(circle: Circle, query: Omit<RequestQuery, 'within'>, slice: Slice): NearMarker[] {
    return this.withDistances(circle, take(this.byUrgencyAndDistance(circle, query), slice));
  }

  countResponders(statuses: readonly string[], within?: Box): number {
    return this.select({ type: ['responder'] }, statuses).total(regionOf(within), this.now()).count;
  }

  /** Nearest first. A responder who has not been heard from for 24 h is left out. */
  nearbyResponders(circle: Circle, statuses: readonly string[], slice: Slice): NearMarker[] {
    const responders = this.select({ type: ['responder'] }, statuses);
    return this.withDistances(circle, take(this.nearestFirst(responders, circle), slice));
  }

  private *byUrgencyAndDistance(circle: Circle, query: RequestQuery): Generator<Entry> {
    for (const urgency of URGENCIES.toReversed()) {
      if (query.urgency?.length && !query.urgency.includes(urgency)) continue;
      const states = query.states ?? ['open'];
      const requests = this.requests(Tally, { ...query, states, urgency: [urgency] });
      yield* this.nearestFirst(requests, circle);
    }
  }

  private nearestFirst(selection: Selection<Tally>, circle: Circle): Generator<Entry> {
    return inOrder(selection, regionOf(circle), this.now(), {
      ofEntry: ({ x, y }) => distanceKm(circle.center, toPoint(x, y)),
      ofBounds: (bounds) => leastDistanceKm(circle.center, bounds.toBox()),
    });
  }

  private withDistances({ center }: Circle, entries: Entry[]): NearMarker[] {
    return entries
      .map(toMarker)
      .map((marker) => Object.assign(marker, { distanceKm: distanceKm(center, marker) }));
  }

  private requests<T extends Sum>(Kind: new () => T, query: RequestQuery): Selection<T> {
    const { category, urgency, eventId, states = LIVE_STATES } = query;
    const filter: MapFilter = { type: ['request'], category, urgency, eventId, closed: true };
    return this.selectWith(Kind, filter, states);
  }

  private selectWith<T extends Sum>(
    Kind: new () => T,
    { type, category, urgency, age, closed, eventId }: MapFilter,
    states: readonly string[] | undefined,
  ): Selection<T> {
    const filter = { type, category, urgency, age, closed, eventId };
    const key = [Kind.name, type, category, urgency, age, closed, eventId, states].join('|');
    return this.store.select(
      key,
      (traits) =>
        states && !states.includes(traits.state) ? -Infinity : shownUntil(traits, 0, filter),
      () => new Kind(),
    );
  }
}
