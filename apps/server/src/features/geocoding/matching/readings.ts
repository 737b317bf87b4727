import { DIRECTIONS } from '../language/abbreviations';
import { readStreetName, type StreetName } from '../language/street-name';
import { positionsOf, type Query, type Span } from './query';

const HOUSE_NUMBER = /^(\d{1,6})(?:[-/]\d+)*[a-z]?$/;
/** "12 A", "12 bis" and "12 1/2". */
const NUMBER_SUFFIX = /^(?:[a-z]|bis|ter|1\/2)$/;

export interface HouseNumber {
  value: number;
  /** With its suffix and without spaces: "12a". */
  text: string;
  /** The suffix stands apart and is N, S, E or W, so it may belong to the street. */
  endsInDirection: boolean;
}

/** One way to read the text: these words are the street, those the number, the rest the place. */
export interface Reading {
  street: Span;
  name: StreetName;
  number?: HouseNumber;
  /** The positions of all other words. */
  rest: number[];
}

function numberIn({ words: [first = '', suffix, third] }: Span): HouseNumber | undefined {
  const digits = HOUSE_NUMBER.exec(first)?.[1];
  if (!digits || third || (suffix && !NUMBER_SUFFIX.test(suffix))) return undefined;
  return {
    value: Number(digits),
    text: first + (suffix ?? ''),
    endsInDirection: DIRECTIONS.has(suffix ?? ''),
  };
}

/** Every reading with the number before the street, after it, or missing. */
export function readingsOf(query: Query): Reading[] {
  const numbers = query.spans.flatMap((span) => {
    const number = numberIn(span);
    return number ? { span, number } : [];
  });
  return query.spans.flatMap((street) => {
    const beginsPart = query.breaks.has(street.start);
    const adjoining = numbers.filter(({ span }) =>
      span.end === street.start
        ? query.breaks.has(span.start)
        : span.start === street.end && beginsPart,
    );
    if (adjoining.length === 0 && street.start > 0) return [];
    const name = readStreetName(street.words);
    // Digits alone are a house number or a postcode.
    if (street.words.every((word) => /^[\d/-]+$/.test(word))) return [];
    return [...adjoining, ...(street.start === 0 ? [undefined] : [])].map((house) => {
      const used = [...positionsOf(street), ...(house ? positionsOf(house.span) : [])];
      const rest = [...query.words.keys()].filter((at) => !used.includes(at));
      return { street, name, number: house?.number, rest };
    });
  });
}
