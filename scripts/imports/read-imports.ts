import { posix } from 'node:path';

import { parseSync } from 'oxc-parser';

import type { Import } from './rules';

function resolve(from: string, specifier: string): string {
  if (specifier.startsWith('.')) return posix.join(posix.dirname(from), specifier);
  return specifier
    .replace(/^@relief\/(domain|client)\//, 'packages/$1/src/')
    .replace(/^@relief\/(server|app)\//, 'apps/$1/src/');
}

/** What one source file imports, re-exports or loads lazily. */
export function readImports(from: string, source: string): Import[] {
  const { staticImports, staticExports, dynamicImports } = parseSync(from, source).module;
  const entry = (specifier: string, typeOnly: boolean): Import => ({
    from,
    to: resolve(from, specifier),
    typeOnly,
  });
  return [
    ...staticImports.map(({ moduleRequest, entries }) =>
      entry(moduleRequest.value, entries.length > 0 && entries.every(({ isType }) => isType)),
    ),
    ...staticExports
      .flatMap(({ entries }) => entries)
      .flatMap(({ moduleRequest, isType }) =>
        moduleRequest ? [entry(moduleRequest.value, isType)] : [],
      ),
    ...dynamicImports.map(({ moduleRequest: { start, end } }) =>
      entry(source.slice(start + 1, end - 1), false),
    ),
  ];
}
