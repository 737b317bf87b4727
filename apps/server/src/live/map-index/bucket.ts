import type { Point } from '@relief/domain/geo/point';

import { byPriority, type Entry } from './entry';
import type { Region } from './region';

/** A `Choice` has 32 bits. */
export const BUCKET_SIZE = 32;

/** Some of a bucket's entries, one bit for each place. It holds until the bucket changes. */
export type Choice = number;

/** The last moment at which a filter shows an entry: -Infinity for never, Infinity for always. */
export type ShownUntil = (entry: Entry) => number;

export const firstPlace = (choice: Choice) => 31 - Math.clz32(choice & -choice);
export const withoutFirst = (choice: Choice): Choice => choice & (choice - 1);

export function sizeOf(choice: Choice): number {
  let size = 0;
  for (let rest = choice; rest !== 0; rest = withoutFirst(rest)) size += 1;
  return size;
}

/**
 * The few entries of one leaf. They lie all over the heap, and waiting for each to come from memory
 * would be most of a read. So the first read after a change lays their points and their JSON side
 * by side, and later reads need not look at an entry at all.
 */
export class Bucket {
  /** By priority, once `shown` has been asked. */
  readonly entries: Entry[] = [];
  /** Latitude and longitude of each entry, in turn. */
  private points: number[] = [];
  /** The JSON of all entries with commas between, and where each one starts. */
  private text = '';
  private starts: number[] = [];
  /** The answer for the filter that asked last. */
  private lastFilter: ShownUntil | undefined = undefined;
  private lastShown: Choice = 0;
  /** When the first entry of that answer ages out. */
  lastShownUntil = -Infinity;

  add(entry: Entry): void {
    this.entries.push(entry);
    this.forgetLayout();
  }

  remove(entry: Entry): void {
    this.entries.splice(this.entries.indexOf(entry), 1);
    this.forgetLayout();
  }

  /** What the filter shows now. Every other choice is a part of one that came from here. */
  shown(filter: ShownUntil, now: number): Choice {
    if (filter === this.lastFilter && now <= this.lastShownUntil) return this.lastShown;
    if (!this.lastFilter) this.layOutPoints();
    this.lastFilter = filter;
    this.lastShown = 0;
    this.lastShownUntil = Infinity;
    this.entries.forEach((entry, place) => {
      const until = filter(entry);
      if (until < now) return;
      this.lastShown |= 1 << place;
      if (until < this.lastShownUntil) this.lastShownUntil = until;
    });
    return this.lastShown;
  }

  within(region: Region, choice: Choice): Choice {
    let inside = 0;
    for (let rest = choice; rest !== 0; rest = withoutFirst(rest)) {
      const place = firstPlace(rest);
      if (region.contains(this.pointAt(place))) inside |= 1 << place;
    }
    return inside;
  }

  pointAt(place: number): Point {
    return { lat: this.points[2 * place] as number, lng: this.points[2 * place + 1] as number };
  }

  entryAt(place: number): Entry {
    return this.entries[place] as Entry;
  }

  /** Adds the chosen entries' JSON to `pieces`, with neighbours in one piece. */
  collectJson(choice: Choice, pieces: string[]): void {
    if (!this.text) this.layOutText();
    for (let rest = choice; rest !== 0;) {
      const first = firstPlace(rest);
      let end = first;
      for (; rest !== 0 && firstPlace(rest) === end; rest = withoutFirst(rest)) end += 1;
      pieces.push(this.jsonOf(first, end));
    }
  }

  private jsonOf(first: number, end: number): string {
    return this.text.slice(this.starts[first], (this.starts[end] as number) - 1);
  }

  private layOutPoints(): void {
    this.points = [];
    for (const { lat, lng } of this.entries.sort(byPriority)) this.points.push(lat, lng);
  }

  private layOutText(): void {
    let start = 0;
    this.text = this.entries.map(({ json }) => json).join(',');
    this.starts = [0, ...this.entries.map(({ json }) => (start += json.length + 1))];
    // A slice shares the memory of its string, so the text is not held twice.
    this.entries.forEach((entry, place) => (entry.json = this.jsonOf(place, place + 1)));
  }

  private forgetLayout(): void {
    this.lastFilter = undefined;
    this.text = '';
  }
}
