import { setImmediate } from 'node:timers/promises';

import type { Timer } from './feature';
import type { Services } from './services';

const TICK_MS = 1000;

export interface Timers {
  /** Resolves when all that is due by now has been done. */
  runDue(): Promise<void>;
  stop(): Promise<void>;
}

/** Timers read their due times from the database, so a restart loses none. */
export function startTimers(timers: readonly Timer[], services: Services): Timers {
  let stopped = false;
  let running = Promise.resolve();
  let queued = 0;

  async function attempt(timer: Timer): Promise<boolean> {
    try {
      return await timer(services);
    } catch (error) {
      services.log.error({ err: error, timer: timer.name }, 'timer failed');
      return false;
    }
  }

  /** In rounds, so that a long backlog of one kind does not hold up the others. */
  async function runRounds(): Promise<void> {
    let more = true;
    while (more) {
      more = false;
      for (const timer of timers) if (!stopped && (await attempt(timer))) more = true;
      await setImmediate();
    }
    queued -= 1;
  }

  function runDue(): Promise<void> {
    queued += 1;
    running = running.then(runRounds);
    return running;
  }

  const interval = setInterval(() => queued === 0 && void runDue(), TICK_MS);
  return {
    runDue,
    stop() {
      stopped = true;
      clearInterval(interval);
      return running;
    },
  };
}
