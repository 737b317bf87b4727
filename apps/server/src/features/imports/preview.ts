import type { ImportPreview } from '@relief/domain/imports/routes';

import { explainError } from '../../http/error-replies';
import { quoted } from './cells/cell-problem';
import { openImport, type ImportSource } from './open-import';

const PREVIEW_ROWS = 5;

/** Reads the first rows exactly as the import would, and stores nothing. */
export async function previewImport(source: ImportSource): Promise<ImportPreview> {
  const opened = await openImport(source);
  const { table, obstacle } = opened;
  const { sheets, sheet, headers } = table;
  const rows: ImportPreview['rows'] = [];
  for await (const row of table.rows()) {
    const result = obstacle ? { item: null } : await opened.readRow(row);
    const cells = headers.map((_, at) => quoted(row.cells[at] ?? ''));
    rows.push({ row: row.number, cells, problem: 'problem' in result ? result.problem : null });
    if (rows.length === PREVIEW_ROWS) break;
  }
  const columns = Object.entries(opened.columns).flatMap(([field, at]) => {
    const header = headers[at ?? -1];
    return header ? [[field, header] as const] : [];
  });
  return {
    sheets,
    sheet,
    headers,
    columns: Object.fromEntries(columns),
    obstacle: obstacle ? explainError(obstacle, source.t).message : null,
    rows,
  };
}
