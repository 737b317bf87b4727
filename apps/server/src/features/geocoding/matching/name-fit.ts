import type { StreetName } from '../language/street-name';
import { isOneTypoApart } from '../language/typos';
import { COSTS, type Fit } from './fit';

export const SHORTEST_UNFINISHED_NAME = 3;

function coreFit(typed: StreetName, known: StreetName): Fit | undefined {
  const isTypo = typed.core !== known.core;
  if (isTypo && !isOneTypoApart(typed.core, known.core)) return undefined;
  // East 5th Street and West 5th Street are different streets.
  if (typed.direction && known.direction && typed.direction !== known.direction) return undefined;
  const hasOtherType = Boolean(typed.type && known.type && typed.type !== known.type);
  const typeCost = hasOtherType ? COSTS.otherStreetType : COSTS.omittedWord;
  return {
    cost:
      (isTypo ? COSTS.typo : 0) +
      (typed.direction === known.direction ? 0 : COSTS.omittedWord) +
      (typed.type === known.type ? 0 : typeCost),
    doubtful: hasOtherType,
  };
}

/** Compares a typed street name with a known one. `endsText`: the user may still be typing it. */
export function nameFit(typed: StreetName, known: StreetName, endsText: boolean): Fit | undefined {
  if (typed.key === known.key) return { cost: 0 };
  // Avenue A is no typo of Avenue B.
  const isLettered = /^[a-z]$/.test(typed.core) && /^[a-z]$/.test(known.core);
  if (!isLettered && isOneTypoApart(typed.key, known.key)) return { cost: COSTS.typo };
  const fit = coreFit(typed, known);
  if (fit || !endsText || typed.key.length < SHORTEST_UNFINISHED_NAME) return fit;
  const isBegun = [known.key, known.core + known.type].some((name) => name.startsWith(typed.key));
  return isBegun ? { cost: COSTS.unfinishedName, doubtful: true } : undefined;
}
