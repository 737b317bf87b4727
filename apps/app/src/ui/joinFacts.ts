import { asRightToLeft, isolate, startsRightToLeft } from '@relief/domain/messages/direction';

const SEPARATOR = ' · ';

/** "Citizen · 12 min ago · 1.4 km", leaving out whatever is not known. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  const known = facts.filter((fact): fact is string => Boolean(fact));
  const rightToLeft = known.filter(startsRightToLeft).length;
  if (rightToLeft === 0) return known.join(SEPARATOR);
  // Where directions mix, a number would otherwise join the fact next to it.
  const line = known.map(isolate).join(SEPARATOR);
  return rightToLeft * 2 >= known.length ? asRightToLeft(line) : line;
}
