const EXCERPT_LENGTH = 60;

/** The start of a text, on one line, for a row of a list. */
export function excerpt(text: string): string {
  const letters = Array.from(text.replace(/\s+/g, ' '));
  return letters.slice(0, EXCERPT_LENGTH).join('') + (letters.length > EXCERPT_LENGTH ? '…' : '');
}
