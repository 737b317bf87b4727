import TinyQueue from 'tinyqueue';

import type { Bounds } from './bounds';
import { Bucket, type Choice } from './bucket';
import { byPriority, type Entry } from './entry';
import type { QuadNode } from './quadtree';
import type { Region } from './region';
import type { Selection } from './selection';
import type { Tally } from './tally';

/** Orders a search before priority does. */
interface Measure {
  ofEntry(entry: Entry): number;
  /** Never more than the measure of an entry within the bounds. */
  ofBounds(bounds: Bounds): number;
}

interface Candidate {
  measure: number;
  /** For a node, the most pressing entry below it. */
  entry: Entry;
  node: QuadNode | undefined;
  /** For an entry, those of its bucket that are not candidates yet. */
  following: Iterator<Entry, undefined> | undefined;
}

function* entriesOf(bucket: Bucket, choice: Choice): Generator<Entry, undefined> {
  for (const place of choice) yield bucket.entry(place);
}

/** Entries by measure and then by priority. It opens only the nodes that hold the next one. */
export function* inOrder(
  selection: Selection<Tally>,
  region: Region,
  now: number,
  measure?: Measure,
): Generator<Entry> {
  const queue = new TinyQueue<Candidate>(
    [],
    (one, other) => one.measure - other.measure || byPriority(one.entry, other.entry),
  );
  const offerNode = (node: QuadNode | undefined) => {
    if (!node || region.covers(node) === 'not') return;
    const tally = selection.tallyOf(node, now);
    if (!tally.first) return;
    const least = measure?.ofBounds(tally) ?? 0;
    queue.push({ measure: least, entry: tally.first, node, following: undefined });
  };
  const offerEntry = (entry: Entry | undefined, following?: Candidate['following']) => {
    if (!entry) return;
    queue.push({ measure: measure?.ofEntry(entry) ?? 0, entry, node: undefined, following });
  };

  offerNode(selection.root);
  for (let next = queue.pop(); next; next = queue.pop()) {
    const { entry, node, following } = next;
    if (!node) {
      yield entry;
      offerEntry(following?.next().value, following);
    } else if (node.content instanceof Bucket) {
      const entries = entriesOf(node.content, selection.choose(node.content, now, region));
      // A bucket is in order of priority, so with no measure its entries can wait their turn.
      if (measure) for (const each of entries) offerEntry(each);
      else offerEntry(entries.next().value, entries);
    } else {
      node.content.forEach(offerNode);
    }
  }
}
