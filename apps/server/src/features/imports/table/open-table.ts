import { buffer } from 'node:stream/consumers';
import { stripVTControlCharacters } from 'node:util';

import { Refusal } from '@relief/domain/errors';
import type { ImportOptions } from '@relief/domain/imports/routes';
import { IMPORT_LIMITS } from '@relief/domain/imports/vocabulary';

import { csvSources } from './csv';
import type { RowSource, TableRow } from './row-source';
import type { TableFile } from './table-file';
import { xlsxSources } from './xlsx';

/** The first bytes of a zip file, and of an old .xls or a workbook with a password. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const LONGEST_HEADER = 100;

export interface Table {
  /** Empty for a CSV file. */
  sheets: string[];
  sheet: string | null;
  /** Distinct, and never blank. */
  headers: string[];
  /** The rows below the header that are not blank. Each call starts again. */
  rows(): AsyncGenerator<TableRow>;
}

type IsKnown = (header: string) => boolean;

/** Without the NULs and other control characters that exports leave, which no database stores. */
function clean(cell: string): string {
  if (/^[ -~]*$/.test(cell)) return cell.trim();
  return stripVTControlCharacters(cell)
    .replace(/(?![\t\n])\p{Cc}/gu, '')
    .replaceAll('\u00a0', ' ')
    .normalize('NFC')
    .trim();
}

async function* filledRows(source: RowSource, after: number): AsyncGenerator<TableRow> {
  for await (const row of source.rows()) {
    const cells = row.cells.map(clean);
    if (row.number > after && cells.some(Boolean)) yield { ...row, cells };
  }
}

/** Names that are recognised count most. Failing those, a header is a wide row of words. */
function headerScore(cells: string[], isKnown: IsKnown): number {
  const words = cells.filter((cell) => /^\P{N}/u.test(cell) && /\p{L}/u.test(cell));
  // One alone proves nothing: a cell of data may well say "x" or "Shelter".
  const { size } = new Set(cells.filter(isKnown));
  return words.length + (size > 1 ? 2 * size : 0);
}

/** The likeliest header among the first rows of every sheet, or under every separator. */
async function findHeader(sources: RowSource[], isKnown: IsKnown) {
  let best: { source: RowSource; row: TableRow; score: number } | undefined;
  let firstError: unknown;
  for (const source of sources) {
    let rowsRead = 0;
    try {
      for await (const row of filledRows(source, 0)) {
        const score = headerScore(row.cells, isKnown);
        if (!best || score > best.score) best = { source, row, score };
        rowsRead += 1;
        if (rowsRead > IMPORT_LIMITS.rowsAboveHeader) break;
      }
    } catch (error) {
      // The wrong separator can make a good file unreadable. A real fault comes up again later.
      firstError ??= error;
    }
  }
  if (!best) throw firstError ?? new Refusal('file_empty');
  return best;
}

function nameColumns(cells: string[]): string[] {
  const names = cells.slice(0, cells.findLastIndex(Boolean) + 1);
  if (names.length > IMPORT_LIMITS.columns) {
    throw new Refusal('file_too_wide', { values: { limit: IMPORT_LIMITS.columns } });
  }
  const short = names.map((name) => name.replace(/\s+/g, ' ').slice(0, LONGEST_HEADER));
  return short.map((name, at) =>
    name && short.indexOf(name) === at ? name : `${name} #${at + 1}`.trim(),
  );
}

/** Opens a CSV or .xlsx file, whatever its name, and finds the row with the column names. */
export async function openTable(
  file: TableFile,
  { sheet, encoding }: ImportOptions,
  isKnown: IsKnown,
): Promise<Table> {
  const signature = (await buffer(file.read(0, 4))).toString('hex');
  const isWorkbook = WORKBOOK_SIGNATURES.includes(signature);
  const all = isWorkbook ? await xlsxSources(file) : csvSources(file, encoding);
  const sheets = all.flatMap((source) => source.sheet ?? []);
  const sources = isWorkbook && sheet ? all.filter((source) => source.sheet === sheet) : all;
  if (sheet && sources.length === 0) {
    const values = { value: sheet, choices: sheets.join(', ') };
    throw new Refusal('option_unknown', { field: 'sheet', values });
  }
  const { source, row } = await findHeader(sources, isKnown);
  return {
    sheets,
    sheet: source.sheet ?? null,
    headers: nameColumns(row.cells),
    rows: () => filledRows(source, row.number),
  };
}
