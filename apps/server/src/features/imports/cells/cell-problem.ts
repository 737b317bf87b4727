import type { ImportField } from '@relief/domain/imports/vocabulary';
import type { MessageKey, MessageValues } from '@relief/domain/messages/translator';

/** Why one row cannot be loaded. The other rows go on. */
export class CellProblem extends Error {
  constructor(
    readonly field: ImportField | null,
    readonly key: MessageKey,
    readonly values: MessageValues = {},
  ) {
    super(key);
  }
}

const LONGEST_QUOTE = 60;

/** A cell's text, short enough to quote in a message. */
export function quoted(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  return line.length > LONGEST_QUOTE ? `${line.slice(0, LONGEST_QUOTE)}…` : line;
}
