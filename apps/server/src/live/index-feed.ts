import { PERIODS } from '@relief/domain/limits';
import type { Marker } from '@relief/domain/live/change';

import type { Queries } from '../db/engine';
import type { MarkerSource } from '../db/marker-scan';
import type { FeedListener } from './feed';
import { isMapChannel } from './logged-change';
import type { MapIndex } from './map-index/map-index';
import { MarkerStore } from './map-index/marker-store';

/** Fills the map index from the features' tables, and then keeps it in step with the feed. */
export function feedIndex(
  index: MapIndex,
  db: Queries,
  sources: readonly MarkerSource[],
): FeedListener {
  return {
    async onRestart() {
      const store = new MarkerStore();
      const now = index.now();
      for (const source of sources) {
        for await (const markers of source.current(db, now - PERIODS.defaultMapAge)) {
          for (const marker of markers) store.apply(marker, undefined, now);
        }
      }
      index.replace(store);
    },
    onChanges(changes) {
      for (const { channel, change, json } of changes) {
        if (isMapChannel(channel)) index.apply(change as Marker, json);
      }
    },
  };
}
