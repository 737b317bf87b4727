import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { english } from '@relief/domain/messages/en/index';
import { expect, test } from 'vitest';

const SOURCE_FOLDERS = ['apps/app', 'apps/server', 'packages/client', 'packages/domain'];
const NOT_A_USE = /\.test\.|(^|\/)testing\/|^messages\/(en|locales)\//;

function readSources(): string {
  return SOURCE_FOLDERS.flatMap((name) => {
    const folder = join(import.meta.dirname, '..', name, 'src');
    return readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((path) => /\.tsx?$/.test(path) && !NOT_A_USE.test(path))
      .map((path) => readFileSync(join(folder, path), 'utf8'));
  }).join('\n');
}

test('every English message is used', () => {
  const sources = readSources();
  const named = new Set([...sources.matchAll(/['"]([\w.-]+)['"]/g)].map((match) => match[1]));
  // A key that is put together, such as `category.${category}`, counts for all that it could be.
  const built = [...sources.matchAll(/`(\w+\.[\w.]*)\$\{/g)].map((match) => match[1]);

  const unused = Object.keys(english)
    .map((key) => key.replace(/_(one|other)$/, ''))
    .filter((key) => !named.has(key) && !built.some((start) => key.startsWith(start)));
  expect(unused).toEqual([]);
});
