import { expect, test } from 'vitest';

import { readImports } from './read-imports';
import { findImportProblems } from './rules';

const FEATURES = 'apps/server/src/features';

function problemsIn(files: Record<string, string>) {
  return findImportProblems(
    Object.entries(files).flatMap(([path, source]) => readImports(path, source)),
  );
}

test.each([
  ['packages/domain/src/a.ts', "import { b } from '@relief/client/b'"],
  ['packages/domain/src/a.ts', "import 'node:fs'"],
  ['packages/client/src/a.ts', "import { useState } from 'react'"],
  ['apps/server/src/a.ts', "export * from '../../app/src/b'"],
  ['apps/server/src/a.ts', "import { b } from './testing/b'"],
  ['apps/app/src/ui/a.tsx', "import type { B } from '../data/b'"],
  ['apps/app/src/platform/a.web.ts', "await import('../features/map')"],
  [`${FEATURES}/one/a.ts`, "import { b } from '../two/b'"],
])('%s may not %s', (path, source) => {
  expect(problemsIn({ [path]: source })).toEqual([expect.stringContaining(path)]);
});

test('imports that follow the direction, use an index or belong to a test are accepted', () => {
  expect(
    problemsIn({
      [`${FEATURES}/one/a.ts`]: "import '../two'; import './b'; import '@relief/domain/limits'",
      'packages/client/src/a.test.ts': "import '@relief/server/testing/b'",
    }),
  ).toEqual([]);
});

test('two features that use each other are a cycle, even when no two files are', () => {
  expect(
    problemsIn({
      [`${FEATURES}/one/a.ts`]: "import { b } from '../two'",
      [`${FEATURES}/two/b.ts`]: "import { a } from '../one/index'",
    }),
  ).toEqual([`cycle: ${FEATURES}/one → ${FEATURES}/two → ${FEATURES}/one`]);
});

test('two files that import each other are a cycle, unless one takes only types', () => {
  const first = { 'packages/domain/src/a.ts': "import { b } from './b'" };
  const second = 'packages/domain/src/b.ts';
  expect(problemsIn({ ...first, [second]: "import { a } from './a'" })).toHaveLength(1);
  expect(problemsIn({ ...first, [second]: "import type { A } from './a'" })).toEqual([]);
});
