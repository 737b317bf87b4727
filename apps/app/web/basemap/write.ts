/** Writes the base map among the web app's public files, unless it is there already. */
import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { BASE_MAP } from '../../src/platform/map/baseMapTiles';

const folder = fileURLToPath(new URL(`../public/${BASE_MAP.folder}`, import.meta.url));

async function write(): Promise<void> {
  const { baseMapTiles } = await import('./tiles');
  // Renamed into place at the end, so that an interrupted run leaves no half map behind.
  const draft = `${folder}-draft`;
  rmSync(dirname(folder), { recursive: true, force: true });
  for (const [path, bytes] of baseMapTiles()) {
    mkdirSync(dirname(join(draft, path)), { recursive: true });
    writeFileSync(join(draft, path), bytes);
  }
  renameSync(draft, folder);
}

if (!existsSync(folder)) void write();
