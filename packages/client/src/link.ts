import { createStore } from 'zustand/vanilla';

import { backoff } from './time/backoff';
import { Timer, type Clock } from './time/clock';

interface LinkState {
  /** Whether the server answered last time. The device's own opinion is only a hint. */
  isOnline: boolean;
  isVisible: boolean;
}

/** Tracks whether the server can be reached, and keeps asking while it cannot. */
export class Link {
  readonly store = createStore<LinkState>(() => ({ isOnline: true, isVisible: true }));
  private readonly nextProbe: Timer;
  private failures = 0;
  private isStopped = false;

  constructor(
    clock: Clock,
    private readonly random: () => number,
    /** Makes a small call, whose outcome comes back through `report`. */
    private readonly probe: () => void,
  ) {
    this.nextProbe = new Timer(clock);
  }

  get state(): LinkState {
    return this.store.getState();
  }

  report(isOnline: boolean): void {
    if (this.isStopped) return;
    if (isOnline) {
      this.failures = 0;
      this.nextProbe.clear();
    } else if (!this.nextProbe.isSet && this.state.isVisible) {
      this.nextProbe.set(this.probe, backoff((this.failures += 1), this.random));
    }
    if (isOnline !== this.state.isOnline) this.store.setState({ isOnline });
  }

  setVisible(isVisible: boolean): void {
    if (isVisible === this.state.isVisible) return;
    this.nextProbe.clear();
    this.store.setState({ isVisible });
    if (isVisible && !this.state.isOnline) this.probe();
  }

  stop(): void {
    this.isStopped = true;
    this.nextProbe.clear();
  }
}
