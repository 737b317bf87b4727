import type { Point } from '@relief/domain/geo/point';
import TinyQueue from 'tinyqueue';

import type { Bounds } from './bounds';
import { Bucket, firstPlace, sizeOf, withoutFirst, type Choice, type ShownUntil } from './bucket';
import { byPriority, type Entry } from './entry';
import { cellOf } from './grid';
import type { QuadNode } from './quadtree';
import type { Region } from './region';
import type { Tally } from './tally';

/** Orders a search before priority does. */
export interface Measure {
  ofEntry(entry: Entry): number;
  /** Never more than the measure of an entry within the bounds. */
  ofBounds(bounds: Bounds): number;
}

const UNMEASURED: Measure = { ofEntry: () => 0, ofBounds: () => 0 };

interface Candidate {
  measure: number;
  /** For a node, the most pressing entry below it. */
  entry: Entry;
  node?: QuadNode;
}

/**
 * The entries of a tree that one filter shows. It remembers a tally for each branch until something
 * below it changes or ages out, so a read pays for the edge of its region and for recent writes,
 * and not for what lies inside. `now` must never go back.
 */
export class Selection<T extends Tally> {
  private readonly tallies = new WeakMap<QuadNode, T>();

  constructor(
    private readonly root: QuadNode,
    private readonly shownUntil: ShownUntil,
    private readonly newTally: () => T,
  ) {}

  /** The JSON of every entry in the region, in pieces, or nothing if there are more than `most`. */
  list(region: Region, now: number, most: number): string[] | undefined {
    const found: [Bucket, Choice][] = [];
    let total = 0;
    const visit = (node: QuadNode, inside: boolean): boolean => {
      const cover = inside ? 'wholly' : region.covers(node);
      if (cover === 'not') return true;
      const wholly = cover === 'wholly';
      const { content } = node;
      if (content instanceof Bucket) {
        const choice = this.choose(content, now, wholly ? undefined : region);
        if (choice !== 0) found.push([content, choice]);
        return (total += sizeOf(choice)) <= most;
      }
      if (wholly && node.size > most) {
        const { count } = this.tallyOf(node, now);
        if (count === 0 || count > most) return count === 0;
      }
      return content.every((child) => !child || visit(child, wholly));
    };
    if (!visit(this.root, false)) return undefined;
    const pieces: string[] = [];
    for (const [bucket, choice] of found) bucket.collectJson(choice, pieces);
    return pieces;
  }

  /** A tally for each cell of the level that holds something in the region, by `cellOf`. */
  cells(region: Region, now: number, level: number): Map<number, T> {
    const cells = new Map<number, T>();
    const cellAround = (point: Point) => {
      const key = cellOf(point, level);
      let cell = cells.get(key);
      if (!cell) cells.set(key, (cell = this.newTally()));
      return cell;
    };
    const visit = (node: QuadNode, inside: boolean) => {
      const cover = inside ? 'wholly' : region.covers(node);
      if (cover === 'not') return;
      const wholly = cover === 'wholly';
      const { content } = node;
      if (content instanceof Bucket) {
        let rest = this.choose(content, now, wholly ? undefined : region);
        while (rest !== 0) {
          const place = firstPlace(rest);
          // A bucket that spans several cells is shared out one entry at a time.
          const sameCell = node.level >= level ? rest : 1 << place;
          cellAround(content.pointAt(place)).addChosen(content, sameCell);
          rest &= ~sameCell;
        }
      } else if (wholly && node.level >= level) {
        const tally = this.tallyOf(node, now);
        if (tally.first) cellAround(tally.first).merge(tally);
      } else {
        for (const child of content) if (child) visit(child, wholly);
      }
    };
    visit(this.root, false);
    return cells;
  }

  total(region: Region, now: number): T {
    return this.cells(region, now, 0).get(0) ?? this.newTally();
  }

  /** Entries by measure and then by priority. It opens only the nodes that hold the next one. */
  *inOrder(region: Region, now: number, measure = UNMEASURED): Generator<Entry> {
    const queue = new TinyQueue<Candidate>(
      [],
      (one, other) => one.measure - other.measure || byPriority(one.entry, other.entry),
    );
    const offer = (node: QuadNode | undefined) => {
      if (!node || region.covers(node) === 'not') return;
      const tally = this.tallyOf(node, now);
      if (tally.first) queue.push({ measure: measure.ofBounds(tally), entry: tally.first, node });
    };
    offer(this.root);
    for (let next = queue.pop(); next; next = queue.pop()) {
      if (!next.node) {
        yield next.entry;
        continue;
      }
      const { content } = next.node;
      if (!(content instanceof Bucket)) {
        content.forEach(offer);
        continue;
      }
      for (let rest = this.choose(content, now, region); rest !== 0; rest = withoutFirst(rest)) {
        const entry = content.entryAt(firstPlace(rest));
        queue.push({ measure: measure.ofEntry(entry), entry, node: undefined });
      }
    }
  }

  private choose(bucket: Bucket, now: number, region?: Region): Choice {
    const shown = bucket.shown(this.shownUntil, now);
    return region ? bucket.within(region, shown) : shown;
  }

  private tallyOf(node: QuadNode, now: number): T {
    const isBranch = !(node.content instanceof Bucket);
    const known = isBranch ? this.tallies.get(node) : undefined;
    if (known?.revision === node.revision && known.validUntil >= now) return known;
    const tally = this.newTally();
    tally.revision = node.revision;
    this.addBelow(node, now, tally);
    if (isBranch) this.tallies.set(node, tally);
    return tally;
  }

  private addBelow({ content }: QuadNode, now: number, tally: T): void {
    if (content instanceof Bucket) {
      const shown = this.choose(content, now);
      if (shown !== 0) tally.addChosen(content, shown);
      tally.validUntil = Math.min(tally.validUntil, content.lastShownUntil);
      return;
    }
    for (const child of content) {
      if (child?.content instanceof Bucket) this.addBelow(child, now, tally);
      else if (child) tally.merge(this.tallyOf(child, now));
    }
  }
}
