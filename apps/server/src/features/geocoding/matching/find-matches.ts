import { distanceKm } from '@relief/domain/geo/point';

import type { AddressBook } from '../addresses/address-book';
import { by, COSTS, type RankedMatch } from './fit';
import { distanceToFocus, type Focus } from './focus';
import { matchImportedLocality } from './imported-locality';
import { findLocalities, SAME_PLACE_KM, type Locality } from './localities';
import { readQuery, type Query } from './query';
import { readingsOf } from './readings';
import { matchStreets } from './street-matches';

const MOST_MATCHES = 8;
/** Candidates that cost this much more than the best one are not worth showing. */
const COST_WINDOW = 2;
/** After any street that fits. */
const FALLBACK_COST = 10;
/** One address in two postcodes or two files is the same place. */
const SAME_SPOT_KM = 0.05;

function asMatches(query: Query, localities: Locality[]): RankedMatch[] {
  const explained = new Set(localities.flatMap((locality) => locality.explains));
  const isWholeText = explained.size === query.words.length;
  return localities.map(({ label, lat, lng, precision, cost }) => ({
    matchedAddress: label,
    lat,
    lng,
    precision,
    // A street that fits as well as a guessed town is likelier: its addresses were imported.
    cost: (isWholeText ? 0 : FALLBACK_COST) + (cost > 0 ? COSTS.unknownWords : 0),
  }));
}

function isRepeat(match: RankedMatch, earlier: RankedMatch): boolean {
  const km = distanceKm(match, earlier);
  const hasSameName = match.matchedAddress.toLowerCase() === earlier.matchedAddress.toLowerCase();
  if (hasSameName) return km <= SAME_PLACE_KM;
  if (match.precision === 'street') return earlier.precision === 'street' && km === 0;
  return match.precision === earlier.precision && km <= SAME_SPOT_KM && match.cost > earlier.cost;
}

export function namesLocality(text: string): boolean {
  return findLocalities(readQuery(text), []).length > 0;
}

/** Everything that fits the text, best first. Among equals, the nearest to a point of `focus`. */
export async function findMatches(
  books: readonly AddressBook[],
  text: string,
  focus: readonly Focus[],
): Promise<RankedMatch[]> {
  const query = readQuery(text);
  const localities = findLocalities(query, focus);
  const search = { query, readings: readingsOf(query), localities, focus };
  const streets = await Promise.all(books.map((book) => matchStreets(book, search)));
  const imported = await Promise.all(books.map((book) => matchImportedLocality(book, query)));
  const unlisted = imported
    .flat()
    .filter((one) => localities.every((listed) => distanceKm(one, listed) > SAME_PLACE_KM));
  // The sorts are stable: cost decides, then nearness, and a ZIP code stays ahead of its town.
  const matches = [...streets.flat(), ...unlisted, ...asMatches(query, localities)]
    .sort(by((match) => (match.precision === 'postcode' ? 0 : distanceToFocus(match, focus))))
    .sort(by((match) => match.cost));
  const worst = (matches[0]?.cost ?? 0) + COST_WINDOW;
  const shown: RankedMatch[] = [];
  for (const match of matches) {
    if (match.cost > worst || shown.length === MOST_MATCHES) break;
    if (!shown.some((earlier) => isRepeat(match, earlier))) shown.push(match);
  }
  return shown;
}
