import { Bucket, type Choice } from './bucket';
import { cellOf } from './grid';
import type { QuadNode } from './quadtree';
import type { Region } from './region';
import type { Sum } from './tally';
import type { TraitsTable } from './traits';

interface Remembered<T> {
  tally: T;
  /** Of the node, when it was counted. */
  revision: number;
  /** When the first of its entries ages out. */
  validUntil: number;
}

function byCell({ xs, ys }: Bucket, choice: Choice, level: number): Map<number, Choice> {
  const cells = new Map<number, Choice>();
  for (const place of choice) {
    const cell = cellOf(xs[place] as number, ys[place] as number, level);
    const places = cells.get(cell);
    if (places) places.push(place);
    else cells.set(cell, [place]);
  }
  return cells;
}

/**
 * The entries of a tree that one filter shows. It remembers a tally for each node until something
 * below it changes or ages out, so a read pays for the edge of its region and for recent writes,
 * and not for what lies inside. `now` must never go back, and what a read returns holds only until
 * the tree changes.
 */
export class Selection<T extends Sum> {
  private readonly remembered = new WeakMap<QuadNode, Remembered<T>>();

  constructor(
    readonly root: QuadNode,
    private readonly lifetimes: TraitsTable<number>,
    private readonly newTally: () => T,
  ) {}

  /** The JSON of every entry in the region, in pieces, or nothing if there are more than `most`. */
  list(region: Region, now: number, most: number): Buffer[] | undefined {
    const pieces: Buffer[] = [];
    let total = 0;
    const visit = (node: QuadNode, inside: boolean): boolean => {
      const cover = inside ? 'wholly' : region.covers(node);
      if (cover === 'not') return true;
      const wholly = cover === 'wholly';
      const { content } = node;
      if (content instanceof Bucket) {
        const choice = this.choose(content, now, wholly ? undefined : region);
        content.json.collect(choice, pieces);
        return (total += choice.length) <= most;
      }
      if (wholly && node.size > most) {
        const { count } = this.tallyOf(node, now);
        if (count === 0 || count > most) return count === 0;
      }
      return content.every((child) => !child || visit(child, wholly));
    };
    return visit(this.root, false) ? pieces : undefined;
  }

  /**
   * A tally for each cell of the level that holds something in the region, by `cellOf`. They may be
   * the remembered ones, so the caller must not change them.
   */
  cells(region: Region, now: number, level: number): Map<number, T> {
    const cells = new Map<number, T>();
    const visit = (node: QuadNode, inside: boolean) => {
      const cover = inside ? 'wholly' : region.covers(node);
      if (cover === 'not') return;
      const wholly = cover === 'wholly';
      const { content } = node;
      if (node.level >= level) {
        const tally = wholly ? this.tallyOf(node, now) : this.tallyWithin(node, region, now);
        if (tally.count > 0) cells.set(cellOf(node.west, node.south, level), tally);
      } else if (content instanceof Bucket) {
        const choice = this.choose(content, now, wholly ? undefined : region);
        for (const [cell, places] of byCell(content, choice, level)) {
          const tally = this.newTally();
          tally.addChosen(content, places);
          cells.set(cell, tally);
        }
      } else {
        for (const child of content) if (child) visit(child, wholly);
      }
    };
    visit(this.root, false);
    return cells;
  }

  total(region: Region, now: number): T {
    return this.tallyWithin(this.root, region, now);
  }

  tallyOf(node: QuadNode, now: number): T {
    return this.remember(node, now).tally;
  }

  choose(bucket: Bucket, now: number, region?: Region): Choice {
    return bucket.choose(this.lifetimes.current(), now, region);
  }

  private tallyWithin(node: QuadNode, region: Region, now: number, tally = this.newTally()): T {
    const cover = region.covers(node);
    const { content } = node;
    if (cover === 'not') return tally;
    if (cover === 'wholly') tally.merge(this.tallyOf(node, now));
    else if (content instanceof Bucket) tally.addChosen(content, this.choose(content, now, region));
    else for (const child of content) if (child) this.tallyWithin(child, region, now, tally);
    return tally;
  }

  private remember(node: QuadNode, now: number): Remembered<T> {
    const { content, revision } = node;
    const known = this.remembered.get(node);
    if (known?.revision === revision && known.validUntil >= now) return known;
    const tally = this.newTally();
    let validUntil = Infinity;
    if (content instanceof Bucket) {
      const lifetimes = this.lifetimes.current();
      const choice = content.choose(lifetimes, now);
      tally.addChosen(content, choice);
      for (const place of choice) {
        validUntil = Math.min(validUntil, content.shownUntil(lifetimes, place));
      }
    } else {
      for (const child of content) {
        if (!child) continue;
        const below = this.remember(child, now);
        tally.merge(below.tally);
        validUntil = Math.min(validUntil, below.validUntil);
      }
    }
    const counted = { tally, revision, validUntil };
    this.remembered.set(node, counted);
    return counted;
  }
}
