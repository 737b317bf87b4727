import type { Box } from '@relief/domain/geo/box';

import { byPriority, type Entry } from './entry';
import { inOrder } from './in-order';
import { take, type Slice } from './map-index';
import { BoxRegion } from './region';
import type { Selection } from './selection';
import type { Tally } from './tally';

/** One page of the matches in a box, by priority. */
export class MarkerList {
  private readonly end: number;
  private added: Entry[] = [];
  private addedCount = 0;

  constructor(
    private readonly box: Box,
    private readonly slice: Required<Slice>,
  ) {
    this.end = slice.offset + slice.limit;
  }

  /** For a match that the index does not hold. Only those that may reach the page are kept. */
  add(entry: Entry): void {
    this.addedCount += 1;
    if (this.added.push(entry) < 2 * this.end) return;
    this.added = this.added.sort(byPriority).slice(0, this.end);
  }

  read(selection: Selection<Tally>, now: number): { markers: Entry[]; total: number } {
    const region = new BoxRegion(this.box);
    const leading = take(inOrder(selection, region, now), { limit: this.end });
    return {
      markers: leading.concat(this.added).sort(byPriority).slice(this.slice.offset, this.end),
      total: selection.total(region, now).count + this.addedCount,
    };
  }
}
