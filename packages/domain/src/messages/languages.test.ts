import { describe, expect, test } from 'vitest';

import { english } from './en/index';
import { ENGLISH, formatLocale, LANGUAGES, loadLanguage, pickLanguage } from './languages';

const PLURAL_ENDING = /_(zero|one|two|few|many|other)$/;
/** These forms may say the number in words, as Arabic does with "two people". */
const SAYS_ITS_NUMBER = /_(zero|one|two)$/;

const source: Record<string, string> = english;

function placeholders(key: string, text: string): string[] {
  const names = new Set([...text.matchAll(/\{\{(.*?)\}\}/g)].map((match) => match[1]));
  if (SAYS_ITS_NUMBER.test(key)) for (const name of ['count', 'number']) names.delete(name);
  return [...names].sort();
}

describe.each(LANGUAGES)('$name', async ({ code, load }) => {
  const { default: catalogue } = await load();

  test('has every key, in every plural form of the language, and no other', () => {
    const forms = new Intl.PluralRules(code).resolvedOptions().pluralCategories;
    const wanted = new Set(
      Object.keys(source).flatMap((key) =>
        /_(one|other)$/.test(key)
          ? forms.map((form) => key.replace(PLURAL_ENDING, `_${form}`))
          : key,
      ),
    );
    expect({
      missing: [...wanted].filter((key) => !catalogue[key]),
      extra: Object.keys(catalogue).filter((key) => !wanted.has(key)),
    }).toEqual({ missing: [], extra: [] });
  });

  test('uses the same placeholders as English', () => {
    const differing = Object.entries(catalogue).filter(([key, text]) => {
      const original = source[key.replace(PLURAL_ENDING, '_other')] ?? source[key] ?? text;
      return placeholders(key, text).join() !== placeholders(key, original).join();
    });
    expect(differing).toEqual([]);
  });
});

test.each([
  [['es-MX', 'en'], 'es'],
  [['de', 'FR_ca', 'en'], 'fr'],
  [['en-GB', 'ar'], 'en'],
  [['de', '*', ''], 'en'],
  [[], 'en'],
])('someone who reads %j gets %s', (tags, code) => {
  expect(pickLanguage(tags).code).toBe(code);
});

test('Arabic counts in all six forms', async () => {
  const { t } = await loadLanguage(pickLanguage(['ar']));
  expect([0, 1, 2, 3, 11, 100].map((count) => t('people', { count }))).toEqual([
    '0 شخص',
    'شخص واحد',
    'شخصان',
    '3 أشخاص',
    '11 شخصًا',
    '100 شخص',
  ]);
});

test('in Arabic a phone number keeps its order, and a Latin name does not turn the line', async () => {
  const { t } = await loadLanguage(pickLanguage(['ar']));
  expect(t('intake.call', { phone: '+1 555 0100' })).toBe('اتصل بالرقم \u2068+1 555 0100\u2069');
  expect(t('requests.headline.en_route', { name: 'Ana' })).toBe('\u200f\u2068Ana\u2069 في الطريق');
});

test('left-to-right text gets no marks and no escaping', () => {
  expect(ENGLISH.t('requests.askedFor', { name: '<Ana> & co' })).toBe('For <Ana> & co');
});

test('every region gets the same digits and calendar', () => {
  const year = new Intl.DateTimeFormat(formatLocale('ar', 'SA'), { year: 'numeric' });
  expect(year.format(Date.parse('2027-06-01'))).toBe('2027');
});

test('a large count is written with grouped digits', () => {
  expect(ENGLISH.t('people', { count: 1876 })).toBe('1,876 people');
});
