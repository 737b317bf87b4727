import { chmodSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { temporaryFolder } from '../testing/temporary-folder';
import { testServer } from '../testing/use-test-server';

test("a new database is its owner's alone, also in a folder that others can read", async () => {
  const data = temporaryFolder();
  chmodSync(data, 0o755);
  await testServer({ data });
  const modes = readdirSync(data).map((name) => statSync(join(data, name)).mode & 0o777);
  expect(new Set(modes)).toEqual(new Set([0o600]));
});
