import { expect, onTestFinished, test } from 'vitest';

import { requestBody } from '../testing/test-caller';
import { testServer } from '../testing/use-test-server';

/** Holds up every turn of the event loop, as a flood of calls would. Returns how to stop. */
function overload(): () => void {
  const timer = setInterval(() =>
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 190),
  );
  onTestFinished(() => clearInterval(timer));
  return () => clearInterval(timer);
}

test('under overload the map gives way, requests and claims go on, and then all recovers', async () => {
  const server = await testServer({ overloadMs: 80 });
  const [citizen, responder] = [await server.user(), await server.user('responder')];
  const readMap = () => server.viewer.get('/api/map');

  const relieve = overload();
  await expect
    .poll(readMap)
    .toSatisfy(({ status, headers }) => status === 503 && headers.has('retry-after'));
  const created = await citizen.post('/api/requests', requestBody());
  expect(created.status).toBe(201);
  expect((await responder.post(`/api/requests/${created.body.id}/claim`)).status).toBe(200);
  expect((await server.viewer.get('/health')).status).toBe(200);

  relieve();
  await expect.poll(readMap).toMatchObject({ status: 200 });
});
