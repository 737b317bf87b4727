import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ImportOptions } from '@relief/domain/imports/routes';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';

import { recogniser } from '../columns';
import { workbookFile } from '../testing/workbook-file';
import { openTable } from './open-table';
import { fileOnDisk } from './table-file';

const folder = await mkdtemp(join(tmpdir(), 'tables-'));
afterAll(() => rm(folder, { recursive: true }));

async function read(
  content: string | Uint8Array,
  options: ImportOptions = {},
  rows: unknown[][] = [],
) {
  const file = join(folder, crypto.randomUUID());
  await writeFile(file, content);
  const table = await openTable(await fileOnDisk(file), options, recogniser('places'));
  for await (const { number, cells } of table.rows()) rows.push([number, ...cells]);
  return { ...table, rows };
}

describe('CSV', () => {
  it.each([
    ['commas', 'name,lat\n"Gym, Süd",1\n', 2],
    ['semicolons and a byte-order mark', '\ufeffname;lat\r\nGym, Süd;1', 2],
    ['tabs and old Mac line ends', 'name\tlat\rGym, Süd\t1\r', 2],
    ['a separator line', 'sep=;\nname;lat\nGym, Süd;1\n;\n;\n', 3],
    ['a title and blank rows', 'Shelters, by county\n\nname,lat\n \n"Gym, Süd", "1"\n', 5],
  ])('is read with %s', async (_, content, row) => {
    expect(await read(content)).toMatchObject({
      headers: ['name', 'lat'],
      rows: [[row, 'Gym, Süd', '1']],
    });
  });

  it('reads back whatever a spreadsheet writes', async () => {
    const cell = fc
      .string({ unit: fc.constantFrom(...'ab1,;"\n\t é'.split('')) })
      .map((text) => `<${text}>`);
    const rows = fc.array(fc.tuple(cell, cell, cell), { maxLength: 6 });
    await fc.assert(
      fc.asyncProperty(rows, fc.constantFrom(',', ';', '\t'), async (written, delimiter) => {
        const table = await read(stringify([['name', 'lat', 'lng'], ...written], { delimiter }));
        expect(table.rows).toEqual(written.map((cells, at) => [at + 2, ...cells]));
      }),
      { seed: 5, numRuns: 40 },
    );
  });

  it('finds a header of names that it does not know, and keeps them distinct', async () => {
    const { headers } = await read('Liste\nHaus;;Nord;Nord\nGym;x;52,5;13,4\n');
    expect(headers).toEqual(['Haus', '#2', 'Nord', 'Nord #4']);
  });

  it('refuses bytes of another encoding until it is named', async () => {
    const bytes = Buffer.from('name,lat\nStraße,1\n', 'latin1');
    await expect(read(bytes)).rejects.toThrow('file_encoding');
    expect((await read(bytes, { encoding: 'windows-1252' })).rows).toEqual([[2, 'Straße', '1']]);
  });

  it('gives the rows before an unclosed quotation mark, then names its row', async () => {
    const rows: unknown[][] = [];
    await expect(read('name,lat\nGym,1\n"Hall,2\nBarn,3\n', {}, rows)).rejects.toMatchObject({
      code: 'file_unclosed_quote',
      details: { values: { row: 3 } },
    });
    expect(rows).toEqual([[2, 'Gym', '1']]);
  });

  it.each([
    ['file_empty', '\n \n'],
    ['file_too_wide', `name${',x'.repeat(600)}`],
    ['file_unclosed_quote', `name,lat\n${'x'.repeat(200_000)},1\n`],
  ])('refuses with %s', (code, content) => expect(read(content)).rejects.toThrow(code));
});

describe('.xlsx', () => {
  const shelters = [
    ['Title'],
    [],
    ['name', 'opened', 'lat'],
    ['A & B', { days: 42972.5 }, 29.123456],
    ['Gym', null, 1],
  ];
  const workbook = workbookFile({ Notes: [['Read me']], Shelters: shelters });

  it('takes the sheet that has the table, with stored values and dates', async () => {
    expect(await read(workbook)).toMatchObject({
      sheets: ['Notes', 'Shelters'],
      sheet: 'Shelters',
      rows: [
        [4, 'A & B', '2017-08-25 12:00:00', '29.123456'],
        [5, 'Gym', '', '1'],
      ],
    });
  });

  it('takes the sheet that is asked for, or lists those that it has', async () => {
    expect((await read(workbook, { sheet: 'Notes' })).headers).toEqual(['Read me']);
    await expect(read(workbook, { sheet: 'Other' })).rejects.toMatchObject({
      details: { values: { choices: 'Notes, Shelters' } },
    });
  });

  it.each([
    ['cut short', workbook.slice(0, 200)],
    ['in the old format', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    [
      'nested without end',
      workbookFile({ A: [] }, { 'xl/worksheets/0.xml': '<a>'.repeat(10_000) }),
    ],
    [
      'with entities',
      workbookFile(
        { A: [] },
        { 'xl/sharedStrings.xml': '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>' },
      ),
    ],
  ])('refuses a file that is %s', (_, bytes) =>
    expect(read(bytes)).rejects.toThrow('file_not_a_workbook'),
  );
});
