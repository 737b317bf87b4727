import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { TileFile } from '@relief/domain/tiles/routes';

import { inspectExtract } from './inspect-extract';

export function extractPath(dataFolder: string): string {
  return resolve(dataFolder, 'tiles', 'streets.pmtiles');
}

/** Read from the file each time, so that an import beside a running server shows at once. */
export async function describeExtract(dataFolder: string): Promise<TileFile | null> {
  const path = extractPath(dataFolder);
  return existsSync(path) ? inspectExtract(path) : null;
}

/** The new extract takes the old one's place only once it is whole and known to be drawable. */
export async function replaceExtract(
  dataFolder: string,
  content: AsyncIterable<Uint8Array>,
): Promise<TileFile> {
  const path = extractPath(dataFolder);
  const draft = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await pipeline(content, createWriteStream(draft, { flush: true }));
    const extract = await inspectExtract(draft);
    await rename(draft, path);
    return extract;
  } finally {
    await rm(draft, { force: true });
  }
}
