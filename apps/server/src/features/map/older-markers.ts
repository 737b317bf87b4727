import { Refusal } from '@relief/domain/errors';
import type { Box } from '@relief/domain/geo/box';
import { HOUR, PERIODS } from '@relief/domain/limits';
import { matchesFilter, type MapFilter } from '@relief/domain/map/filter';
import pLimit from 'p-limit';

import { toEntry, type Entry } from '../../live/map-index/entry';
import type { Services } from '../../services';

/** A total is true or is not given: a view over more rows than this is refused. */
const MOST_ROWS = 200_000;

/** Scans take turns, so that browsing the past cannot crowd out requests for help. */
const SCANS_AT_ONCE = 2;
const MOST_WAITING = 100;

export function reachesPastIndex({ age }: MapFilter): boolean {
  return age !== undefined && age * HOUR > PERIODS.defaultMapAge;
}

/** Returns a function that hands over each match which has aged out of the index. */
export function olderMarkers({ database, mapIndex, markerSources }: Services) {
  const turns = pLimit(SCANS_AT_ONCE);

  async function scan(box: Box, filter: MapFilter, add: (entry: Entry) => void): Promise<void> {
    const now = mapIndex.now();
    const since = now - (filter.age ?? 0) * HOUR;
    const window = { box, since, until: now - PERIODS.defaultMapAge };
    let rows = 0;
    for (const source of markerSources) {
      if (filter.type?.length && !filter.type.includes(source.type)) continue;
      for await (const markers of source.older?.(database.read, window, filter) ?? []) {
        rows += markers.length;
        if (rows > MOST_ROWS) throw new Refusal('view_too_large');
        for (const marker of markers) {
          // The index keeps an aged marker until its next sweep, and counts it until then.
          if (mapIndex.has(marker.type, marker.id)) continue;
          if (matchesFilter(marker, filter, now)) add(toEntry(marker));
        }
      }
    }
  }

  return (box: Box, filter: MapFilter, add: (entry: Entry) => void) => {
    if (turns.pendingCount >= MOST_WAITING) throw new Refusal('unavailable');
    return turns(scan, box, filter, add);
  };
}
