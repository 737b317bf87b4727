import { Refusal } from '@relief/domain/errors';
import type { ImportOptions, RowProblem } from '@relief/domain/imports/routes';
import type { ImportField, ImportKind } from '@relief/domain/imports/vocabulary';
import { describeIssue } from '@relief/domain/messages/describe-issue';
import * as z from 'zod';

import { CellProblem } from './cells/cell-problem';
import { mapColumns, missingField, recogniser, type Columns } from './columns';
import { addressLoader } from './kinds/addresses';
import { callLoader } from './kinds/calls';
import { placeLoader } from './kinds/places';
import type { LoaderContext, RowLoader } from './kinds/row-loader';
import { openTable, type Table } from './table/open-table';
import type { TableRow } from './table/row-source';
import type { TableFile } from './table/table-file';
import { readTimeSettings } from './time-settings';

const LOADERS: Record<ImportKind, (context: LoaderContext) => RowLoader> = {
  addresses: addressLoader,
  places: placeLoader,
  requests: callLoader,
};

export interface ImportSource extends Pick<LoaderContext, 'actor' | 'geocoder' | 't'> {
  file: TableFile;
  kind: ImportKind;
  options: ImportOptions;
}

/** A file whose columns have been found, ready to be previewed or loaded. */
export interface OpenImport {
  table: Table;
  columns: Columns;
  loader: RowLoader;
  /** Why it cannot be loaded with these columns. */
  obstacle: Refusal | undefined;
  /** Grows as rows are read. */
  notes: Set<string>;
  readRow(row: TableRow): Promise<{ item: unknown } | { problem: RowProblem }>;
}

/** Cells that have slipped into the wrong column could be read as something else without error. */
function checkShape({ cells }: TableRow, width: number): void {
  if (cells.some((cell) => cell.includes('\n') && /^"[^"]*\n/.test(cell))) {
    throw new CellProblem(null, 'imports.problem.quote');
  }
  if (cells.findLastIndex(Boolean) >= width)
    throw new CellProblem(null, 'imports.problem.extraCells');
}

function explain(
  error: unknown,
  { t }: ImportSource,
): { field?: ImportField | null; message: string } {
  if (error instanceof CellProblem)
    return { field: error.field, message: t(error.key, error.values) };
  const issue = error instanceof z.ZodError && error.issues[0];
  if (!issue) throw error;
  return { field: issue.path[0] as ImportField, message: describeIssue(issue, t) };
}

function notesOn({ sheet, sheets, headers }: Table, columns: Columns, { t }: ImportSource) {
  const notes = new Set<string>();
  const others = sheets.filter((name) => name !== sheet).join(', ');
  if (sheet && others) notes.add(t('imports.note.sheet', { sheet, others }));
  const unread = headers.filter((_, at) => !Object.values(columns).includes(at));
  if (unread.length > 0) notes.add(t('imports.note.unread', { headers: unread.join(', ') }));
  return notes;
}

export async function openImport(source: ImportSource): Promise<OpenImport> {
  const { file, kind, options, t } = source;
  const table = await openTable(file, options, recogniser(kind, options.columns));
  const { headers } = table;
  const columns = mapColumns(kind, headers, options.columns);
  const missing = missingField(kind, columns);
  const notes = notesOn(table, columns, source);
  const times = await readTimeSettings(table, columns.reported ?? columns.time, options);
  const loader = LOADERS[kind]({ ...source, times, note: (text) => notes.add(text) });
  const obstacle =
    missing &&
    new Refusal('column_missing', {
      field: missing,
      values: { field: t(`imports.field.${missing}`), headers: headers.join(', ') },
    });

  async function readRow(row: TableRow) {
    try {
      checkShape(row, headers.length);
      return { item: await loader.read((field) => row.cells[columns[field] ?? -1] ?? '') };
    } catch (error) {
      const { field, message } = explain(error, source);
      const column = (field && headers[columns[field] ?? -1]) ?? null;
      return { problem: { row: row.number, column, message } };
    }
  }
  return { table, columns, loader, obstacle, notes, readRow };
}
