import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findPhoneNumber, isPhoneNumber, phoneDigits } from './phone';
import { createReference, parseReference, unbreakable } from './requests/reference';
import { countCodePoints, foldForSearch, foldSpelling, nameKey } from './text';

const seeded = { seed: 1, numRuns: 500 };

test('lengths count code points', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(countCodePoints(text)).toBe(Array.from(text).length);
    }),
    seeded,
  );
});

test('a name has one key in every Unicode form', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      expect(nameKey(name.normalize('NFD'))).toBe(nameKey(name));
    }),
    seeded,
  );
  expect(nameKey('ΟΔΥΣΣΕΥΣ')).toBe(nameKey('οδυσσευς'));
});

test('search ignores accents, but not vowel signs', () => {
  expect(foldForSearch('José Núñez')).toBe('jose nunez');
  expect(foldForSearch('राम')).not.toBe(foldForSearch('रीमा'));
});

test('the usual spellings of an Arabic name are the same to the queue', () => {
  expect(foldSpelling('فاطمـة مصطفى أحمد')).toBe(foldSpelling('فاطمه مصطفي احمد'));
  expect(foldSpelling('حسن')).not.toBe(foldSpelling('حسين'));
});

test('phone numbers are read in any script and found in public text', () => {
  expect(phoneDigits('+٩٧١ (५०) １２-𝟛')).toBe('97150123');
  expect([isPhoneNumber('020 7946 0000 ext. 4'), isPhoneNumber('call me')]).toEqual([true, false]);
  expect(findPhoneNumber('Ring (555) 010-0199 please')).toBe('(555) 010-0199');
  expect(findPhoneNumber('4 people at 1200 Main St since 2027-01-05')).toBeUndefined();
});

test('a reference is understood however it is typed', () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat(999)), (numbers) => {
      const reference = createReference(() => numbers.next().value / 1000);
      expect(parseReference(` ${reference.toLowerCase().replace('-', ' ')}`)).toBe(reference);
      expect(parseReference(unbreakable(reference))).toBe(reference);
    }),
    seeded,
  );
  expect(parseReference('water')).toBeNull();
});
