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

/** Arabic letters that people write for one another, and the stroke that only stretches a word. */
const ARABIC_VARIANTS: Record<string, string> = {
  '\u0629': '\u0647', // teh marbuta as heh
  '\u0649': '\u064a', // alef maksura as yeh
  '\u06cc': '\u064a', // Persian yeh
  '\u06a9': '\u0643', // Persian kaf
  '\u0640': '', // tatweel
};
const VARIANT = new RegExp(`[${Object.keys(ARABIC_VARIANTS).join('')}]`, 'g');

/** Looser than `foldForSearch`, whose results are stored as keys and so cannot change. */
export function foldSpelling(text: string): string {
  return foldForSearch(text).replace(VARIANT, (letter) => ARABIC_VARIANTS[letter] ?? letter);
}

/** The start of a text, on one line, for a row of a list. */
export function excerpt(text: string, length = 60): string {
  const letters = Array.from(text.replace(/\s+/g, ' '));
  return letters.slice(0, length).join('') + (letters.length > length ? '…' : '');
}
