import { open } from 'node:fs/promises';

import { replaceExtract, writeStyleUrl } from '../../features/tiles/index';
import { readSettings } from '../options';
import { withDatabase } from './with-database';

export async function importTiles(path: string, options: object): Promise<void> {
  const file = await open(path);
  const { bbox, maxZoom } = await replaceExtract(
    readSettings(options).data,
    file.createReadStream(),
  );
  await withDatabase(options, (database) => database.write((tx) => writeStyleUrl(tx.db, null)));
  console.log(`Street map imported: ${bbox.join(', ')}, down to zoom ${maxZoom}`);
}
