import * as z from 'zod';

import { idParams } from '../fields';
import type { Route } from '../route';
import { DATE_ORDERS, IMPORT_KINDS } from './vocabulary';

const shortText = z.string().max(200);

export const importOptionsSchema = z.object({
  /** From field to column name, for what is not recognised. An empty name leaves the field out. */
  columns: z.record(shortText, shortText).optional(),
  sheet: shortText.optional(),
  /** Of a CSV file; UTF-8 when absent. */
  encoding: shortText.optional(),
  /** For times that name none; the server's when absent. */
  timeZone: shortText.optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;

export const rowProblemSchema = z.object({
  /** Counted as a spreadsheet does, from 1 and with the title and header rows. */
  row: z.number(),
  column: z.string().nullable(),
  message: z.string(),
});
export type RowProblem = z.output<typeof rowProblemSchema>;

/** Every row that is not blank is in exactly one of these counts. */
export const importTallySchema = z.object({
  added: z.number(),
  /** Sent to the "needs a location" queue. */
  queued: z.number(),
  /** Imported before, or repeated in the file. */
  known: z.number(),
  refused: z.number(),
});
export type ImportTally = z.output<typeof importTallySchema>;

export const importPreviewSchema = z.object({
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
  headers: z.array(z.string()),
  /** From field to column name. */
  columns: z.record(z.string(), z.string()),
  /** Why the import cannot start yet. */
  obstacle: z.string().nullable(),
  /** The first rows, with one cell for each header. */
  rows: z.array(
    z.object({ row: z.number(), cells: z.array(z.string()), problem: rowProblemSchema.nullable() }),
  ),
});
export type ImportPreview = z.output<typeof importPreviewSchema>;

export const importProgressSchema = z.object({
  state: z.enum(['uploaded', 'running', 'finished', 'stopped']),
  /** From 0 to 1. */
  fraction: z.number(),
  tally: importTallySchema,
  problems: z.array(rowProblemSchema),
  /** What the importer assumed, such as the time zone. */
  notes: z.array(z.string()),
  /** Why it stopped. The rows before that point are loaded. */
  cause: z.string().nullable(),
});
export type ImportProgress = z.output<typeof importProgressSchema>;

const IMPORTERS = ['coordinator', 'admin'] as const;

export const uploadImportRoute = {
  method: 'POST',
  path: '/api/imports',
  summary: 'Upload a CSV or .xlsx file as application/octet-stream. Nothing is loaded yet.',
  access: IMPORTERS,
  query: z.object({ kind: z.enum(IMPORT_KINDS) }),
  reply: z.object({ id: z.string() }),
} as const satisfies Route;

export const previewImportRoute = {
  method: 'POST',
  path: '/api/imports/:id/preview',
  summary: 'How the columns and first rows of an upload would be read',
  access: IMPORTERS,
  params: idParams,
  body: importOptionsSchema,
  reply: importPreviewSchema,
} as const satisfies Route;

export const startImportRoute = {
  method: 'POST',
  path: '/api/imports/:id/start',
  summary: 'Start loading an upload',
  access: IMPORTERS,
  params: idParams,
  body: importOptionsSchema,
  reply: importProgressSchema,
} as const satisfies Route;

export const getImportRoute = {
  method: 'GET',
  path: '/api/imports/:id',
  summary: 'The progress and report of an import',
  access: IMPORTERS,
  params: idParams,
  reply: importProgressSchema,
} as const satisfies Route;

export const stopImportRoute = {
  method: 'POST',
  path: '/api/imports/:id/stop',
  summary: 'Stop an import and drop its file. Rows that are loaded stay.',
  access: IMPORTERS,
  params: idParams,
  reply: importProgressSchema,
} as const satisfies Route;
