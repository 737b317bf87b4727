import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { testServer } from '@relief/server/testing/use-test-server';
import { expect, test } from 'vitest';

test('GDAL opens the open data feed from its address', async () => {
  const server = await testServer();
  const citizen = await server.user();
  await citizen.askForHelp();
  await citizen.askForHelp({ lat: 40, lng: -89 });
  await server.settle();

  const address = `${server.url}/api/open-data.geojson`;
  const { stdout } = await promisify(execFile)('ogrinfo', ['-al', '-so', address]);
  expect(stdout).toContain('Geometry: Point');
  expect(stdout).toContain('Feature Count: 2');
  expect(stdout).toContain('Extent: (-89.654000, 39.801000) - (-89.000000, 40.000000)');
  expect(stdout).toMatch(/headcount: Integer[^]*updated_at: DateTime/);
});
