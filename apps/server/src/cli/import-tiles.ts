import { open } from 'node:fs/promises';

import type { Command } from 'commander';

import { replaceExtract, writeStyleUrl } from '../features/tiles/index';
import { addCommand, readSettings, withDatabase } from './options';

export function addImportTilesCommand(imports: Command): void {
  addCommand(
    imports,
    'tiles <file>',
    'use a Protomaps extract (.pmtiles) as the street map',
  ).action(async (path: string, options) => {
    const file = await open(path);
    const { bbox, maxZoom } = await replaceExtract(
      readSettings(options).data,
      file.createReadStream(),
    );
    await withDatabase(options, (database) => database.write((tx) => writeStyleUrl(tx.db, null)));
    console.log(`Street map imported: ${bbox.join(', ')}, down to zoom ${maxZoom}`);
  });
}
