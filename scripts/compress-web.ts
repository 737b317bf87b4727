/** Writes `.br` and `.gz` beside each text file of the web app, so serving it costs no CPU. */
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { packagePath } from '@relief/server/package-path';

const COMPRESSIBLE = /\.(css|geojson|html|js|json|mjs|pbf|svg|topojson|ttf|txt|webmanifest)$/;
/** The best quality takes about two seconds a megabyte, so larger files get a quicker one. */
const BEST_QUALITY_UP_TO_BYTES = 2_000_000;
/** Anything smaller fits in one packet as it is. */
const SMALLEST_BYTES = 1000;

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  if (bytes.length < SMALLEST_BYTES) return;
  // The base map is many files, which the best quality barely shrinks further.
  const worthIt = bytes.length <= BEST_QUALITY_UP_TO_BYTES && !file.endsWith('.pbf');
  const quality = worthIt ? constants.BROTLI_MAX_QUALITY : 9;
  const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

const folder = packagePath('dist/web');
const names = await readdir(folder, { recursive: true });
await Promise.all(
  names.filter((name) => COMPRESSIBLE.test(name)).map((name) => compress(join(folder, name))),
);
