import { distanceKm, type Point } from '@relief/domain/geo/point';

import {
  findZip,
  townsAlsoKnownAs,
  townsStartingWith,
  townsWithKeys,
} from '../gazetteer/gazetteer';
import { fullLabel, qualifiersOf, type Town } from '../gazetteer/town';
import { TRAILING_TYPES } from '../language/abbreviations';
import { correctionsOf } from '../language/typos';
import { by, COSTS } from './fit';
import { distanceToFocus, type Focus } from './focus';
import { explain, positionsOf, type Query, type Span } from './query';

/** A postcode belongs to a town, and a street to either, within this distance. */
export const SAME_PLACE_KM = 40;
const POSTCODE_LIKE = /\d/;
const SHORTEST_COMPLETED_KEY = 4;
const SHORTEST_CORRECTED_KEY = 6;
const LONGEST_CORRECTED_KEY = 30;
/** Roma is Rome before it is the small town in Texas, but Lancaster is not Lincoln's old name. */
const OTHER_NAME_WEIGHT = 0.1;

/** A town or ZIP code that the text names. */
export interface Locality extends Point {
  label: string;
  precision: 'postcode' | 'town';
  town: Town;
  /** Ranks equal names: the population, or a share of it where the name is not the usual one. */
  weight: number;
  /** The positions of the words that it accounts for: its name, region and country. */
  explains: number[];
  /** How many of the words after its name it does not account for. */
  strayWords: number;
  cost: number;
}

/** A town's name begins a part of the text, or follows a street's type, direction or number. */
function canBeginTown({ words, breaks }: Query, { start }: Span): boolean {
  const before = words.slice(Math.max(0, start - 2), start);
  const followsNumber = POSTCODE_LIKE.test(words[start - 1] ?? '');
  const isPostcode = start === 1 && /^\d{4,}/.test(words[0] ?? '');
  return (
    breaks.has(start) ||
    (followsNumber && (start > 1 || isPostcode)) ||
    (start > 1 && before.some((word) => TRAILING_TYPES.has(word)))
  );
}

function asLocality(query: Query, span: Span, town: Town, cost: number): Locality | undefined {
  const stray = new Set([...query.words.keys()].slice(span.end));
  const qualifiers = stray.size > 0 ? qualifiersOf(town) : [];
  explain(query, stray, ({ placeKey }) => qualifiers.includes(placeKey));
  const explains = [...query.words.keys()].filter((at) => at >= span.start && !stray.has(at));
  const strayWords = [...stray].filter((at) => !POSTCODE_LIKE.test(query.words[at] ?? ''));
  // "Mill" in "Mill pond" or "Mill 12" is not the town of Mill.
  const next = query.words[span.end] ?? '';
  if (!query.breaks.has(span.end) && stray.has(span.end) && !/\d{4}|\d[a-z]/.test(next)) {
    return undefined;
  }
  const { lat, lng } = town;
  const place = { label: fullLabel(town), precision: 'town', town, lat, lng } as const;
  return { ...place, weight: town.population, explains, strayWords: strayWords.length, cost };
}

/** With so many towns in the world, short words and other first letters would match by chance. */
function townsResembling({ breaks, words }: Query, { start, end, placeKey }: Span): Town[] {
  const isText = start === 0 && end === words.length;
  const isCorrectable =
    placeKey.length >= SHORTEST_CORRECTED_KEY &&
    placeKey.length <= LONGEST_CORRECTED_KEY &&
    (start === 0 || (breaks.has(start) && breaks.has(end)));
  const corrections = isCorrectable ? correctionsOf(placeKey) : [];
  return [
    ...(isText && placeKey.length >= SHORTEST_COMPLETED_KEY ? townsStartingWith(placeKey) : []),
    ...townsWithKeys(corrections.filter((key) => key[0] === placeKey[0])),
  ];
}

function townsNamed(query: Query): Locality[] {
  const spans = query.spans.filter(
    (span) => canBeginTown(query, span) && !POSTCODE_LIKE.test(span.placeKey),
  );
  const keys = spans.map((span) => span.placeKey);
  const asLocalities = (towns: Town[]) =>
    spans.flatMap((span) =>
      towns
        .filter((town) => town.key === span.placeKey)
        .flatMap((town) => asLocality(query, span, town, 0) ?? []),
    );
  const exact = [
    ...asLocalities(townsWithKeys(keys)),
    ...asLocalities(townsAlsoKnownAs(keys)).map((locality) => ({
      ...locality,
      weight: locality.weight * OTHER_NAME_WEIGHT,
    })),
  ];
  if (exact.some((locality) => locality.strayWords === 0)) return exact;

  const guesses = spans.flatMap((span) =>
    townsResembling(query, span).flatMap((town) => asLocality(query, span, town, COSTS.typo) ?? []),
  );
  return [...exact, ...guesses.filter((locality) => locality.strayWords === 0)];
}

function zipsNamed(query: Query, towns: Locality[]): Locality[] {
  return query.spans.flatMap((span) => {
    const code = span.words.join(' ');
    const zip = /^\d{5}$/.test(code) && findZip(code);
    if (!zip) return [];
    const { town, lat, lng } = zip;
    const others = new Set(query.words.keys());
    others.delete(span.start);
    const qualifiers = qualifiersOf(town);
    const agrees =
      explain(query, others, ({ placeKey }) => qualifiers.includes(placeKey)) ||
      towns.some((named) => distanceKm(named, zip) <= SAME_PLACE_KM);
    // Five digits may also be a house number, or a postcode of another country.
    const isLast = span.end === query.words.length;
    if (!(isLast && towns.length === 0) && !(agrees && (span.start > 0 || isLast))) return [];
    const place = { label: `${fullLabel(town)}, ${code}`, precision: 'postcode', town } as const;
    return { ...place, lat, lng, weight: 0, explains: positionsOf(span), strayWords: 0, cost: 0 };
  });
}

/** The ZIP codes and towns that the text names, best first. */
export function findLocalities(query: Query, focus: readonly Focus[]): Locality[] {
  const named = townsNamed(query);
  // "Paradise, CA" means the town that accounts for both words, and no other Paradise.
  const misfit = (town: Locality) =>
    town.strayWords * 100 + town.cost * 2 - town.explains.length * 3;
  const best = Math.min(...named.map(misfit));
  const towns = named
    .filter((town) => misfit(town) === best)
    .sort(by((town) => -town.weight))
    .sort(by((town) => distanceToFocus(town, focus)));
  const zips = zipsNamed(query, towns);
  const beside = towns.filter((town) => zips.some((zip) => distanceKm(zip, town) <= SAME_PLACE_KM));
  return [...zips, ...(beside.length > 0 ? beside : towns)];
}
