const SAMPLE_EVERY_MS = 100;
const RISE = 0.1;
const FALL = 0.05;
/** Three late samples are forgiven, so that one long pause refuses nothing. */
const CALM = -3 * RISE;
const HIGHEST = 2;

/**
 * How overloaded this process is. It climbs while the event loop runs late and sinks while it is on
 * time, and so settles where the work that is still let in can be done promptly.
 */
export class Pressure {
  #level = CALM;

  constructor(private readonly toleratedDelayMs: number) {}

  /** From 0 (keeping up) to 2. */
  get level(): number {
    return Math.max(0, this.#level);
  }

  sample(delayMs: number): void {
    const change = delayMs > this.toleratedDelayMs ? RISE : -FALL;
    this.#level = Math.min(HIGHEST, Math.max(CALM, this.#level + change));
  }

  /** Samples the event loop until the returned function is called. */
  watch(): () => void {
    let last = performance.now();
    const timer = setInterval(() => {
      const now = performance.now();
      this.sample(now - last - SAMPLE_EVERY_MS);
      last = now;
    }, SAMPLE_EVERY_MS).unref();
    return () => clearInterval(timer);
  }
}
