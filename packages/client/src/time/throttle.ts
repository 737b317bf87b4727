import { Timer, type Clock } from './clock';

/** Runs a task at once, then no more than once an interval. The last request is never lost. */
export class Throttle {
  private readonly timer: Timer;
  private isWanted = false;

  constructor(
    clock: Clock,
    private readonly interval: number,
    private readonly task: () => void,
  ) {
    this.timer = new Timer(clock);
  }

  request(): void {
    this.isWanted = this.timer.isSet;
    if (this.isWanted) return;
    this.timer.set(() => {
      if (this.isWanted) this.request();
    }, this.interval);
    this.task();
  }

  cancel(): void {
    this.timer.clear();
  }
}
