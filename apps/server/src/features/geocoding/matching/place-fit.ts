import { distanceKm } from '@relief/domain/geo/point';

import type { Street } from '../addresses/address-book';
import { townNearest } from '../gazetteer/gazetteer';
import { qualifiersOf } from '../gazetteer/town';
import { TRAILING_TYPES } from '../language/abbreviations';
import { isOneTypoApart } from '../language/typos';
import { placeKey, wordsOf } from '../language/words';
import { COSTS, type Fit } from './fit';
import { SAME_PLACE_KM, type Locality } from './localities';
import { explain, type Query, type Span } from './query';
import type { Reading } from './readings';

const SMALLEST_TOWN_RADIUS_KM = 3;
const PEOPLE_PER_SQUARE_KM = 1000;

/** The gazetteer has no borders, so a town is taken as a circle that would hold its people. */
function isWithin(locality: Locality, street: Street): boolean {
  const people = locality.precision === 'town' ? locality.town.population : 0;
  const radiusKm = Math.sqrt(people / PEOPLE_PER_SQUARE_KM / Math.PI);
  return distanceKm(locality, street) <= Math.max(radiusKm, SMALLEST_TOWN_RADIUS_KM);
}

/** Compares the words around the street and number with where a street lies. */
export function placeFit(
  query: Query,
  reading: Reading,
  street: Street,
  localities: Locality[],
): Fit | undefined {
  if (reading.rest.length === 0) return { cost: 0 };
  const unexplained = new Set(reading.rest);
  const accountFor = (test: (span: Span) => boolean) => explain(query, unexplained, test);
  const isBegun = (span: Span, key: string, typed: string) =>
    span.end === query.words.length && typed !== '' && key.startsWith(typed);
  const named = localities.filter(({ explains }) => explains.every((at) => unexplained.has(at)));
  const nearby = named.filter((locality) => distanceKm(locality, street) <= SAME_PLACE_KM);

  const hasPostcode = accountFor((span) => span.postcodeKey === street.postcodeKey);
  const hasTown = accountFor((span) => span.placeKey === street.townKey);
  const hasMistypedTown = accountFor((span) => isOneTypoApart(span.placeKey, street.townKey));
  const region = placeKey(wordsOf(street.region));
  accountFor((span) => span.placeKey === region);
  let cost = hasMistypedTown ? COSTS.neighbouringPlace : 0;

  // In "12 Harrison Creek Road" the street is not Harrison.
  const { end } = reading.street;
  const isCutShort = () => unexplained.has(end) && !query.breaks.has(end) && !reading.name.type;
  const next = query.words[end] ?? '';
  if (isCutShort() && next.length > 2 && TRAILING_TYPES.has(next)) return undefined;

  if (unexplained.size > 0) {
    const town = townNearest(street);
    const qualifiers = town ? qualifiersOf(town) : [];
    accountFor((span) => qualifiers.includes(span.placeKey));
  }
  // People write the postal town or the next ZIP code for a street just over the boundary.
  const neighbours = nearby.filter(
    ({ explains }) => explains.filter((at) => unexplained.delete(at)).length > 0,
  );
  cost += neighbours.length * COSTS.neighbouringPlace;
  const isOwnPlace = hasPostcode || hasTown || hasMistypedTown;
  // The next town may have a Main Street of its own, which is not in the table.
  const doubtful =
    neighbours.length > 0 && !isOwnPlace && !nearby.some((one) => isWithin(one, street));
  if (unexplained.size === 0) return { cost, doubtful };

  accountFor(
    (span) =>
      isBegun(span, street.townKey, span.placeKey) ||
      (span.postcodeKey.length < 4 && isBegun(span, street.postcodeKey, span.postcodeKey)),
  );
  // "Spring" may be half of Springfield, or the whole of another town.
  if (unexplained.size === 0) return { cost: cost + COSTS.omittedWord, doubtful: true };

  const isElsewhere = named.length > 0 && nearby.length === 0 && !hasPostcode;
  const isConfirmed = isOwnPlace || nearby.length > 0;
  if (isElsewhere || !isConfirmed || isCutShort()) return undefined;
  return { cost: cost + COSTS.unknownWords + unexplained.size / 10, doubtful: true };
}
