import { publicPoint, type Point } from '@relief/domain/geo/point';

import { Bounds } from './bounds';
import type { Bucket, Choice } from './bucket';
import { byPriority, type Entry } from './entry';
import { toDegrees } from './grid';

/** What a `Selection` adds up. */
export interface Sum {
  readonly count: number;
  addChosen(bucket: Bucket, choice: Choice): void;
  merge(other: this): void;
}

/** What a cluster needs to know of its entries. The bounds are exact. */
export class Tally extends Bounds implements Sum {
  count = 0;
  /** The entry that comes first by priority. */
  first: Entry | undefined = undefined;
  private xSum = 0;
  private ySum = 0;

  /** For an entry that is in no bucket. */
  add(entry: Entry): void {
    const { x, y } = entry;
    this.include(x, y, x, y);
    this.addCount(1, x, y, entry);
  }

  addChosen(bucket: Bucket, choice: Choice): void {
    if (choice.length === 0) return;
    const { xs, ys } = bucket;
    let xSum = 0;
    let ySum = 0;
    for (const place of choice) {
      const x = xs[place] as number;
      const y = ys[place] as number;
      xSum += x;
      ySum += y;
      this.include(x, y, x, y);
    }
    this.addCount(choice.length, xSum, ySum, bucket.entry(choice[0] as number));
  }

  merge(other: this): void {
    if (!other.first) return;
    this.include(other.west, other.south, other.east, other.north);
    this.addCount(other.count, other.xSum, other.ySum, other.first);
  }

  center(): Point {
    const { xSum, ySum, count } = this;
    return publicPoint({ lat: toDegrees(ySum / count), lng: toDegrees(xSum / count) });
  }

  private addCount(count: number, xSum: number, ySum: number, first: Entry): void {
    this.count += count;
    this.xSum += xSum;
    this.ySum += ySum;
    if (!this.first || byPriority(first, this.first) < 0) this.first = first;
  }
}
