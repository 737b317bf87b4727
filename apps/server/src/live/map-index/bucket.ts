import type { MarkerType } from '@relief/domain/live/change';

import { byPriority, priorityOf, type Entry } from './entry';
import { JsonList } from './json-list';
import type { Region } from './region';
import { traitsAt, type Traits } from './traits';

export const LARGEST_BUCKET = 256;

/** Places in a bucket, in order. It holds until the bucket changes. */
export type Choice = number[];
const scratch: Choice = Array.from({ length: LARGEST_BUCKET }, () => 0);

/** By traits, how long after its last change a filter shows an entry: from -Infinity to Infinity. */
type Lifetimes = readonly number[];

/**
 * The entries of one leaf, by priority. As objects they would lie all over the heap, and waiting
 * for each to come from memory would be most of a read. So each field is a column.
 */
export class Bucket {
  readonly ids: string[] = [];
  readonly xs: number[] = [];
  readonly ys: number[] = [];
  readonly traits: number[] = [];
  readonly times: number[] = [];
  readonly headcounts: number[] = [];
  readonly json = new JsonList();

  get size(): number {
    return this.ids.length;
  }

  add(entry: Entry): void {
    const place = this.placeFor(entry);
    this.ids.splice(place, 0, entry.id);
    this.xs.splice(place, 0, entry.x);
    this.ys.splice(place, 0, entry.y);
    this.traits.splice(place, 0, entry.traits.index);
    this.times.splice(place, 0, entry.at);
    this.headcounts.splice(place, 0, entry.headcount);
    this.json.insert(place, entry.json);
  }

  remove(place: number): void {
    const { ids, xs, ys, traits, times, headcounts } = this;
    for (const column of [ids, xs, ys, traits, times, headcounts]) column.splice(place, 1);
    this.json.remove(place);
  }

  placeOf(type: MarkerType, id: string): number {
    return this.ids.findIndex(
      (each, place) => each === id && this.entry(place).traits.type === type,
    );
  }

  /** What a filter shows now: in the region, if one is given. */
  choose(lifetimes: Lifetimes, now: number, region?: Region): Choice {
    const { xs, ys, traits, times } = this;
    const chosen = scratch;
    let count = 0;
    for (let place = 0; place < xs.length; place++) {
      const lifetime = lifetimes[traits[place] as number] as number;
      if (lifetime < Infinity && (times[place] as number) + lifetime < now) continue;
      // At a region's edge an `if` here would be guessed wrong for every other entry.
      chosen[count] = place;
      count += region ? Number(region.contains(xs[place] as number, ys[place] as number)) : 1;
    }
    return chosen.slice(0, count);
  }

  shownUntil(lifetimes: Lifetimes, place: number): number {
    return (this.times[place] as number) + (lifetimes[this.traits[place] as number] as number);
  }

  /** It holds until the bucket changes. */
  entry(place: number): Entry {
    return new StoredEntry(this, place);
  }

  private placeFor(entry: Entry): number {
    let [low, high] = [0, this.size];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (byPriority(this.entry(middle), entry) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

class StoredEntry implements Entry {
  readonly priority: number;

  constructor(
    private readonly bucket: Bucket,
    private readonly place: number,
  ) {
    this.priority = priorityOf(this.traits, this.at);
  }

  get id(): string {
    return this.bucket.ids[this.place] as string;
  }

  get x(): number {
    return this.bucket.xs[this.place] as number;
  }

  get y(): number {
    return this.bucket.ys[this.place] as number;
  }

  get traits(): Traits {
    return traitsAt(this.bucket.traits[this.place] as number);
  }

  get at(): number {
    return this.bucket.times[this.place] as number;
  }

  get headcount(): number {
    return this.bucket.headcounts[this.place] as number;
  }

  get json(): Buffer {
    return this.bucket.json.slice(this.place, this.place + 1);
  }
}
