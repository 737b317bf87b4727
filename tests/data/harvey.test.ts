import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { publicPoint } from '@relief/domain/geo/point';
import { CAPS } from '@relief/domain/limits';
import { startServerProcess } from '@relief/server/testing/server-process';
import { temporaryFolder } from '@relief/server/testing/temporary-folder';
import { TestCaller } from '@relief/server/testing/test-caller';
import { TestSocket } from '@relief/server/testing/test-socket';
import { signUp } from '@relief/server/testing/test-users';
import { parse } from 'csv-parse/sync';
import pLimit from 'p-limit';
import { expect, it, onTestFinished } from 'vitest';

const samples = process.env.RELIEF_SAMPLE_DATA;

async function serve(folder: string) {
  const server = await startServerProcess(['serve', '--data', folder, '--rate-limits', 'off']);
  onTestFinished(server.kill);
  return { server, viewer: new TestCaller(server.url) };
}

function eightAtOnce(items, work) {
  const limit = pLimit(8);
  return Promise.all(items.map((item) => limit(work, item)));
}

/** A cell that is not a number, such as an empty one or "Unknown", is sent as it stands. */
function toBody({ category, urgency, headcount, description, lat, lng }) {
  const number = (cell: string) =>
    cell === '' || Number.isNaN(Number(cell)) ? cell : Number(cell);
  const numbers = { headcount: number(headcount), lat: number(lat), lng: number(lng) };
  return { id: randomUUID(), category, urgency, description, ...numbers };
}

async function mapTotal(viewer: TestCaller): Promise<number> {
  const { markers, clusters } = await viewer.must('GET', '/api/map?bbox=-180,-90,180,90&zoom=3');
  return clusters.reduce((sum, { count }) => sum + count, markers.length);
}

it.skipIf(!samples)('takes, shows, delivers and keeps the Hurricane Harvey requests', async () => {
  const file = readFileSync(join(samples, 'requests', 'harvey.csv'));
  const bodies = parse(file, { columns: true }).map(toBody);
  const placed = bodies.filter(({ lat }) => typeof lat === 'number');
  const unplaced = bodies.filter(({ lat }) => typeof lat !== 'number');
  expect([placed.length, unplaced.length]).toEqual([3520, 34]);

  const folder = temporaryFolder();
  const { server, viewer } = await serve(folder);
  const subscriber = await TestSocket.open(viewer);
  await subscriber.subscribe('map:all');

  const caller = await signUp(server.url);
  for (const body of unplaced) {
    const { status, body: reply } = await caller.post('/api/requests', body);
    expect([status, reply.error.field]).toEqual([400, 'lat']);
    expect(reply.error.message).toContain('lat');
  }

  const each = CAPS.openRequestsPerUser;
  const shares = Array.from({ length: Math.ceil(placed.length / each) }, (_, number) =>
    placed.slice(number * each, (number + 1) * each),
  );
  await eightAtOnce(shares, async (share) => {
    const citizen = await signUp(server.url);
    for (const body of share) expect((await citizen.post('/api/requests', body)).status).toBe(201);
  });

  await subscriber.until(() => subscriber.changes.length >= 3520);
  const idsOf = (records) => records.map(({ id }) => id).sort();
  expect(idsOf(subscriber.changes)).toEqual(idsOf(placed));
  expect(await mapTotal(viewer)).toBe(3520);

  await server.kill();
  const restarted = await serve(folder);
  expect(await mapTotal(restarted.viewer)).toBe(3520);
  await eightAtOnce(placed, async (body) => {
    expect(await restarted.viewer.must('GET', `/api/requests/${body.id}`)).toMatchObject({
      ...body,
      ...publicPoint(body),
      description: body.description.trim(),
    });
  });
});
