import { foldForSearch } from '@relief/domain/text';

import { isOneTypoApart, withLetterDropped } from '../geocoding/index';

/** Later words are ignored, which keeps a name to 16 keys. */
const WORDS_USED = 6;

/** "Jose" forgives a slip. In a shorter word, one letter makes another name. */
const SHORTEST_MISTYPED_WORD = 4;

/** Apostrophes, and spaces in scripts where people write a name with or without them. */
const JOINERS = /['’ʼ]|(?<=[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}\p{scx=Hang}]) /gu;

/** The words of a name, in no order, without accents or case. */
export function wordsOf(name: string): string[] {
  const folded = foldForSearch(name).replace(JOINERS, '');
  const words = folded.match(/[\p{L}\p{M}\p{N}]{1,40}/gu) ?? [];
  return words.slice(0, WORDS_USED).sort();
}

export function keyOf(words: readonly string[]): string {
  return words.toSorted().join(' ');
}

export function pairsOf<Item>(items: readonly Item[]): [Item, Item][] {
  return items.flatMap((one, at) => items.slice(at + 1).map((other): [Item, Item] => [one, other]));
}

/** The whole name and each two of its words, so that one word of a longer name finds nobody. */
export function keysOf(words: readonly string[]): string[] {
  return [...new Set([words, ...pairsOf(words)].map(keyOf))];
}

/** Words that are one slip apart share a spelling. */
export function spellingsOf(word: string): string[] {
  return [...new Set(withLetterDropped(word, SHORTEST_MISTYPED_WORD))];
}

export function isSlipFor(typed: string, listed: string): boolean {
  return isOneTypoApart(typed, listed, SHORTEST_MISTYPED_WORD);
}

/**
 * How far a listed name is from the typed one: 0 for the same words. Null unless every word of the
 * shorter is in the longer, give or take a slip.
 */
export function distanceBetween(typed: readonly string[], listed: readonly string[]) {
  const [shorter, longer] = typed.length <= listed.length ? [typed, listed] : [listed, typed];
  const spare = [...longer];
  const take = (fits: (word: string) => boolean) => {
    const at = spare.findIndex(fits);
    return at >= 0 && spare.splice(at, 1).length > 0;
  };
  const inexact = shorter.filter((word) => !take((other) => other === word));
  if (!inexact.every((word) => take((other) => isSlipFor(word, other)))) return null;
  return inexact.length + spare.length / WORDS_USED;
}
