import { Readable } from 'node:stream';

import { Refusal } from '@relief/domain/errors';
import { IMPORT_LIMITS, inMegabytes } from '@relief/domain/imports/vocabulary';
import { SaxesParser } from 'saxes';
import { fromRandomAccessReaderPromise, RandomAccessReader } from 'yauzl';

import { isOutage } from '../../../db/engine';
import type { TableFile } from './table-file';

/** A workbook has a few dozen parts, and its XML is a few levels deep. */
const MOST_PARTS = 5000;
const DEEPEST_NESTING = 40;
const LONGEST_ELEMENT_BYTES = 10 * IMPORT_LIMITS.rowBytes;

export interface XmlReader {
  open?(tag: string, attributes: Record<string, string>): void;
  text?(text: string): void;
  close?(tag: string): void;
}

function withoutPrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

function parserFor(reader: XmlReader) {
  const parser = new SaxesParser();
  let depth = 0;
  let lastTagAt = 0;
  parser.on('opentag', ({ name, attributes }) => {
    lastTagAt = parser.position;
    depth += 1;
    if (depth > DEEPEST_NESTING) throw new Refusal('file_not_a_workbook');
    reader.open?.(withoutPrefix(name), attributes);
  });
  parser.on('text', (text) => reader.text?.(text));
  parser.on('closetag', ({ name }) => {
    depth -= 1;
    reader.close?.(withoutPrefix(name));
  });
  return (text: string | null) => {
    parser.write(text);
    if (text && parser.position - lastTagAt > LONGEST_ELEMENT_BYTES) {
      throw new Refusal('file_not_a_workbook');
    }
  };
}

function openZip(file: TableFile) {
  class Reader extends RandomAccessReader {
    override _readStreamForRange(start: number, end: number): Readable {
      return Readable.from(file.read(start, end));
    }
  }
  return fromRandomAccessReaderPromise(new Reader(), file.size, { autoClose: false });
}

/**
 * Feeds one XML part of an .xlsx file to a reader piece by piece, and yields the share that has
 * been read after each. A part that is absent yields nothing.
 */
export async function* streamPart(file: TableFile, name: string, limit: number, reader: XmlReader) {
  let zip;
  try {
    zip = await openZip(file);
    if (zip.entryCount > MOST_PARTS) throw new Refusal('file_not_a_workbook');
    for await (const entry of zip.eachEntry()) {
      if (entry.fileName.toLowerCase() !== name.toLowerCase()) continue;
      // The library refuses an entry that unpacks to more than it declares.
      if (entry.uncompressedSize > limit) {
        throw new Refusal('file_too_large', { values: { limit: inMegabytes(limit) } });
      }
      const write = parserFor(reader);
      const decoder = new TextDecoder();
      let bytesRead = 0;
      for await (const piece of await zip.openReadStreamPromise(entry)) {
        write(decoder.decode(piece, { stream: true }));
        bytesRead += piece.length;
        yield bytesRead / entry.uncompressedSize;
      }
      write(null);
      return;
    }
  } catch (error) {
    throw error instanceof Refusal || isOutage(error) ? error : new Refusal('file_not_a_workbook');
  } finally {
    zip?.close();
  }
}

export async function readPart(file: TableFile, name: string, reader: XmlReader): Promise<void> {
  const pieces = streamPart(file, name, IMPORT_LIMITS.sharedTextBytes, reader);
  while (!(await pieces.next()).done);
}
