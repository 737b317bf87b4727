export type Cancel = () => void;

/** The device's time and timers, in milliseconds. */
export interface Clock {
  now(): number;
  schedule(task: () => void, delay: number): Cancel;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  schedule(task, delay) {
    const timer = setTimeout(task, delay);
    return () => clearTimeout(timer);
  },
};

/** One pending call at most: setting it again replaces the earlier one. */
export class Timer {
  private cancel: Cancel | undefined;

  constructor(private readonly clock: Clock) {}

  get isSet(): boolean {
    return this.cancel !== undefined;
  }

  set(task: () => void, delay: number): void {
    this.clear();
    this.cancel = this.clock.schedule(() => {
      this.cancel = undefined;
      task();
    }, delay);
  }

  clear(): void {
    this.cancel?.();
    this.cancel = undefined;
  }
}
