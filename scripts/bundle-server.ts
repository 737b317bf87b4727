import { rm } from 'node:fs/promises';
import { isBuiltin } from 'node:module';

import { packagePath } from '@relief/server/package-path';
import { build, type Plugin } from 'esbuild';

import manifest from '../package.json' with { type: 'json' };

/**
 * Workspace packages are not published, so they go into the bundle. Everything else is loaded at
 * run time, and so must be something that an install of the root package brings along.
 */
const installedPackagesStayOutside: Plugin = {
  name: 'installed-packages-stay-outside',
  setup(bundler) {
    bundler.onResolve({ filter: /^[^./]/ }, ({ path, kind }) => {
      if (kind === 'entry-point' || path.startsWith('@relief/')) return undefined;
      const name = path.split('/', path.startsWith('@') ? 2 : 1).join('/');
      if (isBuiltin(path) || name in manifest.dependencies) return { external: true };
      return {
        errors: [{ text: `"${name}" is not in the dependencies of the root package.json` }],
      };
    });
  },
};

export async function bundleServer(): Promise<void> {
  const outdir = packagePath('dist/server');
  await rm(outdir, { recursive: true, force: true });
  await build({
    entryPoints: [packagePath('apps/server/src/cli/main.ts')],
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    sourcemap: true,
    sourcesContent: false,
    plugins: [installedPackagesStayOutside],
    logLevel: 'warning',
  });
}
