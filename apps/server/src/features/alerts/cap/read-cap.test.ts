import { shapeContains } from '@relief/domain/alerts/shape';
import { wrapLongitude } from '@relief/domain/geo/point';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { Unreadable } from '../problem';
import { capAlert, capInfo } from '../testing/cap-file';
import { readCap } from './read-cap';
import { parseXml } from './xml';

const read = (file: string | Buffer) => readCap(parseXml(Buffer.from(file)))[0];

it('forgives what real issuers get wrong', () => {
  const file = capAlert(
    { identifier: '007', status: ' ACTUAL ', sent: '2020-01-01T12:00:00-06:00' },
    [
      capInfo(
        {
          event: 'Wind & rain, caf&#233;',
          severity: '',
          expires: '2020-01-01T13:00:00',
          description: 'Stay <b>in</b>.<br/>Now<![CDATA[ <5 km<br>away]]>',
          web: 'javascript:alert(1)',
        },
        { polygon: '\n1, 1\t+1,2,  2,2', circle: '5,5 0' },
      ),
    ],
  ).replace(/<(\/?)(alert|info|event)\b/g, '<$1cap:$2');
  expect(read(`\n<?xml version="1.0"?>${file}<!-- end -->`)).toMatchObject({
    identifier: '007',
    status: 'actual',
    infos: [
      {
        event: 'Wind & rain, café',
        severity: 'unknown',
        expires: Date.parse('2020-01-01T19:00:00Z'),
        description: 'Stay in.\nNow <5 km\naway',
        web: null,
        shapes: [0],
      },
    ],
  });
});

it('reads the encoding that a file names', () => {
  const file = capAlert({}, [capInfo({ event: 'Tempête' })]);
  const latin = Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${file}`, 'latin1');
  expect(read(latin).infos[0].event).toBe('Tempête');
  expect(read(Buffer.from(`\uFEFF${file}`, 'utf16le')).infos[0].event).toBe('Tempête');
});

it.each([
  ['entities', `<!DOCTYPE alert [<!ENTITY x SYSTEM "other.txt">]>${capAlert({ note: '&x;' })}`],
  ['entities', `<!DOCTYPE alert [<!ENTITY a "aa"><!ENTITY b "&a;&a;">]>${capAlert()}`],
  ['not_xml', capAlert({ note: `${'<a>'.repeat(40)}${'</a>'.repeat(40)}` })],
  ['not_xml', capAlert().split('<area>')[0]],
  ['not_xml', '{"alerts": []}'],
  ['not_cap', '<html><body>Moved</body></html>'],
  ['incomplete', capAlert({ identifier: '' })],
  ['incomplete', capAlert({ sent: '2020-01-01T12:00:00' })],
])('refuses a file with the cause %s (%#)', (problem, file) => {
  expect(() => read(file)).toThrow(problem);
});

it('reads a damaged file or names the cause, and never fails otherwise', () => {
  const file = capAlert({}, [capInfo(), capInfo({}, { circle: '1,1 1' })]);
  const scrap = fc.oneof(fc.string(), fc.constantFrom('<', '</info>', '<__proto__>', '&#0;', '<!'));
  const property = fc.property(fc.nat(file.length), fc.nat(30), scrap, (at, length, text) => {
    let outcome;
    try {
      outcome = read(file.slice(0, at) + text + file.slice(at + length)).sent;
    } catch (error) {
      outcome = error;
    }
    expect(Number.isFinite(outcome) || outcome instanceof Unreadable).toBe(true);
  });
  fc.assert(property, { seed: 8, numRuns: 500 });
});

it('holds the same points in a polygon wherever on the globe it lies', () => {
  const offset = fc.integer({ min: -150, max: 150 }).map((tenths) => tenths / 10 + 0.03);
  const west = fc.oneof(fc.integer({ min: -180, max: 180 }), fc.integer({ min: 170, max: 180 }));
  const property = fc.property(west, offset, offset, (start, north, east) => {
    const [left, right] = [start, wrapLongitude(start + 10)];
    const polygon = `0,${left} 0,${right} 10,${left} 0,${left}`;
    const [triangle] = read(capAlert({}, [capInfo({}, { polygon })])).shapes;
    const isInside = north > 0 && east > 0 && north + east < 10;
    expect(shapeContains(triangle, { lat: north, lng: wrapLongitude(start + east) })).toBe(
      isInside,
    );
  });
  fc.assert(property, { seed: 8, numRuns: 400 });
});
