import { DAY } from '@relief/domain/limits';
import { clientFrameSchema } from '@relief/domain/live/frames';
import type { Route } from '@relief/domain/route';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { captureLog } from './testing/captured-log';
import { callsTo, collectionOf, sceneHints } from './testing/fuzz/calls';
import { inputsFor } from './testing/fuzz/values';
import { playScene } from './testing/scene';
import { TestSocket } from './testing/test-socket';
import { testServer } from './testing/use-test-server';

const SEED = Number(process.env.RELIEF_FUZZ_SEED ?? 1);
const ROUNDS = Number(process.env.RELIEF_FUZZ_ROUNDS ?? 3);
const CALLS_PER_ROUND = 8;
const timeout = ROUNDS * 60_000;

const USES_UP_THE_SCENE = /\/(cancel|fulfil|accept|decline)$/;

/** Creates first, so that there are records to read, and what ends accounts last. */
function turnOf({ method, path }: Route): number {
  if (method === 'DELETE' || /password|\/admin\/users\/:/.test(path)) return 2;
  return method === 'POST' && !path.includes(':') ? 0 : 1;
}

function inTurn(routes: Route[], seed: number): Route[] {
  const shuffled = fc.shuffledSubarray(routes, { minLength: routes.length });
  return fc
    .sample(shuffled, { seed, numRuns: 1 })[0]
    .sort((one, other) => turnOf(one) - turnOf(other));
}

test(
  'no route fails, or strays from its declared reply, on generated input',
  { timeout },
  async () => {
    const log = captureLog();
    const server = await testServer();
    const routes = server.routes;
    const faults = new Map<Route, string>();
    const succeeded = new Set<Route>();

    for (let round = 0; round < ROUNDS; round++) {
      let scene = await playScene(server);
      const { cursor } = await server.viewer.must('GET', '/api/map');
      for (const [index, route] of inTurn(routes, SEED + round).entries()) {
        const calls = callsTo(route, scene, server.viewer, sceneHints(scene, cursor));
        const sampling = { seed: SEED * 1e6 + round * 1e3 + index, numRuns: CALLS_PER_ROUND };
        for (const { caller, address, body } of fc.sample(calls, sampling)) {
          const reply = await caller.call(route.method, address, body);
          const strayed = reply.status < 300 && route.reply?.safeParse(reply.body).error?.message;
          if (reply.status >= 500 || strayed) {
            const call = `${route.method} ${address} ${JSON.stringify(body)}`.slice(0, 1500);
            faults.set(route, `${call} → ${reply.status} ${strayed || ''}`);
          }
          if (reply.status < 300) succeeded.add(route);
          if (reply.status === 201 && reply.body.id && !route.params) {
            (scene.ids[collectionOf(route)] ??= []).push(reply.body.id);
          }
        }
        if (USES_UP_THE_SCENE.test(route.path) || turnOf(route) === 2) {
          const fresh = await playScene(server);
          scene = { ...fresh, ids: { ...scene.ids, ...fresh.ids } };
        }
      }
    }
    // The timers meet whatever was stored.
    await server.advance(11 * DAY);

    expect({ faults: [...faults.values()], log }).toEqual({ faults: [], log: [] });
    // A fuzzer that is always turned away at the door proves nothing.
    expect(succeeded.size).toBeGreaterThan(routes.length / 2);
  },
);

test('no socket frame brings the server down', { timeout }, async () => {
  const log = captureLog();
  const server = await testServer();
  const scene = await playScene(server);
  const { cursor } = await server.viewer.must('GET', '/api/map');
  const frame = fc.oneof(
    {
      weight: 8,
      arbitrary: inputsFor(clientFrameSchema, sceneHints(scene, cursor)).map((value) =>
        JSON.stringify(value),
      ),
    },
    { weight: 1, arbitrary: fc.oneof(fc.string(), fc.uint8Array()) },
  );

  const answers = new Set<string>();
  const sessions = fc.array(frame, { minLength: 5, maxLength: 20 });
  for (const frames of fc.sample(sessions, { seed: SEED, numRuns: ROUNDS * 25 })) {
    const client = await TestSocket.open(server.viewer);
    for (const data of frames) client.socket.send(data);
    // After the last frame comes one that is always answered, unless the socket has been closed.
    await Promise.race([client.subscribe('the-end').catch(() => undefined), client.closed]);
    for (const { op } of client.frames) answers.add(op);
    client.close();
  }

  expect(log).toEqual([]);
  expect([...answers]).toEqual(expect.arrayContaining(['subscribed', 'error', 'pong']));
  const survivor = await TestSocket.open(server.viewer);
  await survivor.subscribe('map:all');
  await survivor.change({ id: (await scene.users.citizen.askForHelp()).id });
});
