import { runCommand } from '@relief/server/testing/server-process';
import { temporaryFolder } from '@relief/server/testing/temporary-folder';
import { testServer } from '@relief/server/testing/use-test-server';
import { describe, expect, it } from 'vitest';

import { SAMPLE_DATA, samplePath } from './sample-data';

async function scene() {
  const data = temporaryFolder();
  const server = await testServer({ data });
  async function shownOnMap(): Promise<number> {
    const { markers, clusters } = await server.viewer.must(
      'GET',
      '/api/map?bbox=-180,-85,180,85&zoom=2',
    );
    return clusters.reduce(
      (sum: number, { count }: { count: number }) => sum + count,
      markers.length,
    );
  }
  const run = (kind: string, file: string, ...flags: string[]) =>
    runCommand(['import', kind, samplePath(file), '--data', data, ...flags]);
  return { server, shownOnMap, run };
}

describe.skipIf(!SAMPLE_DATA)('importing public files as they are', () => {
  it("puts FEMA's shelters on the map, and reports the 18 that have no position", async () => {
    const { shownOnMap, run } = await scene();
    const { exitCode, stdout } = await run('places', 'shelters/fema-nss-irma-2017-09-11.csv');
    expect(exitCode).toBe(0);
    expect(stdout.match(/Row \d+, column ADDRESS_1: The row has no position/g)).toHaveLength(18);
    await expect.poll(shownOnMap).toBe(535);
  });

  it('makes 3,520 requests and 34 queued rows of the Harvey calls, and no more the second time', async () => {
    const { server, shownOnMap, run } = await scene();
    const coordinator = await server.user('coordinator');
    const load = async () =>
      (await run('requests', 'requests/harvey.csv', '--as', coordinator.name)).stdout;
    expect(await load()).toContain(
      '3520 requests added, 34 need a location, 0 already there, 0 not loaded',
    );
    expect(await load()).toContain(
      '0 requests added, 0 need a location, 3554 already there, 0 not loaded',
    );
    await expect.poll(shownOnMap).toBe(3520);
    expect((await coordinator.get('/api/intake')).body.total).toBe(34);
  });
});
