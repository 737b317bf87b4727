import { execFileSync } from 'node:child_process';

import { getMapRoute } from '@relief/domain/map/routes';
import { startServerProcess } from '@relief/server/testing/server-process';
import { temporaryFolder } from '@relief/server/testing/temporary-folder';
import { expect, it, onTestFinished } from 'vitest';

import { drain, postRequest, storedRequests } from './support/scene';
import { requestBody, UserDevice } from './support/user-device';
import { NO_RATE_LIMITS, Writer } from './support/writer';

/** The kernel then fails the process's writes past this size, as on a disk with no room. */
function limitFileSize(pid: number, bytes: number | 'unlimited'): void {
  execFileSync('prlimit', ['--pid', String(pid), `--fsize=${bytes}:`]);
}

it.runIf(process.platform === 'linux')(
  'answers 503 and acknowledges nothing on a full disk, serves reads, and recovers by itself',
  async () => {
    const server = await startServerProcess(['serve', '--data', temporaryFolder()], NO_RATE_LIMITS);
    onTestFinished(server.kill);
    const writer = await new Writer(() => server.url).signUp();
    const ana = new UserDevice({ url: server.url, now: Date.now });
    onTestFinished(() => ana.close());
    await ana.restart();
    await ana.signUp();
    const before = await postRequest(ana);

    limitFileSize(server.pid, 0);
    const refusedId = ana.device.newId();
    const refused = await writer.post('/api/requests', { id: refusedId, ...requestBody() });
    expect(refused.status).toBe(503);
    expect(refused.headers.get('retry-after')).toMatch(/^\d+$/);
    expect(await refused.json()).toMatchObject({ error: { code: 'unavailable' } });

    const during = await postRequest(ana);
    expect(ana.client.outbox.items).toMatchObject([{ id: during, state: 'waiting' }]);
    expect(await storedRequests(ana)).toMatchObject([{ id: before }]);
    await expect
      .poll(async () => (await ana.read(getMapRoute)).markers)
      .toMatchObject([{ id: before }]);

    limitFileSize(server.pid, 'unlimited');
    await drain(ana);
    const onMap = async () => (await ana.read(getMapRoute)).markers.map(({ id }) => id).sort();
    await expect.poll(onMap).toEqual([before, during].sort());
    expect((await fetch(`${server.url}/api/requests/${refusedId}`)).status).toBe(404);
  },
);
