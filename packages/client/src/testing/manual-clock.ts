import type { Clock } from '../time/clock';

/** A device's clock whose timers fire only when a test lets time pass. */
export class ManualClock implements Clock {
  /** How wrong the clock is, in milliseconds. */
  error = 0;
  private elapsed = 0;
  private readonly timers = new Set<{ due: number; task: () => void }>();

  /** `trueTime` keeps running by itself, as the server's does. */
  constructor(private readonly trueTime: () => number = Date.now) {}

  now(): number {
    return this.trueTime() + this.error;
  }

  schedule(task: () => void, delay: number) {
    const timer = { due: this.elapsed + delay, task };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  /** Fires the timers that fall due, in order. It does not move `now`. */
  pass(duration: number): void {
    const end = this.elapsed + duration;
    for (;;) {
      const [next] = [...this.timers].sort((first, second) => first.due - second.due);
      if (!next || next.due > end) break;
      this.timers.delete(next);
      this.elapsed = next.due;
      next.task();
    }
    this.elapsed = end;
  }
}
