import { MINUTE, SECOND } from '@relief/domain/limits';
import { createStore } from 'zustand/vanilla';

import { Timer, type Cancel, type Clock } from './clock';

/** A Date header drops the fraction of its second. */
const HEADER_RESOLUTION = SECOND;
const WATCH_INTERVAL = 30 * SECOND;

/** The device's time, corrected by the Date header of the server's replies. */
export class ServerClock {
  /** Server time minus device time, in milliseconds. */
  readonly skew = createStore(() => 0);
  private hasReading = false;

  constructor(private readonly clock: Clock) {}

  /** False until a reply has arrived since the app started, or since the device's clock jumped. */
  get isChecked(): boolean {
    return this.hasReading;
  }

  now(): number {
    return this.fromDeviceTime(this.clock.now());
  }

  fromDeviceTime(time: number): number {
    return time + this.skew.getState();
  }

  /** Starts from the skew of an earlier run. */
  restore(skew: number): void {
    if (!this.hasReading) this.skew.setState(skew);
  }

  /**
   * Notices when the device's clock is set, or the device has slept, and calls `check` until a
   * reply has told the time again. An app that only listens to its socket would never find out.
   */
  watch(check: () => void): Cancel {
    const timer = new Timer(this.clock);
    const wait = () => {
      const expected = this.clock.now() + WATCH_INTERVAL;
      timer.set(() => {
        if (Math.abs(this.clock.now() - expected) > MINUTE) this.hasReading = false;
        if (!this.hasReading) check();
        wait();
      }, WATCH_INTERVAL);
    };
    wait();
    return () => timer.clear();
  }

  /** The skew moves only when a reply rules it out, so that time does not jitter between posts. */
  observe(serverTime: number, sentAt: number): void {
    const least = serverTime - this.clock.now();
    const most = serverTime + HEADER_RESOLUTION - sentAt;
    this.hasReading = true;
    const skew = this.skew.getState();
    if (skew >= least - HEADER_RESOLUTION && skew <= most + HEADER_RESOLUTION) return;
    this.skew.setState(least <= 0 && most >= 0 ? 0 : Math.round(least + HEADER_RESOLUTION / 2));
  }
}
