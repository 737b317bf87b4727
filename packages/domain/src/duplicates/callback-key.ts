import { phoneDigits } from '../phone';

/** Enough to tell numbers apart, and few enough to leave out a country code or a leading zero. */
const COMPARED_DIGITS = 8;
/** Shorter ones are extensions and switchboards, which many people share. */
const FEWEST_DIGITS = 6;

/** Two callback numbers are taken to be the same when their keys are equal. */
export function callbackKey(phone: string | null | undefined): string | null {
  const digits = phoneDigits(phone ?? '');
  return digits.length < FEWEST_DIGITS ? null : digits.slice(-COMPARED_DIGITS);
}
