import { formatCoordinates, parseCoordinates } from '@relief/domain/geo/coordinates';
import { PRECISIONS, type GeocodeMatch } from '@relief/domain/geocoding/routes';
import { foldForSearch } from '@relief/domain/text';

import type { Geocoder } from '../geocoding/index';

const MOST_LOOKUPS = 8;

/** A link from a map, or a pair of decimals, anywhere in a text. */
const POSITIONS = /(?:https?:\/\/|geo:)\S+|-?\d{1,3}\.\d{3,}\s*,\s*-?\d{1,3}\.\d{3,}/g;
const HOUSE_NUMBERS = /(?<!\S)\p{Nd}{1,6}\p{L}?\s+\p{L}/gu;
/** What follows one of these is often a place, in English, Spanish, French and Arabic. */
const PLACE_WORDS = /(?<=(?<!\S)(?:in|at|near|en|cerca de|à|près de|في|قرب)\s)\S/giu;
const SENTENCE_END = /[!?;\n]|(?<=\p{L}{4}|\p{Nd})\.\s/u;

/** The geocoder expects an address at the start, but a text has it anywhere. */
function likelyAddresses(text: string): string[] {
  const sentences = text.split(SENTENCE_END);
  const startingAt = (pattern: RegExp) =>
    sentences.flatMap((one) => Array.from(one.matchAll(pattern), ({ index }) => one.slice(index)));
  const parts = [text, ...startingAt(HOUSE_NUMBERS), ...startingAt(PLACE_WORDS), ...sentences];
  return [...new Set(parts)].slice(0, MOST_LOOKUPS);
}

const spacedWords = (text: string) =>
  ` ${foldForSearch(text).replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')} `;

/** The geocoder completes half-typed names, which would make a town of "help". */
function isNamedIn(text: string, { precision, matchedAddress }: GeocodeMatch): boolean {
  const [town = ''] = matchedAddress.split(',');
  return precision !== 'town' || spacedWords(text).includes(spacedWords(town));
}

/** The finest place that a text seems to name. It is only ever shown to a coordinator to confirm. */
export async function suggestPlace(geocoder: Geocoder, text: string): Promise<GeocodeMatch | null> {
  const point = text.match(POSITIONS)?.map(parseCoordinates).find(Boolean);
  if (point) return { ...point, matchedAddress: formatCoordinates(point), precision: 'address' };

  const located = await Promise.all(likelyAddresses(text).map((part) => geocoder.locate(part)));
  const matches = located.flatMap(({ match }) => (match && isNamedIn(text, match) ? match : []));
  const rank = ({ precision }: GeocodeMatch) => PRECISIONS.indexOf(precision);
  return matches.toSorted((one, other) => rank(one) - rank(other))[0] ?? null;
}
