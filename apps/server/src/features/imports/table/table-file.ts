import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

/** Small enough that parsing one slice holds up other requests for about a millisecond. */
export const SLICE_BYTES = 16_384;

/** The bytes of a table, wherever they are kept. */
export interface TableFile {
  size: number;
  /** From `start` up to but not including `end`, or the end of the file, a slice at a time. */
  read(start: number, end: number): AsyncIterable<Buffer>;
}

export async function fileOnDisk(path: string): Promise<TableFile> {
  return {
    size: (await stat(path)).size,
    read: (start, end) =>
      createReadStream(path, { start, end: end - 1, highWaterMark: SLICE_BYTES }),
  };
}
