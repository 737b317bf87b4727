import { DAY, SECOND } from '@relief/domain/limits';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { ManualClock } from '../testing/manual-clock';
import { backoff } from './backoff';
import { ServerClock } from './server-clock';
import { Throttle } from './throttle';

describe('the corrected clock', () => {
  it('is within a round trip and two seconds of the server, however wrong the device is', () => {
    const error = fc.integer({ min: -400 * DAY, max: 400 * DAY });
    const leg = fc.nat(5 * SECOND);
    const property = fc.property(error, leg, leg, (wrongBy, there, back) => {
      let now = Date.UTC(2027, 2, 1, 9, 0, 0, 321);
      const clock = new ManualClock(() => now);
      clock.error = wrongBy;
      const serverClock = new ServerClock(clock);
      const sentAt = clock.now();
      const header = Math.floor((now + there) / SECOND) * SECOND;
      now += there + back;
      serverClock.observe(header, sentAt);
      expect(Math.abs(serverClock.now() - now)).toBeLessThanOrEqual(there + back + 2 * SECOND);
    });
    fc.assert(property, { seed: 1 });
  });

  it('leaves a right clock alone after a slow reply', () => {
    const serverClock = new ServerClock(new ManualClock(() => 100_000));
    serverClock.observe(91_000, 90_000);
    expect(serverClock.now()).toBe(100_000);
  });
});

describe('backoff', () => {
  it('doubles up to a minute, and stays there for ever', () => {
    const longest = [1, 2, 3, 6, 5000].map((failures) => backoff(failures, () => 1));
    expect(longest).toEqual([2000, 4000, 8000, 60_000, 60_000]);
    expect(backoff(5000, () => 0)).toBe(15_000);
  });
});

describe('a throttle', () => {
  it('runs at once, then once more for all that was asked in the interval', () => {
    const clock = new ManualClock();
    let runs = 0;
    const throttle = new Throttle(clock, SECOND, () => runs++);
    for (let index = 0; index < 10; index++) throttle.request();
    expect(runs).toBe(1);
    clock.pass(10 * SECOND);
    expect(runs).toBe(2);
  });
});
