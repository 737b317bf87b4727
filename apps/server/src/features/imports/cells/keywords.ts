import type { ImportField } from '@relief/domain/imports/vocabulary';
import { foldForSearch } from '@relief/domain/text';

import { CellProblem, quoted } from './cell-problem';

/** The same for "Life-threatening", "LIFE THREATENING." and "life_threatening". */
export function keywordOf(text: string): string {
  return foldForSearch(text).replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** How people write that a cell has no value. */
export function isBlank(text: string): boolean {
  return /^(|na|nan|nil|none|null|unknown|unk|tbd)$/.test(keywordOf(text));
}

/** Reads a cell as one of some values. Each comes with the other words that mean it. */
export function choiceReader<Choice extends string>(
  field: ImportField,
  synonyms: Record<Choice, string>,
): (text: string) => Choice | undefined {
  const choices = Object.keys(synonyms) as Choice[];
  const byKeyword = new Map(
    choices.flatMap((choice) =>
      [keywordOf(choice), ...synonyms[choice].split(' ')].map((word) => [word, choice] as const),
    ),
  );
  return (text) => {
    if (isBlank(text)) return undefined;
    const choice = byKeyword.get(keywordOf(text));
    if (choice) return choice;
    const values = { value: quoted(text), choices: choices.join(', ') };
    throw new CellProblem(field, 'imports.problem.choice', values);
  };
}
