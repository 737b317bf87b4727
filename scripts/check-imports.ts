import { readdirSync, readFileSync } from 'node:fs';
import { sep } from 'node:path';

import { readImports } from './imports/read-imports';
import { findImportProblems } from './imports/rules';

const SOURCES = ['packages/domain/src', 'packages/client/src', 'apps/server/src', 'apps/app/src'];

const files = SOURCES.flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => `${folder}/${name.replaceAll(sep, '/')}`),
);
const problems = new Set(
  findImportProblems(files.flatMap((file) => readImports(file, readFileSync(file, 'utf8')))),
);

for (const problem of problems) console.error(problem);
console.log(`${files.length} files, ${problems.size} import problems`);
process.exitCode = problems.size > 0 ? 1 : 0;
