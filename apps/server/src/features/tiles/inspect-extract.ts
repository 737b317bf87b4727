import { open, type FileHandle } from 'node:fs/promises';

import { Refusal } from '@relief/domain/errors';
import type { TileFile } from '@relief/domain/tiles/routes';
import { PMTiles, TileType } from 'pmtiles';
import * as z from 'zod';

/** Real headers and metadata take a few kilobytes; a damaged file can claim any length. */
const LONGEST_READ_BYTES = 4_000_000;

const metadataSchema = z.object({
  vector_layers: z.array(z.object({ id: z.string(), fields: z.record(z.string(), z.unknown()) })),
});

async function readArchive(file: FileHandle) {
  const archive = new PMTiles({
    getKey: () => 'extract',
    async getBytes(offset, length) {
      const buffer = new Uint8Array(Math.min(length, LONGEST_READ_BYTES));
      const { bytesRead } = await file.read(buffer, 0, buffer.length, offset);
      return { data: buffer.buffer.slice(0, bytesRead) };
    },
  });
  try {
    return { header: await archive.getHeader(), metadata: await archive.getMetadata() };
  } catch {
    throw new Refusal('tiles_unreadable');
  }
}

/** Describes a Protomaps extract, and refuses any file that the web map could not draw. */
export async function inspectExtract(path: string): Promise<TileFile> {
  const file = await open(path);
  try {
    const { size, mtime } = await file.stat();
    const { header, metadata } = await readArchive(file);
    if (size < header.tileDataOffset + (header.tileDataLength ?? 0)) {
      throw new Refusal('tiles_unreadable');
    }

    const layers = metadataSchema.safeParse(metadata).data?.vector_layers;
    const roads = layers?.find(({ id }) => id === 'roads')?.fields ?? {};
    // Version 4 dropped the prefix from its field names, and today's style reads only the new ones.
    if ('pmap:kind' in roads && !('kind' in roads)) throw new Refusal('tiles_old_schema');
    if (header.tileType !== TileType.Mvt || !('kind' in roads)) {
      throw new Refusal('tiles_not_protomaps');
    }

    const { minLon, minLat, maxLon, maxLat, maxZoom } = header;
    return {
      bbox: [minLon, minLat, maxLon, maxLat],
      maxZoom,
      bytes: size,
      importedAt: mtime.toISOString(),
    };
  } finally {
    await file.close();
  }
}
