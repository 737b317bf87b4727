import { SECOND } from '@relief/domain/limits';

const FIRST_DELAY = 2 * SECOND;
const LONGEST_DELAY = 60 * SECOND;

/**
 * The wait after this many failures in a row. It doubles up to a minute and is spread over its
 * whole upper three quarters, so that clients cut off together do not return together.
 */
export function backoff(failures: number, random: () => number): number {
  const ceiling = Math.min(LONGEST_DELAY, FIRST_DELAY * 2 ** (failures - 1));
  return ceiling * (0.25 + 0.75 * random());
}
