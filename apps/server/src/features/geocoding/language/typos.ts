import editDistance from 'damerau-levenshtein';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');

/** Shorter names turn into other real names with one keystroke. */
const SHORTEST_MISTYPED_NAME = 5;

function digitsOf(text: string): string {
  return text.replace(/\D/g, '');
}

/** One letter added, left out, replaced or swapped. 23rd Street is never a typo of 24th Street. */
export function isOneTypoApart(
  typed: string,
  known: string,
  shortest = SHORTEST_MISTYPED_NAME,
): boolean {
  return (
    Math.abs(typed.length - known.length) <= 1 &&
    Math.max(typed.length, known.length) >= shortest &&
    digitsOf(typed) === digitsOf(known) &&
    editDistance(typed, known).steps === 1
  );
}

/** The key, and the key without each of its letters. Keys one typo apart share one of these. */
export function withLetterDropped(key: string, shortest = SHORTEST_MISTYPED_NAME): string[] {
  if (key.length < shortest) return [key];
  const dropped = Array.from(
    key.matchAll(/\D/gu),
    ({ 0: letter, index }) => key.slice(0, index) + key.slice(index + letter.length),
  );
  return [key, ...dropped];
}

/** Everything that the key could be a typo of; about 54 entries a letter. */
export function correctionsOf(key: string): string[] {
  return Array.from({ length: key.length + 1 }, (_, at) => {
    const head = key.slice(0, at);
    const tail = key.slice(at);
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...LETTERS.flatMap((letter) => [head + letter + tail, head + letter + tail.slice(1)]),
    ];
  }).flat();
}
