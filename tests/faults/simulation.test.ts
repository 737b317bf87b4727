import { randomUUID } from 'node:crypto';

import { SECOND } from '@relief/domain/limits';
import { startTestServer } from '@relief/server/testing/test-server';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import type { Player } from './support/player';
import {
  expectOneResponderEach,
  expectOrderKept,
  expectSameMaps,
  expectStoredOnceOrRefused,
  readServer,
} from './support/promises';
import { playStorm, type Tally } from './support/storm';

/** `RELIEF_FAULT_SEEDS=1-1000`, or one seed to play it again. */
const [first, last = first] = (process.env.RELIEF_FAULT_SEEDS ?? '1-10').split('-').map(Number);
const SEEDS = Array.from({ length: last - first + 1 }, (_, index) => first + index);

async function play(seed: number, prepare?: (player: Player) => void) {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const storm = await playStorm(server, seed, prepare);
  onTestFinished(() => storm.players.forEach((player) => player.close()));
  return { ...storm, stored: await readServer(storm.players) };
}

/** Gives every copy of a post a new id on its way in, as if the server had no memory of ids. */
function defeatIdempotency({ link }: Player): void {
  link.forward = async (url, init) => {
    const body = typeof init.body === 'string' && JSON.parse(init.body);
    if (!body?.id || url.endsWith('/api/requests')) return fetch(url, init);
    const id = randomUUID();
    const response = await fetch(url, { ...init, body: JSON.stringify({ ...body, id }) });
    return new Response((await response.text()).replace(id, body.id), response);
  };
}

describe('after failing links heal', () => {
  const totals: Tally = {};
  afterAll(() => {
    if (process.env.RELIEF_FAULT_SEEDS)
      console.table(
        Object.fromEntries(
          Object.keys(totals)
            .sort()
            .map((name) => [name, totals[name]]),
        ),
      );
  });

  it.each(SEEDS)(
    'nothing is lost, doubled or out of order, and all maps agree (seed %i)',
    async (seed) => {
      const { players, stored, tally, pass } = await play(seed);
      expectStoredOnceOrRefused(players, stored);
      expectOrderKept(players, stored);
      expectOneResponderEach(players, stored);
      await vi.waitFor(
        async () => {
          await pass(SECOND);
          await expectSameMaps(players, stored);
        },
        { timeout: 30 * SECOND },
      );

      tally['items saved'] = players.flatMap(({ saved }) => saved).length;
      tally['items left on screen'] = players.flatMap(({ client }) => client.outbox.items).length;
      tally['claims granted'] = players.flatMap(({ claims }) => claims).length;
      for (const [name, count] of Object.entries(tally)) totals[name] = (totals[name] ?? 0) + count;
    },
  );

  it('the same checks fail once the link defeats idempotency', async () => {
    const { players, stored } = await play(1, defeatIdempotency);
    expect(() => expectStoredOnceOrRefused(players, stored)).toThrow('copies of a post');
  });
});
