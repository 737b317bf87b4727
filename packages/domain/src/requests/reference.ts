/** No 0, 1, I, L, O or U: they are misheard or misread. */
export const SPOKEN_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

const HALF = 3;
const WORD_JOINER = '\u2060';

/** A reference such as K7M-4Q2. `random` gives numbers from 0 up to 1. */
export function createReference(random: () => number): string {
  const pick = () => SPOKEN_ALPHABET.charAt(Math.floor(random() * SPOKEN_ALPHABET.length));
  const half = () => Array.from({ length: HALF }, pick).join('');
  return `${half()}-${half()}`;
}

/** For a row of a list, where a line could otherwise end at the hyphen. */
export function unbreakable(reference: string): string {
  return reference.replace('-', `-${WORD_JOINER}`);
}

/** The reference that someone typed, in any case and with any spacing; null if it is none. */
export function parseReference(text: string): string | null {
  const characters = text.toUpperCase().replace(/[\s\p{Cf}-]/gu, '');
  if (!new RegExp(`^[${SPOKEN_ALPHABET}]{${2 * HALF}}$`).test(characters)) return null;
  return `${characters.slice(0, HALF)}-${characters.slice(HALF)}`;
}
