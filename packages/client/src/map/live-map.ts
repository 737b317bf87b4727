import { CAPS, MINUTE, SECOND } from '@relief/domain/limits';
import { isMarker, type Change, type Marker } from '@relief/domain/live/change';
import { ALL_MAPS_CHANNEL } from '@relief/domain/live/channels';
import { getMapRoute, type Cluster } from '@relief/domain/map/routes';
import { createStore } from 'zustand/vanilla';

import { toCallError, type CallError } from '../api/call-error';
import type { Client } from '../client';
import { backoff } from '../time/backoff';
import { Timer, type Cancel } from '../time/clock';
import { Throttle } from '../time/throttle';
import { mapQuery, type MapView } from './map-query';
import { MarkerSet } from './marker-set';
import { SavedMaps } from './saved-maps';

/** Counts are loaded again no sooner than this, nor than four times what the last load took. */
const RECOUNT_PAUSE = 2 * SECOND;
const SAVE_INTERVAL = 10 * SECOND;
/** Markers that are filtered out or removed are remembered until the next load. */
const MOST_REMEMBERED = 5000;

export interface LiveMapState {
  markers: Marker[];
  clusters: Cluster[];
  /** When it was last known to be right, by the server's clock. */
  updatedAt: number | undefined;
  /** From the device's copy, and not yet confirmed by the server. */
  isStale: boolean;
  error: CallError | undefined;
}

export const NOTHING_YET: LiveMapState = {
  markers: [],
  clusters: [],
  updatedAt: undefined,
  isStale: false,
  error: undefined,
};

/** One view of the map, kept current. Another box, zoom or filter is another `LiveMap`. */
export class LiveMap {
  readonly store = createStore(() => NOTHING_YET);
  private readonly query: string;
  private readonly saved: SavedMaps;
  private readonly saving: Throttle;
  private readonly reload: Timer;
  private readonly ageing: Timer;
  private readonly ended = new AbortController();
  private markers = new MarkerSet();
  private unsubscribe: Cancel | undefined;
  private cleanUps: Cancel[] = [];
  private isLoading = false;
  private failures = 0;
  private loadTime = 0;
  private lastSaved: LiveMapState | undefined;

  constructor(
    private readonly client: Client,
    private readonly view: MapView,
  ) {
    this.query = JSON.stringify(mapQuery(view));
    this.saved = new SavedMaps(client.cache);
    this.saving = new Throttle(client.clock, SAVE_INTERVAL, () => this.save());
    this.reload = new Timer(client.clock);
    this.ageing = new Timer(client.clock);
  }

  start(): void {
    const { link, serverClock } = this.client;
    this.cleanUps = [
      link.store.subscribe(({ isOnline, isVisible }) => {
        if (isOnline && isVisible && !this.unsubscribe) void this.load();
      }),
      serverClock.skew.subscribe(() => this.filterAgain()),
    ];
    void this.showSaved();
    void this.load();
  }

  stop(): void {
    this.ended.abort();
    for (const cleanUp of this.cleanUps) cleanUp();
    this.leaveFeed();
    this.saving.cancel();
    this.reload.clear();
    this.ageing.clear();
    this.save();
  }

  async load(): Promise<void> {
    const { api, clock, link, outbox, random } = this.client;
    const { signal } = this.ended;
    if (this.isLoading || signal.aborted || !link.state.isVisible) return;
    this.isLoading = true;
    this.reload.clear();
    try {
      await outbox.sender.whenIdle();
      const startedAt = clock.now();
      // With no token, so that a shared cache can answer.
      const options = { signal, token: null };
      const reply = await api.call(getMapRoute, { query: mapQuery(this.view) }, options);
      this.loadTime = Math.min(clock.now() - startedAt, MINUTE);
      this.failures = 0;
      this.markers = new MarkerSet(reply.markers);
      this.follow(reply.cursor);
      this.publish({ clusters: reply.clusters, isStale: false, error: undefined });
    } catch (thrown) {
      if (signal.aborted) return;
      const error = toCallError(thrown);
      this.leaveFeed();
      this.store.setState({ error });
      const delay = backoff((this.failures += 1), random) + (error.details.retryAfter ?? 0);
      this.reload.set(() => void this.load(), delay);
    } finally {
      this.isLoading = false;
    }
  }

  private async showSaved(): Promise<void> {
    const map = await this.saved.find(this.query, this.view.box);
    if (!map || this.store.getState().updatedAt !== undefined) return;
    const markers = new MarkerSet(map.markers).inView(this.view, map.updatedAt);
    this.store.setState({
      markers,
      clusters: map.clusters,
      updatedAt: map.updatedAt,
      isStale: true,
    });
  }

  private follow(cursor: string): void {
    const leaveEarlier = this.unsubscribe;
    this.unsubscribe = this.client.feed.subscribe({
      channel: ALL_MAPS_CHANNEL,
      box: this.view.box,
      cursor,
      onChanges: (changes) => this.apply(changes),
      onGap: () => this.recount(),
    });
    leaveEarlier?.();
  }

  private apply(changes: Change[]): void {
    this.markers.apply(changes.filter(isMarker));
    // A change does not say which cluster held the marker, so counts have to come from the server.
    if (this.store.getState().clusters.length > 0) return this.recount();
    this.publish({});
    const isCrowded = this.store.getState().markers.length > CAPS.mapItems;
    if (isCrowded || this.markers.size > MOST_REMEMBERED) this.recount();
  }

  /** Leaves the feed until the next load, since a wide view can change faster than a phone reads. */
  private recount(): void {
    this.leaveFeed();
    const sinceLoad = this.client.serverClock.now() - (this.store.getState().updatedAt ?? 0);
    const pause = Math.max(RECOUNT_PAUSE, 4 * this.loadTime);
    this.reload.set(() => void this.load(), Math.min(pause, Math.max(0, pause - sinceLoad)));
  }

  private leaveFeed(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
  }

  private publish(state: Partial<LiveMapState>): void {
    const now = this.client.serverClock.now();
    this.store.setState({ ...state, markers: this.markers.inView(this.view, now), updatedAt: now });
    this.saving.request();
    this.age();
  }

  /** Posts pass the age filter's limit without any change arriving. */
  private age(): void {
    this.ageing.set(() => {
      this.filterAgain();
      this.age();
    }, MINUTE);
  }

  /** Only while live: with no connection, the last known picture is better than an empty one. */
  private filterAgain(): void {
    if (!this.unsubscribe || !this.client.link.state.isOnline) return;
    const markers = this.markers.inView(this.view, this.client.serverClock.now());
    if (markers.length !== this.store.getState().markers.length) this.store.setState({ markers });
  }

  private save(): void {
    const state = this.store.getState();
    const { markers, clusters, updatedAt, isStale } = state;
    if (isStale || updatedAt === undefined || state === this.lastSaved) return;
    this.lastSaved = state;
    void this.saved.save({ query: this.query, box: this.view.box, markers, clusters, updatedAt });
  }
}
