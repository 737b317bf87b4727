import { placeKey, postcodeKey, splitAddress } from '../language/words';

/** No address has more words, and the work grows with their number. */
const MOST_WORDS = 24;
const LONGEST_NAME_WORDS = 6;

/** Neighbouring words with no comma between them; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
  words: string[];
  placeKey: string;
  postcodeKey: string;
}

export interface Query {
  words: string[];
  /** The positions of the words that begin the text or follow a comma, and the text's end. */
  breaks: Set<number>;
  spans: Span[];
}

export function readQuery(text: string): Query {
  const query: Query = { words: [], breaks: new Set([0]), spans: [] };
  for (const whole of splitAddress(text)) {
    const offset = query.words.length;
    const part = whole.slice(0, MOST_WORDS - offset);
    query.words.push(...part);
    query.breaks.add(query.words.length);
    for (let from = 0; from < part.length; from += 1) {
      for (let to = Math.min(part.length, from + LONGEST_NAME_WORDS); to > from; to -= 1) {
        const words = part.slice(from, to);
        const keys = { placeKey: placeKey(words), postcodeKey: postcodeKey(words) };
        query.spans.push({ start: offset + from, end: offset + to, words, ...keys });
      }
    }
  }
  return query;
}

export function positionsOf({ start, end }: { start: number; end: number }): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

/**
 * Takes out of `unexplained` the words of the spans that pass the test, earliest and longest
 * first, and says whether there were any.
 */
export function explain(
  query: Query,
  unexplained: Set<number>,
  test: (span: Span) => boolean,
): boolean {
  const { size } = unexplained;
  for (const span of query.spans) {
    if (!unexplained.has(span.start)) continue;
    const positions = positionsOf(span);
    if (positions.every((at) => unexplained.has(at)) && test(span)) {
      for (const at of positions) unexplained.delete(at);
    }
  }
  return unexplained.size < size;
}
