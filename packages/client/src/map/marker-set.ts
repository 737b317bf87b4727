import { boxContains } from '@relief/domain/geo/box';
import type { Marker } from '@relief/domain/live/change';
import { matchesFilter } from '@relief/domain/map/filter';

import type { MapView } from './map-query';

/** The latest version of each marker. Removed ones stay, so that a late change cannot revive one. */
export class MarkerSet {
  private readonly markers = new Map<string, Marker>();

  constructor(markers: Marker[] = []) {
    this.apply(markers);
  }

  get size(): number {
    return this.markers.size;
  }

  apply(changes: Marker[]): void {
    for (const change of changes) {
      const key = `${change.type}:${change.id}`;
      const known = this.markers.get(key);
      if (!known || known.version < change.version) this.markers.set(key, change);
    }
  }

  inView({ box, filter }: MapView, now: number): Marker[] {
    return [...this.markers.values()].filter(
      (marker) => boxContains(box, marker) && matchesFilter(marker, filter, now),
    );
  }
}
