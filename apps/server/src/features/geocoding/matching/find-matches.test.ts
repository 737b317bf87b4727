import { distanceKm, type Point } from '@relief/domain/geo/point';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import type { Address } from '../addresses/address-book';
import { memoryAddressBook } from '../addresses/memory-address-book';
import { findMatches } from './find-matches';

const GULF = { town: 'Port Saint Joe', region: 'FL', postcode: '32456' };
const BERLIN = { town: 'Berlin', region: '', postcode: '10115' };

/** Even numbers from 100 to 140, running north from the given point. */
function street(name: string, place: typeof GULF, lat: number, lng: number): Address[] {
  return [100, 110, 140].map((number) => ({
    ...place,
    street: name,
    number: String(number),
    lat: lat + (number - 100) / 10_000,
    lng,
  }));
}

const book = memoryAddressBook([
  ...street('Marlin Harbor Boulevard', GULF, 29.81, -85.3),
  ...street('West 23rd Street', GULF, 29.81, -85.31),
  ...street('East 23rd Street', GULF, 29.81, -85.29),
  ...street('Saint Andrews Drive', GULF, 29.82, -85.3),
  ...street('Avenue A', GULF, 29.83, -85.3),
  ...street('US-98', GULF, 29.84, -85.3),
  ...street('Mühlenstraße', BERLIN, 52.53, 13.38),
  ...street('Mühlenstraße', { ...BERLIN, postcode: '14167' }, 52.43, 13.26),
  ...street('Calle Colón', { town: 'Paiporta', region: '', postcode: '46200' }, 39.42, -0.41),
  ...street('Oak Lane', { town: 'Tinyhamlet', region: 'FL', postcode: '' }, 29.9, -85.2),
]);

const find = (text: string, ...focus: Point[]) => findMatches([book], text, focus);
const first = async (text: string, ...focus: Point[]) => (await find(text, ...focus))[0];
const MARLIN = '110 Marlin Harbor Boulevard, Port Saint Joe, FL, 32456';

describe('street addresses', () => {
  it.each([
    ['other case', '110 MARLIN HARBOR BOULEVARD, PORT SAINT JOE, FL, 32456'],
    ['abbreviations', '110 Marlin Hbr Blvd., Port St. Joe, Florida'],
    ['no commas', '110 marlin harbor blvd port st joe fl 32456 usa'],
    ['a unit number', '110 Marlin Harbor Blvd Apt 4B, Port St Joe'],
    ['a unit after a sign', '110 Marlin Harbor Blvd #12-A'],
    ['a door letter', '110-B Marlin Harbor Blvd'],
    ['ZIP+4', '110 Marlin Harbor Blvd, 32456-1234'],
    ['ZIP+4 run together', '110 Marlin Harbor Blvd FL 324561234'],
    ['the number after the street', 'Marlin Harbor Blvd 110, Port St Joe'],
    ['no town', '110 Marlin Harbor Blvd'],
    ['no street type', '110 Marlin Harbor, Port St Joe'],
    ['a typo in the name', '110 Marlni Harbor Blvd, Port St Joe'],
    ['a typo in the type', '110 Marlin Harbor Boulevrd'],
    ['a typo in the town', '110 Marlin Harbor Blvd, Port Saint Jow'],
    ['a missing space', '110 MarlinHarbor Blvd'],
    ['a neighbouring town and its own ZIP code', '110 Marlin Harbor Blvd, Apalachicola, FL 32456'],
    ['full-width digits', '１１０ Marlin Harbor Blvd'],
  ])('are found with %s', async (_, text) => {
    expect(await first(text)).toMatchObject({ matchedAddress: MARLIN, precision: 'address' });
  });

  it.each([
    ['110 W 23 St', '110 West 23rd Street'],
    ['110 23rd St E', '110 East 23rd Street'],
    ['110 St Andrews Dr', '110 Saint Andrews Drive'],
    ['110 Hwy 98', '110 US-98'],
    ['110 Ave A', '110 Avenue A'],
    ['Muhlenstr. 110, 10115 Berlin', '110 Mühlenstraße, Berlin, 10115'],
    ['Muehlen Strasse 110, 14167 Berlin', '110 Mühlenstraße, Berlin, 14167'],
    ['Mühlenstrafe 110, 10115 Berlin', '110 Mühlenstraße, Berlin, 10115'],
    ['calle colon, 110, Paiporta', '110 Calle Colón'],
  ])('reads "%s" as %s', async (text, address) => {
    const match = await first(text);
    expect(match?.matchedAddress).toContain(address);
    expect(match?.precision).toBe('address');
  });

  it('survives any one typo in the name of the street', async () => {
    const name = 'Marlin Harbor Boulevard';
    const letter = fc.constantFrom('', ...'abcdefghijklmnopqrstuvwxyz'.split(''));
    await fc.assert(
      fc.asyncProperty(fc.nat(name.length - 1), letter, fc.nat(1), async (at, added, removed) => {
        const typed = name.slice(0, at) + added + name.slice(at + removed);
        expect((await first(`110 ${typed}, Port St Joe`))?.matchedAddress).toBe(MARLIN);
      }),
      { seed: 5, numRuns: 150 },
    );
  });

  it('puts the nearer of two equal addresses first', async () => {
    const match = await first('Mühlenstraße 110, Berlin', { lat: 52.4, lng: 13.2 });
    expect(match?.matchedAddress).toContain('14167');
  });
});

describe('a guess is never given as an address', () => {
  it('interpolates a missing number, as a street match', async () => {
    expect(await first('120 Marlin Harbor Blvd')).toMatchObject({
      lat: 29.812,
      lng: -85.3,
      precision: 'street',
    });
  });

  it('gives the nearest end of the street, with no number, beyond the known ones', async () => {
    const match = await first('900 Marlin Harbor Blvd');
    expect(match?.matchedAddress).toMatch(/^Marlin Harbor/);
    expect(match?.lat).toBeCloseTo(29.814);
    expect(match?.precision).toBe('street');
  });

  it.each([
    ['another street type', '110 Marlin Harbor Road'],
    ['the name of the next town', '110 Marlin Harbor Blvd, Apalachicola, FL'],
    ['a half-typed name', '110 Marlin Ha'],
    ['words that it cannot account for', '110 Marlin Harbor Blvd, behind the pier, 32456'],
  ])('asks for confirmation after %s', async (_, text) => {
    expect(await first(text)).toMatchObject({ matchedAddress: MARLIN, precision: 'street' });
  });

  it.each([
    ['the next numbered street', '110 W 24th St, Port St Joe'],
    ['the opposite direction', '110 N 23rd St, Port St Joe'],
    ['another letter', '110 Avenue B, Port St Joe'],
    ['a town far away', '110 Marlin Harbor Blvd, Lahaina'],
  ])('falls back to the town for %s', async (_, text) => {
    expect((await find(text)).map((match) => match.precision)).toEqual(['town']);
  });

  it('gives the ZIP code where both the street type and the ZIP code differ', async () => {
    expect((await first('110 Marlin Harbor Road, Port St Joe, FL 32457'))?.precision).toBe(
      'postcode',
    );
  });

  it.each([
    '',
    '12',
    'asdfghjkl',
    'hello',
    'behind the old mill',
    '123 Fake Street',
    '12345 Nowhere Rd',
    "'; drop table streets; --",
  ])('finds nothing for "%s"', async (text) => expect(await find(text)).toEqual([]));

  it('answers any text with a short list of real positions', async () => {
    const text = fc.string({ unit: 'binary', maxLength: 300 });
    await fc.assert(
      fc.asyncProperty(fc.oneof(text, fc.lorem({ maxCount: 40 })), async (typed) => {
        const matches = await find(typed);
        expect(matches.length).toBeLessThanOrEqual(8);
        expect(
          matches.filter(({ lat, lng }) => !(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)),
        ).toEqual([]);
      }),
      { seed: 5, numRuns: 100 },
    );
  });
});

describe('towns and postcodes', () => {
  it.each([
    ['Lahaina', 20.88, -156.68, 'town'],
    ['Lahaina, Maui', 20.88, -156.68, 'town'],
    ['Paradise CA', 39.76, -121.62, 'town'],
    ['Chimney Rock', 35.44, -82.24, 'town'],
    ['46200 Paiporta', 39.43, -0.42, 'town'],
    ['Antakya, Turkey', 36.21, 36.16, 'town'],
    ['Leogane', 18.51, -72.63, 'town'],
    ['Chengannur', 9.32, 76.62, 'town'],
    ['Chenganur', 9.32, 76.62, 'town'],
    ['Chengann', 9.32, 76.62, 'town'],
    ['Wajima', 37.4, 136.9, 'town'],
    ['München', 48.14, 11.58, 'town'],
    ['Muenchen, Deutschland', 48.14, 11.58, 'town'],
    ['Roma', 41.89, 12.51, 'town'],
    ['Харків', 49.98, 36.25, 'town'],
    ['東京', 35.69, 139.69, 'town'],
    ['Perth WA', -31.95, 115.86, 'town'],
    ['Tinyhamlet', 29.9, -85.2, 'town'],
    ['00901', 18.47, -66.1, 'postcode'],
    ['9 Unknown Rd, Lahaina, HI 96761', 20.9, -156.66, 'postcode'],
  ])('finds %s', async (text, lat, lng, precision) => {
    const match = await first(text);
    expect(match?.precision).toBe(precision);
    expect(distanceKm(match!, { lat, lng })).toBeLessThan(10);
  });

  it('does not take a German postcode for the ZIP code with the same digits', async () => {
    expect((await first('Unbekannter Weg 1, 12205 Berlin, Germany'))?.matchedAddress).toBe(
      'Berlin, Germany',
    );
  });

  it('ranks equal names by nearness, and by size when nothing is near', async () => {
    expect((await first('Paris'))?.matchedAddress).toContain('France');
    expect((await first('Paris', { lat: 32.8, lng: -96.8 }))?.matchedAddress).toBe('Paris, TX');
  });
});
