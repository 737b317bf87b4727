import { MINUTE } from '@relief/domain/limits';
import { startServerProcess } from '@relief/server/testing/server-process';
import { temporaryFolder } from '@relief/server/testing/temporary-folder';
import { expect, it, onTestFinished, vi } from 'vitest';

import { Dice } from './support/random';
import { NO_RATE_LIMITS, Writer } from './support/writer';

const KILLS = Number(process.env.RELIEF_KILLS ?? 3);
const WRITERS = 16;

it(
  `loses no acknowledged write to ${KILLS} kills under write load`,
  async () => {
    const folder = temporaryFolder();
    const start = () => startServerProcess(['serve', '--data', folder], NO_RATE_LIMITS);
    let server = await start();
    onTestFinished(() => server.kill());
    const writers = await Promise.all(
      Array.from({ length: WRITERS }, () => new Writer(() => server.url).signUp()),
    );
    const countWrites = () => writers.reduce((sum, { writes }) => sum + writes, 0);
    const dice = new Dice(1);

    for (let kill = 0; kill < KILLS; kill++) {
      const load = Promise.allSettled(
        writers.map(async (writer) => {
          for (;;) await writer.writeRound();
        }),
      );
      const target = countWrites() + dice.between(20, 300);
      const polling = { interval: 1, timeout: MINUTE };
      await vi.waitUntil(() => countWrites() >= target, polling);
      await server.kill();
      await load;
      server = await start();
    }

    const lost = await Promise.all(writers.map((writer) => writer.findLost()));
    expect(lost.flat()).toEqual([]);
    if (process.env.RELIEF_KILLS) console.log(`${countWrites()} acknowledged writes, none lost`);
  },
  (2 + KILLS) * MINUTE,
);
