import { CAPS } from '@relief/domain/limits';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { RATE_LIMITS } from '../../operations/rate-limits';
import { testServer } from '../../testing/use-test-server';
import { distanceBetween, keysOf, spellingsOf, wordsOf } from './names';

async function directory(...names: string[]) {
  const server = await testServer({ rateLimits: 'on' });
  const seeker = await server.user();
  await Promise.all(
    names.map(async (name) => (await server.user()).must('PUT', '/api/me/family/name', { name })),
  );
  const search = (name: string) => seeker.post('/api/family/search', { name });
  const find = async (name: string) => (await search(name)).body.people.map((found) => found.name);
  return { server, search, find };
}

test('"jose nunes" finds José Núñez, while राम and रीमा stay different names', async () => {
  const { find } = await directory('José Núñez', 'राम', 'रीमा', 'राम शर्मा', 'रीमा शर्मा');
  expect(await find('jose nunes')).toEqual(['José Núñez']);
  expect(await find('राम')).toEqual(['राम']);
  expect(await find('रीमा')).toEqual(['रीमा']);
  expect(await find('राम शर्मा')).toEqual(['राम शर्मा']);
});

test('a name is found in any order and script, with a slip in each word or a part left out', async () => {
  const typed = {
    'María del Carmen O’Neill-Ruiz': ['RUIZ, maria', 'mraia oneil', 'carmen ruiz'],
    'Işıl Öztürk': ['isil ozturk', 'isil nur ozturk'],
    'Фёдор Иванов': ['федор ивонов'],
    'مُحَمَّد أحمد': ['محمد احمد'],
    '王 小明': ['王小明'],
    '𞤀𞤤𞤭𞤴𞤵 𞤄𞤢𞤪𞤭': ['𞤀𞤤𞤭𞤴𞤵 𞤄𞤢𞤪𞤭'],
  };
  const { find } = await directory(...Object.keys(typed));
  for (const [name, queries] of Object.entries(typed)) {
    for (const query of queries) expect([query, await find(query)]).toEqual([query, [name]]);
  }
});

test('the closest name comes first, and another first name is another person', async () => {
  const { find } = await directory('Anna Berg', 'Anne Berg', 'Anna Lena Berg', 'Olof Berg');
  expect(await find('anna berg')).toEqual(['Anna Berg', 'Anna Lena Berg', 'Anne Berg']);
});

test('nobody is found by default, by their sign-in name or by one word', async () => {
  const { server, search, find } = await directory('José Núñez');
  await (await server.user('citizen', { name: 'Mia Wong' })).postStatus();
  for (const query of ['Mia Wong', 'Mia', 'jose', 'nunez', 'j n', 'jose %', 'jose jose']) {
    expect([query, await find(query)]).toEqual([query, []]);
  }
  expect((await search('%')).status).toBe(400);
});

test('a common name gives a bounded reply, and an account gets only so many searches', async () => {
  const { search } = await directory(...Array(CAPS.namesFound + 1).fill('Li Wei'));
  const { people, more } = (await search('li wei')).body;
  expect([people.length, more]).toEqual([CAPS.namesFound, true]);

  const rest = Array.from({ length: RATE_LIMITS.nameSearchesByAccount.max }, () => search('x'));
  expect((await Promise.all(rest)).filter(({ status }) => status === 429)).toHaveLength(1);
});

test('any text matches itself, and has few keys, all of which can be stored', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 80 }), (name) => {
      const words = wordsOf(name);
      expect(distanceBetween(words, words)).toBe(0);
      expect(keysOf(words).length).toBeLessThanOrEqual(16);
      expect(words.flatMap(spellingsOf).join(' ')).not.toMatch(/\p{Surrogate}/u);
    }),
    { seed: 7 },
  );
});
