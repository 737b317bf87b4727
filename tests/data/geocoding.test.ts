import { readFileSync } from 'node:fs';

import { distanceKm } from '@relief/domain/geo/point';
import { importFile } from '@relief/server/features/imports/testing/import-file';
import { startTestServer, type TestServer } from '@relief/server/testing/test-server';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { SAMPLE_DATA, samplePath, sampleRows } from './sample-data';

const FLORIDA = [
  'addresses/osm-us-fl-panama-city.csv',
  'addresses/osm-us-fl-panama-city-beach.csv',
];
const BERLIN = ['addresses/oa-de-berlin-potsdamer-platz.csv'];
const MOST_ADDRESSES = 1000;
const SAME_BUILDING_KM = 0.05;

const SHORT_FORMS = Object.entries({
  Street: 'St',
  Avenue: 'Ave',
  Road: 'Rd',
  Drive: 'Dr',
  Boulevard: 'Blvd',
  Lane: 'Ln',
  Court: 'Ct',
  Circle: 'Cir',
  Place: 'Pl',
  Parkway: 'Pkwy',
  Highway: 'Hwy',
  North: 'N',
  South: 'S',
  East: 'E',
  West: 'W',
  Saint: 'St',
  Beach: 'Bch',
  Straße: 'Str.',
  Platz: 'Pl.',
});

/** Drops, adds, replaces or swaps one letter. */
function mistype(text: string, [kind, place, letter]: number[]): string {
  const positions = [...text.matchAll(/\p{L}/gu)].map((match) => match.index);
  const at = positions[place % positions.length];
  const [head, own, tail] = [text.slice(0, at), text[at], text.slice(at + 1)];
  const other = String.fromCharCode(97 + (letter % 26));
  const swapped = head + tail.charAt(0) + own + tail.slice(1);
  return [head + tail, head + own + other + tail, head + other + tail, swapped][kind % 4];
}

const RETYPINGS: Record<string, (street: string, dice: number[]) => string> = {
  'other case': (street, [dice]) => (dice % 2 ? street.toUpperCase() : street.toLowerCase()),
  abbreviations: (street) =>
    SHORT_FORMS.reduce(
      (text, [long, short]) => text.replace(new RegExp(`\\b${long}\\b`), short),
      street,
    ),
  'one typo': mistype,
};

/** Each address once, evenly spread through the files. Flats of one address share its first row. */
function distinctAddresses(files: string[]) {
  const rows = files.flatMap(sampleRows).reverse();
  const distinct = [
    ...new Map(
      rows.map((row) => [[row.NUMBER, row.STREET, row.CITY, row.POSTCODE].join(), row]),
    ).values(),
  ];
  const step = Math.ceil(distinct.length / MOST_ADDRESSES);
  return distinct.filter((_, at) => at % step === 0);
}

describe.skipIf(!SAMPLE_DATA)('geocoding public address files', () => {
  let server: TestServer;
  const first = async (address: string) =>
    (await server.viewer.must('GET', `/geocode?address=${encodeURIComponent(address)}`))[0];

  beforeAll(async () => {
    server = await startTestServer();
    const admin = await server.user('admin');
    for (const file of [...FLORIDA, ...BERLIN]) {
      const { tally } = await importFile(admin, 'addresses', readFileSync(samplePath(file)));
      expect(tally.added + tally.known).toBe(sampleRows(file).length);
    }
  });
  afterAll(() => server.close());

  it('puts at least 53% of the addresses that clerks typed within 500 m', async ({ annotate }) => {
    const typed = sampleRows('addresses/typed-panama-city.csv');
    let near = 0;
    for (const { query, lat, lng } of typed) {
      const match = await first(query);
      if (match && distanceKm(match, { lat: Number(lat), lng: Number(lng) }) <= 0.5) near += 1;
    }
    await annotate(`${near} of ${typed.length}`);
    expect(near / typed.length).toBeGreaterThanOrEqual(0.53);
  });

  describe.each([
    ['Florida', FLORIDA],
    ['Berlin', BERLIN],
  ])('%s', (place, files) => {
    it.for(Object.entries(RETYPINGS))(
      'gives 98% first when retyped with %s',
      async ([, retype], { annotate }) => {
        const rows = distinctAddresses(files);
        const dice = fc.sample(fc.noBias(fc.tuple(fc.nat(), fc.nat(), fc.nat())), {
          seed: 5,
          numRuns: rows.length,
        });
        const missed: string[] = [];
        for (const [at, { NUMBER, STREET, CITY, REGION, POSTCODE, LAT, LON }] of rows.entries()) {
          const street = retype(STREET, dice[at]);
          const text =
            place === 'Berlin'
              ? `${street} ${NUMBER}, ${POSTCODE} ${CITY}`
              : `${NUMBER} ${street}, ${CITY}, ${REGION} ${POSTCODE}`;
          const match = await first(text);
          const km = match ? distanceKm(match, { lat: Number(LAT), lng: Number(LON) }) : Infinity;
          if (km > SAME_BUILDING_KM) missed.push(text);
        }
        await annotate(`${rows.length - missed.length} of ${rows.length}`);
        expect(missed.length / rows.length, missed.join('\n')).toBeLessThanOrEqual(0.02);
      },
    );
  });
});
