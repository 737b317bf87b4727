import { SECOND } from '@relief/domain/limits';
import { createStore } from 'zustand/vanilla';

import type { Clock } from './clock';

/** A Date header drops the fraction of its second. */
const HEADER_RESOLUTION = SECOND;

/** The device's time, corrected by the Date header of the server's replies. */
export class ServerClock {
  /** Server time minus device time, in milliseconds. */
  readonly skew = createStore(() => 0);
  private hasReading = false;

  constructor(private readonly clock: Clock) {}

  /** False until a reply has arrived in this run: the device's clock may have been set since. */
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
