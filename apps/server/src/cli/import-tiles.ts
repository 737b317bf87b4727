import type { Command } from 'commander';

import { addCommand } from './options';

export function addImportTilesCommand(imports: Command): void {
  addCommand(
    imports,
    'tiles <files...>',
    'use a Protomaps extract (.pmtiles) as the street map',
  ).action(async ([path, ...others]: [string, ...string[]], options) => {
    if (others.length > 0) {
      throw new Error('a server holds one street map; make one extract that covers the whole area');
    }
    const { importTiles } = await import('./actions/import-tiles');
    await importTiles(path, options);
  });
}
