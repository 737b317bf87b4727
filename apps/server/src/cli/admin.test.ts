import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { temporaryFolder } from '../testing/temporary-folder';
import { createProgram } from './program';

test('a grant in a mistyped folder names that folder, and leaves no database there', async () => {
  const data = join(temporaryFolder(), 'mistyped');
  const run = createProgram().parseAsync(['admin', 'grant', 'Ana', '--data', data], {
    from: 'user',
  });
  await expect(run).rejects.toThrow(`there is no database in the folder ${data}`);
  expect(existsSync(data)).toBe(false);
});
