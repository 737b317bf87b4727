import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { CellProblem } from './cell-problem';
import { readPoint, readWholeNumber } from './numbers';
import { dateOrderShownBy, readTime } from './times';

describe('positions', () => {
  it.each([
    ['29.75', '-95.5'],
    ['29,75', '−95,5'],
    ['2.975E+01', '-9.55e1'],
    ['+29.75', '(95.5)'],
    ['２９.７５', '95.5-'],
    ['29.75 N', 'W 95.5'],
    [`29°45'N`, `95° 30′ 0″ W`],
  ])('reads %s and %s', (lat, lng) => {
    expect(readPoint(lat, lng)).toEqual({ lat: 29.75, lng: -95.5 });
  });

  it.each([
    ['', ''],
    ['0', '0.0'],
    ['Unknown', 'Unknown'],
    ['#DIV/0!', '-95.5'],
  ])('finds none in "%s" and "%s"', (lat, lng) => expect(readPoint(lat, lng)).toBeUndefined());

  it.each(['95.5', 'about 29', '29.750.000', '29.75 W', '29°75′'])(
    'refuses the latitude %s',
    (lat) => {
      expect(() => readPoint(lat, '10')).toThrow('imports.problem.coordinate');
    },
  );

  it('reads back any latitude with either decimal mark', () => {
    const latitudes = fc.double({ min: -90, max: 90, noNaN: true });
    fc.assert(
      fc.property(latitudes, fc.constantFrom('.', ','), (lat, mark) => {
        expect(readPoint(String(lat).replace('.', mark), '1')?.lat).toBe(lat + 0);
      }),
      { seed: 5 },
    );
  });
});

describe('counts', () => {
  it.each([
    ['12', 12],
    ['12.0', 12],
    ['12,00', 12],
    ['١٢', 12],
    ['1,200', 1200],
    ['n/a', undefined],
  ])('reads %s', (text, count) => expect(readWholeNumber('headcount', text)).toBe(count));

  it.each(['many', '2.5', '3-4', '0x10', '5+'])('refuses %s', (text) => {
    expect(() => readWholeNumber('headcount', text)).toThrow('imports.problem.wholeNumber');
  });
});

describe('times', () => {
  const settings = { zone: 'America/Chicago', dateOrder: undefined };
  const instant = (text: string, more = {}) =>
    new Date(readTime(text, { ...settings, ...more })!.milliseconds).toISOString();

  it.each([
    '2017-08-25T19:30:00Z',
    '2017-08-25 14:30:00-05:00',
    '2017-08-26T01:00:00+0530',
    '2017-08-25 19:30 UTC',
    '2017/08/25 14:30',
    '8/25/2017 2:30 PM',
    '25/08/17 14:30:00',
    '25.08.2017 14:30',
    '25-Aug-17 14:30',
    'Friday, August 25th, 2017 at 2:30 p.m.',
    '42972.6041666667',
    '1503689400',
    '1503689400000',
  ])('reads %s', (text) => expect(instant(text)).toBe('2017-08-25T19:30:00.000Z'));

  it('reads "Sept" and an hour with no minutes', () => {
    expect(instant('Sept. 5, 2017 2pm')).toBe('2017-09-05T19:00:00.000Z');
  });

  it('does not guess whether the day or the month comes first', () => {
    expect(() => instant('01/02/2024')).toThrow('imports.problem.dateOrder');
    expect(instant('01/02/2024', { dateOrder: 'dmy' })).toBe('2024-02-01T06:00:00.000Z');
    expect(instant('01/02/2024', { dateOrder: 'mdy' })).toBe('2024-01-02T06:00:00.000Z');
    expect(['13/02/2024', '2/13/24 9:00', '01/02/2024'].map(dateOrderShownBy)).toEqual([
      'dmy',
      'mdy',
      undefined,
    ]);
  });

  it.each(['yesterday', '14:30', '2017-02-30', '2017-08-25 25:00', '2017-08-25 14:30 CST'])(
    'refuses %s',
    (text) => expect(() => instant(text)).toThrow('imports.problem.time'),
  );
});

it('gives a value or a problem for any cell, and never another error', () => {
  const readers = [
    (text: string) => readPoint(text, text),
    (text: string) => readWholeNumber('headcount', text),
    (text: string) => readTime(text, { zone: 'utc', dateOrder: undefined }),
  ];
  const cell = fc.string({
    unit: fc.constantFrom(...'0123456789-+/.,:°TZ eN()'.split('')),
    maxLength: 30,
  });
  fc.assert(
    fc.property(cell, fc.constantFrom(...readers), (text, read) => {
      try {
        expect(JSON.stringify(read(text) ?? 0)).not.toContain('null');
      } catch (error) {
        expect(error).toBeInstanceOf(CellProblem);
      }
    }),
    { seed: 5, numRuns: 1000 },
  );
});
