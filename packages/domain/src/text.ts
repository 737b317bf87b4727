export function countCodePoints(text: string): number {
  return text.length - (text.match(/[\u{10000}-\u{10FFFF}]/gu)?.length ?? 0);
}

/** Two sign-in names are the same when their keys are equal. Accents and vowel signs count. */
export function nameKey(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Latin, Greek and Cyrillic accents, and Arabic and Hebrew vowel points, which people omit. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670]/g;

/** For searching: "José Núñez" equals "jose nunez". Indic vowel signs are letters and stay. */
export function foldForSearch(text: string): string {
  return nameKey(text).normalize('NFD').replace(OPTIONAL_MARKS, '').normalize('NFC');
}

/** The start of a text, on one line, for a row of a list. */
export function excerpt(text: string, length = 60): string {
  const letters = Array.from(text.replace(/\s+/g, ' '));
  return letters.slice(0, length).join('') + (letters.length > length ? '…' : '');
}
