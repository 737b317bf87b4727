export type Direction = 'ltr' | 'rtl';

const RIGHT_TO_LEFT_MARK = '\u200f';
const FIRST_STRONG_ISOLATE = '\u2068';
const END_OF_ISOLATE = '\u2069';

/** Hebrew, Arabic and their neighbours in Unicode. */
const STARTS_RIGHT_TO_LEFT = /^[^A-Za-z\u2068]*[\u0590-\u08ff\u200f]/;

/** Keeps a name, a phone number or a position in its own order, whatever stands around it. */
export function isolate(text: string): string {
  return /^\d+$/.test(text) ? text : FIRST_STRONG_ISOLATE + text + END_OF_ISOLATE;
}

export function startsRightToLeft(text: string): boolean {
  return STARTS_RIGHT_TO_LEFT.test(text);
}

/** A line takes its direction from its first letter, which may belong to a Latin name. */
export function asRightToLeft(text: string): string {
  return startsRightToLeft(text) ? text : RIGHT_TO_LEFT_MARK + text;
}
