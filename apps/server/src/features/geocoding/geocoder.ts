import { areaCenter } from '@relief/domain/geo/area';
import { boxCenter } from '@relief/domain/geo/box';
import { distanceKm, roundTo, type Point } from '@relief/domain/geo/point';
import type { GeocodeMatch, NearestTown } from '@relief/domain/geocoding/routes';
import { LRUCache } from 'lru-cache';

import type { Queries } from '../../db/engine';
import { BUNDLED_ADDRESSES } from './addresses/bundled-addresses';
import { databaseAddressBook } from './addresses/database-address-book';
import { memoryAddressBook } from './addresses/memory-address-book';
import { townNearest } from './gazetteer/gazetteer';
import { shortLabel } from './gazetteer/town';
import { findMatches, namesLocality } from './matching/find-matches';
import { COSTS, type RankedMatch } from './matching/fit';
import type { Focus } from './matching/focus';

const MOST_EVENTS = 20;
/** What the user is looking at counts for more than an event. */
const EVENT_HANDICAP_KM = 200;
/** Two doors of one building are no reason to doubt an address. */
const SAME_ADDRESS_KM = 0.1;

export interface Located {
  /** The best match, however coarse. */
  match: GeocodeMatch | null;
  /** It is an exact address as spelled, and no other fits as well, so nobody needs to confirm it. */
  isCertain: boolean;
}

export interface Geocoder {
  /** Best first. Equal names are ranked by nearness to `near`, then to active events. */
  search(text: string, options?: { near?: Point }): Promise<GeocodeMatch[]>;
  /** For text that nobody is there to check, such as a row of a file. */
  locate(text: string): Promise<Located>;
  /** Null where none is within 100 km. Reads a local file, so it is cheap enough for labels. */
  nearestTown(point: Point): NearestTown | null;
  /** The name of the town nearest to an area's centre. */
  townOfArea(areaId: string): string | null;
}

async function activeEventCentres(db: Queries): Promise<Focus[]> {
  const events = await db
    .selectFrom('disasters')
    .select(['west', 'south', 'east', 'north'])
    .where('ended_at', 'is', null)
    .orderBy('started_at', 'desc')
    .limit(MOST_EVENTS)
    .execute();
  return events.map(({ west, south, east, north }) => ({
    ...boxCenter([west, south, east, north]),
    handicapKm: EVENT_HANDICAP_KM,
  }));
}

function withoutCost({ matchedAddress, lat, lng, precision }: RankedMatch): GeocodeMatch {
  return { matchedAddress, lat, lng, precision };
}

function isRival(other: RankedMatch, best: RankedMatch): boolean {
  return (
    other.cost - best.cost < COSTS.neighbouringPlace && distanceKm(other, best) > SAME_ADDRESS_KM
  );
}

/** A dashboard names dozens of areas at each read, and mostly the same ones. */
const areaTowns = new LRUCache<string, { name: string | null }>({
  max: 10_000,
  memoMethod: (areaId) => ({ name: townNearest(areaCenter(areaId))?.name ?? null }),
});

export function createGeocoder(db: Queries): Geocoder {
  const imported = databaseAddressBook(db);
  const books = [imported, memoryAddressBook(BUNDLED_ADDRESSES)];
  return {
    async search(text, { near } = {}) {
      const focus = [...(near ? [near] : []), ...(await activeEventCentres(db))];
      return (await findMatches(books, text, focus)).map(withoutCost);
    },
    async locate(text) {
      // A bare "100 Main St" is in the area whose addresses were imported, not in Springfield.
      const likelyBooks = namesLocality(text) ? books : [imported];
      const [best, ...others] = await findMatches(likelyBooks, text, await activeEventCentres(db));
      if (!best) return { match: null, isCertain: false };
      // Vine Street may be a typo of Pine Street, or a street that the table lacks.
      const isAsWritten = best.precision === 'address' && best.cost < COSTS.typo;
      const isCertain = isAsWritten && !others.some((one) => isRival(one, best));
      return { match: withoutCost(best), isCertain };
    },
    townOfArea: (areaId) => areaTowns.memo(areaId).name,
    nearestTown(point) {
      const town = townNearest(point);
      if (!town) return null;
      const distance = roundTo(distanceKm(point, town), 1);
      return { name: town.name, label: shortLabel(town), distanceKm: distance };
    },
  };
}
