import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { runCommand } from '@relief/server/testing/server-process';
import { temporaryFolder } from '@relief/server/testing/temporary-folder';
import { testServer } from '@relief/server/testing/use-test-server';
import { expect, it } from 'vitest';

async function scene() {
  const data = temporaryFolder();
  const server = await testServer({ data });
  function run(kind: string, content: string, ...flags: string[]) {
    const file = join(data, 'table.csv');
    writeFileSync(file, content);
    return runCommand(['import', kind, file, '--data', data, ...flags]);
  }
  return { server, run };
}

it('loads places beside a running server, once told which column is which', async () => {
  const { server, run } = await scene();
  const file = 'Haus;Breite;Länge\nTurnhalle;52,5;13,4\nSchule;;\n';
  const unmapped = await run('places', file);
  expect(unmapped.exitCode).toBe(1);
  expect(unmapped.stderr).toMatch(/^reliefmap: .*--column name=HEADER\.\n$/);

  const mapped = await run('places', file, '--column', 'name=Haus');
  expect(mapped.exitCode).toBe(0);
  expect(mapped.stdout).toContain('Row 3, column Breite: The row has no position.');
  await expect
    .poll(async () => (await server.viewer.get('/api/map?bbox=13,52,14,53&zoom=12')).body.markers)
    .toMatchObject([{ type: 'place', kind: 'shelter', name: 'Turnhalle' }]);
});

it('loads a call log only as a coordinator, and fails when no row is usable', async () => {
  const { server, run } = await scene();
  const [citizen, coordinator] = [await server.user(), await server.user('coordinator')];
  const log = (headcount: string) => `description,headcount,lat,lng\nNeeds water,${headcount},1,1`;
  expect((await run('requests', log('2'), '--as', citizen.name)).stderr).toContain(
    'not an approved coordinator',
  );
  expect((await run('requests', log('many'), '--as', coordinator.name)).exitCode).toBe(1);
  expect((await run('requests', log('2'), '--as', coordinator.name)).stdout).toContain(
    '1 requests added',
  );
});
