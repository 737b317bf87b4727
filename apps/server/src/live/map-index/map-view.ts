import type { Box } from '@relief/domain/geo/box';
import { CAPS } from '@relief/domain/limits';
import type { Cluster } from '@relief/domain/map/routes';

import { isCritical, type Entry } from './entry';
import { cellOf, clusterLevel } from './grid';
import { BoxRegion } from './region';
import type { Selection } from './selection';
import { Tally } from './tally';

function toCluster(tally: Tally): Cluster {
  const { lat, lng } = tally.center();
  const critical = tally.first !== undefined && isCritical(tally.first);
  return { lat, lng, count: tally.count, critical, bbox: tally.toBox() };
}

/** Draws one box: every match as a marker while they are few, and otherwise one item a cell. */
export class MapView {
  private readonly level: number;
  private readonly added: Entry[] = [];
  private readonly addedCells = new Map<number, Tally>();

  constructor(
    private readonly box: Box,
    zoom: number,
    private readonly mostItems: number = CAPS.mapItems,
  ) {
    this.level = clusterLevel(box, zoom, mostItems);
  }

  /** For a match that the index does not hold. Memory stays flat however many there are. */
  add(entry: Entry): void {
    if (this.added.length <= this.mostItems) this.added.push(entry);
    const key = cellOf(entry.x, entry.y, this.level);
    const cell = this.addedCells.get(key) ?? new Tally();
    this.addedCells.set(key, cell);
    cell.add(entry);
  }

  /** Each of `markers` is the JSON of one marker, or of several with commas between. */
  draw(selection: Selection<Tally>, now: number): { markers: Buffer[]; clusters: Cluster[] } {
    const region = new BoxRegion(this.box);
    const room = this.mostItems - this.added.length;
    const all = room < 0 ? undefined : selection.list(region, now, room);
    if (all) return { markers: all.concat(this.added.map(({ json }) => json)), clusters: [] };

    const cells = selection.cells(region, now, this.level);
    for (const [key, added] of this.addedCells) {
      const cell = cells.get(key);
      if (cell) added.merge(cell);
      cells.set(key, added);
    }
    const markers: Buffer[] = [];
    const clusters: Cluster[] = [];
    for (const cell of cells.values()) {
      if (cell.count === 1 && cell.first) markers.push(cell.first.json);
      else clusters.push(toCluster(cell));
    }
    return { markers, clusters };
  }
}
