/**
 * A backup is gzipped JSON lines: a header, then each table's name followed by its rows, then the
 * count of all rows. Gzip's checksum and that count reveal a damaged or shortened file.
 */
import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import * as z from 'zod';

export const FORMAT = 'reliefmap-backup-1';

const headerSchema = z.object({
  format: z.literal(FORMAT),
  createdAt: z.iso.datetime(),
  migrations: z.array(z.string()),
});
export type Header = z.output<typeof headerSchema>;

const bytesSchema = z
  .object({ base64: z.string() })
  .transform(({ base64 }) => Buffer.from(base64, 'base64'));

const entrySchema = z.union([
  z.array(z.union([z.string(), z.number(), z.null(), bytesSchema])),
  z.object({ table: z.string(), columns: z.array(z.string()) }),
  z.object({ rowCount: z.number() }),
]);
export type Entry = z.output<typeof entrySchema>;
export type Row = Extract<Entry, unknown[]>;

export function toLine(entry: Header | Entry): string {
  const portable = Array.isArray(entry)
    ? entry.map((value) => (Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value))
    : entry;
  // JSON leaves these two separators as they are, and line readers break at them.
  const escape = (separator: string) => `\\u${separator.charCodeAt(0).toString(16)}`;
  return `${JSON.stringify(portable).replace(/[\u2028\u2029]/g, escape)}\n`;
}

async function* readLines(file: string): AsyncGenerator<string> {
  // A failure reaches the reader through the last stream.
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  const lines = createInterface({ input, crlfDelay: Infinity });
  try {
    yield* lines;
  } finally {
    lines.close();
    input.on('error', () => {}).destroy();
  }
}

/** Null when the file is something else. */
export async function readHeader(file: string): Promise<Header | null> {
  try {
    for await (const line of readLines(file)) return headerSchema.parse(JSON.parse(line));
  } catch (error) {
    if (error instanceof Error && 'syscall' in error) throw error;
  }
  return null;
}

/** Everything after the header. Throws, at the latest at the end, unless the file is whole. */
export async function* readEntries(file: string): AsyncGenerator<Entry> {
  let lineNumber = 0;
  let rows = 0;
  let complete = false;
  try {
    for await (const line of readLines(file)) {
      lineNumber += 1;
      if (lineNumber === 1) continue;
      const entry = entrySchema.parse(JSON.parse(line));
      if (Array.isArray(entry)) rows += 1;
      complete = 'rowCount' in entry && entry.rowCount === rows;
      yield entry;
    }
  } catch {
    complete = false;
  }
  if (!complete) throw new Error(`${file} is damaged or cut short`);
}
