import {
  DIRECTIONS,
  JOINED_TYPE,
  LEADING_TYPES,
  NAME_WORDS,
  ORDINALS,
  ROAD_CLASSES,
  SAME_TYPES,
  TITLES,
  TRAILING_TYPES,
} from './abbreviations';
import { splitAddress } from './words';

/** A street's name with every abbreviation spelled out. "W 23rd St" has the core "23". */
export interface StreetName {
  /** The whole name without spaces. */
  key: string;
  /** The name without its direction and type, which people often leave out or get wrong. */
  core: string;
  direction: string;
  type: string;
}

function spellOut(word: string, isLast: boolean): string {
  const ordinal = ORDINALS.indexOf(word) + 1;
  if (ordinal > 0) return String(ordinal);
  const title = isLast ? undefined : TITLES.get(word);
  return (
    /^(\d+)[a-z]{2,3}$/.exec(word)?.[1] ??
    title ??
    DIRECTIONS.get(word) ??
    TRAILING_TYPES.get(word) ??
    NAME_WORDS.get(word) ??
    word
  );
}

function separateJoinedType(words: readonly string[]): string[] {
  const [, name, type] = JOINED_TYPE.exec(words.at(-1) ?? '') ?? [];
  return name && type ? [...words.slice(0, -1), name, type] : [...words];
}

/** Removes and returns the word at one end, if it is in the table and a name remains. */
function takeWord(words: string[], at: 0 | -1, table: Map<string, string>): string {
  const meaning = words.length > 1 ? table.get(words.at(at) ?? '') : undefined;
  if (meaning) words.splice(at, 1);
  return meaning ?? '';
}

/** "US 98", "FL-77" and "State Road 77" are all "highway" and a number. */
function asNumberedRoad(words: string[]): string[] {
  const start = words.findIndex(
    (word, at) => ROAD_CLASSES.has(word) || (at === words.length - 2 && /^[a-z]{2}$/.test(word)),
  );
  const number = words.at(-1) ?? '';
  const isNumbered =
    start >= 0 &&
    /^\d+[a-z]?$/.test(number) &&
    words.slice(start + 1, -1).every((word) => ROAD_CLASSES.has(word));
  return isNumbered ? [...words.slice(0, start), 'highway', number] : words;
}

/** "ß" arrives here as "ss", but getting it wrong is still one typo. */
function withSingleS(text: string): string {
  return text.replaceAll('ss', 's');
}

export function readStreetName(typed: readonly string[]): StreetName {
  const words = separateJoinedType(typed);
  // In "Avenue E" and "E Street" the letter is the name.
  const isLettered = words.length === 2 && words.some((word) => TRAILING_TYPES.has(word));
  const after = isLettered ? '' : takeWord(words, -1, DIRECTIONS);
  const typeAfter = takeWord(words, -1, TRAILING_TYPES);
  const before = isLettered ? '' : takeWord(words, 0, DIRECTIONS);
  const typeBefore = typeAfter ? '' : takeWord(words, 0, LEADING_TYPES);
  const core = asNumberedRoad(words)
    .map((word, at, all) => spellOut(word, at === all.length - 1))
    .join('')
    .replace(/[-/]/g, '');
  return {
    key: withSingleS(before + typeBefore + core + typeAfter + after),
    core: withSingleS(core),
    direction: before + after,
    type: SAME_TYPES.get(typeAfter) ?? typeBefore + typeAfter,
  };
}

/** Files sometimes put a unit or a second spelling after a comma or semicolon. */
export function streetNameOf(text: string): StreetName {
  return readStreetName(splitAddress(text)[0] ?? []);
}
