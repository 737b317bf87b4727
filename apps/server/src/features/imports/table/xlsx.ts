import { Refusal } from '@relief/domain/errors';
import { IMPORT_LIMITS } from '@relief/domain/imports/vocabulary';
import { format } from 'numfmt';

import type { RowSource, TableRow } from './row-source';
import type { TableFile } from './table-file';
import { readWorkbook, textCollector, type Workbook } from './workbook';
import { streamPart } from './workbook-parts';

const DAYS_FROM_1900_TO_1904 = 1462;

/** A count of days as a spreadsheet keeps it, written as a date, a time of day or both. */
export function serialAsText(days: number): string {
  if (days < 1) return format('hh:mm:ss', days);
  return format(Number.isInteger(days) ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm:ss', days);
}

/** The stored value, never its display: a latitude shown with two decimals keeps all of them. */
function cellText(
  workbook: Workbook,
  { t: type = 'n', s: style }: Record<string, string>,
  value: string,
) {
  if (type === 's' && value) return workbook.texts[Number(value)] ?? '';
  if (type !== 'n' || !value) return value;
  const number = Number(value);
  if (!workbook.dateStyles[Number(style)]) return String(number);
  return serialAsText(
    workbook.countsFrom1904 && number >= 1 ? number + DAYS_FROM_1900_TO_1904 : number,
  );
}

/** "C7" is in column 2. */
function columnOf(reference: string): number {
  const letters = reference.replace(/\d/g, '').split('');
  return letters.reduce((sum, letter) => sum * 26 + Number.parseInt(letter, 36) - 9, 0) - 1;
}

async function* readRows(
  file: TableFile,
  workbook: Workbook,
  part: string,
): AsyncGenerator<TableRow> {
  const collector = textCollector();
  const finished: Omit<TableRow, 'fraction'>[] = [];
  let row = { number: 0, cells: [] as string[] };
  let cell: Record<string, string> = {};
  let column = -1;
  const pieces = streamPart(file, part, IMPORT_LIMITS.sheetBytes, {
    text: (text) => collector.text(text),
    open(tag, attributes) {
      collector.open(tag, attributes);
      if (tag === 'row') {
        row = { number: Number(attributes.r ?? row.number + 1), cells: [] };
        column = -1;
      } else if (tag === 'c') {
        cell = attributes;
        column = attributes.r ? columnOf(attributes.r) : column + 1;
      }
    },
    close(tag) {
      collector.close(tag);
      if (tag === 'row')
        finished.push({ ...row, cells: Array.from(row.cells, (text?: string) => text ?? '') });
      const text = tag === 'c' && cellText(workbook, cell, collector.take());
      if (!text) return;
      if (!(column < IMPORT_LIMITS.columns)) {
        throw new Refusal('file_too_wide', { values: { limit: IMPORT_LIMITS.columns } });
      }
      row.cells[column] = text;
    },
  });
  for await (const fraction of pieces) {
    for (const { number, cells } of finished.splice(0)) yield { number, cells, fraction };
  }
}

export async function xlsxSources(file: TableFile): Promise<RowSource[]> {
  const workbook = await readWorkbook(file);
  return workbook.sheets.map(({ name, part }) => ({
    sheet: name,
    rows: () => readRows(file, workbook, part),
  }));
}
