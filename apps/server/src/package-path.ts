import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file runs from `apps/server/src` in tests and from `dist/server` once bundled.
function findPackageRoot(folder: string): string {
  if (existsSync(join(folder, 'bin', 'reliefmap.js'))) return folder;
  if (dirname(folder) === folder) throw new Error('bin/reliefmap.js is missing from the package');
  return findPackageRoot(dirname(folder));
}

const packageRoot = findPackageRoot(dirname(fileURLToPath(import.meta.url)));

/** A file that ships with the program, such as `packagePath('dist/web')`. */
export function packagePath(relativePath: string): string {
  return join(packageRoot, relativePath);
}
