import TinyQueue from 'tinyqueue';

import type { Bounds } from './bounds';
import { byPriority, type Entry } from './entry';
import { cellOf } from './grid';
import type { QuadNode } from './quadtree';
import type { Region } from './region';
import type { Tally } from './tally';

/** The last moment at which a filter shows an entry: -Infinity for never, Infinity for always. */
export type ShownUntil = (entry: Entry) => number;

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

  /** Every entry in the region, or nothing if there are more than `most`. */
  list(region: Region, now: number, most: number): Entry[] | undefined {
    const found: Entry[] = [];
    const visit = (node: QuadNode, inside: boolean): boolean => {
      const cover = inside ? 'wholly' : region.covers(node);
      if (cover === 'not') return true;
      const wholly = cover === 'wholly';
      if (!node.children) {
        for (const entry of node.bucket) {
          if ((wholly || region.contains(entry)) && this.shownUntil(entry) >= now)
            found.push(entry);
        }
        return found.length <= most;
      }
      if (wholly && node.size > most) {
        const { count } = this.tallyOf(node, now);
        if (count === 0 || count > most) return count === 0;
      }
      return node.children.every((child) => !child || visit(child, wholly));
    };
    return visit(this.root, false) ? found : undefined;
  }

  /** A tally for each cell of the level that holds something in the region, by `cellOf`. */
  cells(region: Region, now: number, level: number): Map<number, T> {
    const cells = new Map<number, T>();
    const cellAround = (entry: Entry) => {
      const key = cellOf(entry, level);
      let cell = cells.get(key);
      if (!cell) cells.set(key, (cell = this.newTally()));
      return cell;
    };
    const visit = (node: QuadNode, inside: boolean) => {
      const cover = inside ? 'wholly' : region.covers(node);
      if (cover === 'not') return;
      const wholly = cover === 'wholly';
      if (!node.children) {
        let cell: T | undefined;
        for (const entry of node.bucket) {
          if (!(wholly || region.contains(entry)) || this.shownUntil(entry) < now) continue;
          if (!cell || node.level < level) cell = cellAround(entry);
          cell.add(entry);
        }
      } else if (wholly && node.level >= level) {
        const tally = this.tallyOf(node, now);
        if (tally.first) cellAround(tally.first).merge(tally);
      } else {
        for (const child of node.children) if (child) visit(child, wholly);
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
      next.node.children?.forEach(offer);
      for (const entry of next.node.bucket) {
        if (this.shownUntil(entry) < now || !region.contains(entry)) continue;
        queue.push({ measure: measure.ofEntry(entry), entry, node: undefined });
      }
    }
  }

  private tallyOf(node: QuadNode, now: number): T {
    const known = node.children && this.tallies.get(node);
    if (known?.revision === node.revision && known.validUntil >= now) return known;
    const tally = this.newTally();
    tally.revision = node.revision;
    this.addBelow(node, now, tally);
    if (node.children) this.tallies.set(node, tally);
    return tally;
  }

  private addBelow(node: QuadNode, now: number, tally: T): void {
    for (const entry of node.bucket) {
      const until = this.shownUntil(entry);
      if (until < now) continue;
      tally.add(entry);
      if (until < tally.validUntil) tally.validUntil = until;
    }
    for (const child of node.children ?? []) {
      if (child?.children) tally.merge(this.tallyOf(child, now));
      else if (child) this.addBelow(child, now, tally);
    }
  }
}
