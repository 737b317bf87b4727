import type { Actor } from './auth/actor';
import type { Queries } from './db/engine';
import type { MarkerSource } from './db/marker-scan';
import type { Transaction } from './db/transaction';
import type { Router } from './http/router';
import type { Reactions } from './reactions';
import type { Services } from './services';

/**
 * Does some of what has fallen due, and says whether more is waiting. Every server runs every
 * timer, so one must check under a lock that its work is still due.
 */
export type Timer = (services: Services) => Promise<boolean>;

/** A kind of private channel, such as `request:{id}`. */
export interface PrivateChannel {
  prefix: string;
  /** Asked on every read and every push. */
  mayRead(db: Queries, user: Actor, id: string): Promise<boolean>;
}

/** One part of the product, as the server sees it. */
export interface Feature {
  routes?(router: Router, services: Services): void;
  timers?: readonly Timer[];
  reactions?: Reactions<Transaction>;
  channel?: PrivateChannel;
  markers?: MarkerSource;
}
