import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '../limits';
import { createFormat } from './format';
import { translateEnglish } from './translator';

const now = Date.parse('2027-03-01T12:00:00Z');
const format = createFormat({ locale: 'en-US', t: translateEnglish }, now);

test.each([
  [30_000, 'just now'],
  [12 * MINUTE, '12 min ago'],
  [HOUR, '1 h ago'],
  [47 * HOUR, '47 h ago'],
  [3 * DAY, '3 days ago'],
])('words an age of %d ms as "%s"', (age, words) => {
  expect(format.ago(new Date(now - age).toISOString())).toBe(words);
});

test('a time slightly ahead of the clock is not shown as a negative age', () => {
  expect(format.ago(now + MINUTE)).toBe('just now');
  expect(format.age(now + MINUTE)).toBe('<1 min');
});

test('distances have one decimal place, written as the locale writes it', () => {
  expect(format.km(2)).toBe('2.0 km');
  expect(createFormat({ locale: 'fr', t: translateEnglish }, now).km(1.44)).toBe('1,4 km');
});
