import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { capAlert } from '@relief/server/features/alerts/testing/cap-file';
import { runCommand } from '@relief/server/testing/server-process';
import { temporaryFolder } from '@relief/server/testing/temporary-folder';
import { testServer } from '@relief/server/testing/use-test-server';
import { expect, it } from 'vitest';

it('loads alerts beside a running server, and fails only when no file is usable', async () => {
  const data = temporaryFolder();
  const server = await testServer({ data });
  const [good, bad] = [join(data, 'good.xml'), join(data, 'bad.xml')];
  writeFileSync(good, capAlert({ identifier: 'flood-1' }));
  writeFileSync(bad, '<html></html>');
  const run = (...files: string[]) => runCommand(['import', 'alerts', ...files, '--data', data]);

  const failure = `reliefmap: ${bad}: It holds no CAP alert.\n`;
  expect(await run(bad)).toMatchObject({ exitCode: 1, stderr: failure });
  const mixed = await run(bad, join(data, 'missing.xml'), good);
  expect(mixed).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('"flood-1" loaded') });
  expect((await server.viewer.get('/api/alerts?lat=39.8&lng=-89.65')).body.alerts).toMatchObject([
    { identifier: 'flood-1', event: 'Flood Warning' },
  ]);
});
