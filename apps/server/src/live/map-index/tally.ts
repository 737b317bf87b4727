import { publicPoint, type Point } from '@relief/domain/geo/point';

import { Bounds } from './bounds';
import { firstPlace, withoutFirst, type Bucket, type Choice } from './bucket';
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
    this.addPoint(entry);
    this.consider(entry);
  }

  /** The same as adding each of them. There must be at least one. */
  addChosen(bucket: Bucket, choice: Choice): void {
    for (let rest = choice; rest !== 0; rest = withoutFirst(rest)) {
      this.addPoint(bucket.pointAt(firstPlace(rest)));
    }
    this.consider(bucket.entryAt(firstPlace(choice)));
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

  private addPoint(point: Point): void {
    this.count += 1;
    this.latSum += point.lat;
    this.lngSum += point.lng;
    this.includePoint(point);
  }

  private consider(entry: Entry): void {
    if (!this.first || byPriority(entry, this.first) < 0) this.first = entry;
  }
}
