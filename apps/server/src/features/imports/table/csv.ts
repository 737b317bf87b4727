import { Refusal } from '@relief/domain/errors';
import { IMPORT_LIMITS } from '@relief/domain/imports/vocabulary';
import { parse } from 'csv-parse';

import type { RowSource } from './row-source';
import type { TableFile } from './table-file';

const SEPARATORS = [',', ';', '\t', '|'];

function decoderFor(encoding: string) {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch {
    const choices = 'utf-8, utf-16, windows-1252, shift_jis';
    throw new Refusal('option_unknown', {
      field: 'encoding',
      values: { value: encoding, choices },
    });
  }
}

async function* readText(file: TableFile, encoding: string) {
  const decoder = decoderFor(encoding);
  const decode = (bytes?: Buffer) => {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new Refusal('file_encoding', { values: { encoding: encoding.toUpperCase() } });
    }
  };
  let bytesRead = 0;
  for await (const slice of file.read(0, Infinity)) {
    bytesRead += slice.length;
    yield { text: decode(slice), fraction: bytesRead / file.size };
  }
  yield { text: decode(), fraction: 1, isLast: true };
}

async function* readRows(file: TableFile, encoding: string, delimiter: string) {
  // Rows are collected here, not read from the stream, which drops them when it meets an error.
  const records: string[][] = [];
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
    max_record_size: IMPORT_LIMITS.rowBytes,
    on_record: (cells) => void records.push(cells),
  }).on('error', () => undefined);
  let number = 0;
  for await (const { text, fraction, isLast } of readText(file, encoding)) {
    const error = await new Promise((done) =>
      isLast ? parser.end(text, () => done(parser.errored)) : parser.write(text, done),
    );
    for (const cells of records.splice(0)) {
      number += 1;
      yield { number, cells, fraction };
    }
    if (error) {
      const values = { row: number + 1, limit: IMPORT_LIMITS.rowBytes };
      throw new Refusal('file_unclosed_quote', { values });
    }
  }
}

export function csvSources(file: TableFile, encoding = 'utf-8'): RowSource[] {
  return SEPARATORS.map((separator) => ({ rows: () => readRows(file, encoding, separator) }));
}
