import anyAscii from 'any-ascii';

import { DIRECTIONS, NAME_WORDS, TITLES } from './abbreviations';

/** "Apt 4", "Ste. B", "#110-D". A leading "#12" is a house number and stays. */
const UNIT =
  /(?:\b(?:apartment|apt|suite|ste|unit|lot|building|bldg|floor|flr|room|rm|flat|trailer|trlr|piso)\b\.?\s*#?|(?<=\w.*)#)\s*(?:[a-z]?-?\d[\w-]*|[a-z]\b)/g;
const NUMBER_SIGN = /\b(?:no|nr|num)\b[.:]?\s*(?=\d)/g;
const ZIP_PLUS_FOUR = /\b(\d{5})[- ]?\d{4}\b(?!\s*(?:st|nd|rd|th))/g;
/** "12-14", "12/3" and "1000-001" are one word each. */
const WORD = /\d+(?:[-/]\d+)+[a-z]?\b|[a-z0-9]+/g;

/** Lower-case ASCII words without unit numbers, in the parts that commas separate. */
export function splitAddress(text: string): string[][] {
  return anyAscii(text.normalize('NFC'))
    .toLowerCase()
    .replace(/['`]/g, '')
    .replace(UNIT, ' ')
    .replace(NUMBER_SIGN, ' ')
    .replace(ZIP_PLUS_FOUR, '$1')
    .split(/[,;\n]/)
    .map((part): string[] => part.match(WORD) ?? [])
    .filter((words) => words.length > 0);
}

export function wordsOf(text: string): string[] {
  return splitAddress(text).flat();
}

/** The same for every spelling of a town or region: "St. Mary's Bch" and "Saint Marys Beach". */
export function placeKey(words: readonly string[]): string {
  if (words.length === 1) return words.join('');
  return words
    .map((word) => TITLES.get(word) ?? DIRECTIONS.get(word) ?? NAME_WORDS.get(word) ?? word)
    .join('');
}

/** Leading zeros are left out, since spreadsheets drop them. */
export function postcodeKey(words: readonly string[]): string {
  return words.join('').replace(/[-/]/g, '').replace(/^0+/, '');
}
