import { publicPoint, type Point } from '@relief/domain/geo/point';

import { Bounds } from './bounds';
import { byPriority, type Entry } from './entry';

/** What a cluster needs to know of its entries. The bounds are exact. */
export class Tally extends Bounds {
  count = 0;
  /** The entry that comes first by priority. */
  first: Entry | undefined = undefined;
  /** For a cached tally: the revision of its node, and when its oldest entry ages out. */
  revision = 0;
  validUntil = Infinity;
  private latSum = 0;
  private lngSum = 0;

  add(entry: Entry): void {
    this.count += 1;
    this.latSum += entry.lat;
    this.lngSum += entry.lng;
    this.includePoint(entry);
    this.consider(entry);
  }

  merge(other: this): void {
    if (!other.first) return;
    this.count += other.count;
    this.latSum += other.latSum;
    this.lngSum += other.lngSum;
    this.validUntil = Math.min(this.validUntil, other.validUntil);
    this.includeBounds(other);
    this.consider(other.first);
  }

  center(): Point {
    return publicPoint({ lat: this.latSum / this.count, lng: this.lngSum / this.count });
  }

  private consider(entry: Entry): void {
    if (!this.first || byPriority(entry, this.first) < 0) this.first = entry;
  }
}
