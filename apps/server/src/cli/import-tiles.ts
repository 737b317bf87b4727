import type { Command } from 'commander';

import { addCommand } from './options';

export function addImportTilesCommand(imports: Command): void {
  addCommand(
    imports,
    'tiles <file>',
    'use a Protomaps extract (.pmtiles) as the street map',
  ).action(async (path: string, options) => {
    const { importTiles } = await import('./actions/import-tiles');
    await importTiles(path, options);
  });
}
