import { boxAround } from '@relief/domain/geo/box';

import type { AddressBook, Scope, Street } from '../addresses/address-book';
import { spellingsOf } from '../addresses/entries';
import type { Focus } from './focus';
import { SAME_PLACE_KM, type Locality } from './localities';
import { SHORTEST_UNFINISHED_NAME } from './name-fit';
import type { Query } from './query';
import type { Reading } from './readings';

const MOST_BOXES = 2;
/** Keeps the look-up for mistyped names within what both databases take in one statement. */
const MOST_SPELLINGS = 900;

export interface Search {
  query: Query;
  readings: Reading[];
  localities: Locality[];
  focus: readonly Focus[];
}

export function typedCores({ readings }: Search): string[] {
  return [...new Set(readings.map(({ name }) => name.core))];
}

/** The known names that the text may be a typo or the beginning of. */
export async function similarCores(book: AddressBook, search: Search): Promise<string[]> {
  const { readings, query } = search;
  const names = readings.map(({ name }) => name).sort((a, b) => a.key.length - b.key.length);
  const spellings = [...new Set(names.flatMap(spellingsOf))].slice(0, MOST_SPELLINGS);
  const cores = await book.coresSpelled(spellings);
  const last = readings.findLast(
    ({ street }) => street.end === query.words.length && street.start < 2,
  );
  if (last && last.name.core.length >= SHORTEST_UNFINISHED_NAME) {
    cores.push(...(await book.coresStartingWith(last.name.core)));
  }
  return [...new Set(cores)];
}

/** Where the text says that the street is. A name such as Main Street is in thousands of towns. */
export function namedScopes({ query }: Search): Scope[] {
  const spans = query.spans.filter(({ start, words }) => start > 0 && words.length <= 4);
  const postcodes = spans.filter(({ words }) => words.length <= 2 && /\d/.test(words[0] ?? ''));
  const postcodeKeys = postcodes.map((span) => span.postcodeKey).filter(Boolean);
  const townKeys = spans.map((span) => span.placeKey);
  return [
    ...(postcodeKeys.length > 0 ? [{ postcodeKeys }] : []),
    ...(townKeys.length > 0 ? [{ townKeys }] : []),
  ];
}

/** Around the places that the text names or the user looks at, and anywhere if it names none. */
export function widerScopes({ localities, focus }: Search, isInNamedScope: boolean): Scope[] {
  const hasPlace = isInNamedScope || localities.some(({ explains }) => !explains.includes(0));
  const centres = [
    ...localities.slice(0, MOST_BOXES),
    ...(isInNamedScope ? [] : focus.slice(0, MOST_BOXES)),
  ];
  const boxes = centres.map((point) => ({ box: boxAround(point, SAME_PLACE_KM) }));
  return hasPlace ? boxes : [...boxes, 'anywhere'];
}

export async function streetsIn(book: AddressBook, scopes: Scope[], cores: string[]) {
  if (cores.length === 0) return [];
  const found: Street[][] = await Promise.all(scopes.map((scope) => book.streets(scope, cores)));
  return found.flat();
}
