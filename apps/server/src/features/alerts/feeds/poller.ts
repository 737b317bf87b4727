import { ALERT_LIMITS } from '@relief/domain/alerts/alert';
import type { FastifyBaseLogger } from 'fastify';

import type { Clock } from '../../../clock';
import type { Database } from '../../../db/database';
import type { AlertFeedRow } from '../../../db/rows/alerts';
import { forgetOldAlerts, publishAlerts } from '../store';
import type { Resolver } from './address-guard';
import { claimFeed } from './commands';
import { pollFeed } from './poll';

/** Reads feeds in the background, since a slow agency must not hold up the timers. */
export class FeedPoller {
  private readonly running = new Map<string, { done: Promise<void>; ending: AbortController }>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly log: FastifyBaseLogger,
    private readonly resolve: Resolver,
  ) {}

  /** Starts on the feeds that are due, and does not wait for them. */
  async startDue(): Promise<void> {
    const due = this.database.read
      .selectFrom('alert_feeds')
      .select('id')
      .where('due_at', '<=', this.clock());
    for (const { id } of await due.execute()) {
      if (this.running.has(id)) continue;
      const feed = await this.database.write((tx) => claimFeed(tx, id));
      if (!feed) continue;
      const ending = new AbortController();
      const deadline = setTimeout(() => ending.abort(), ALERT_LIMITS.pollDeadline);
      const done = this.poll(feed, ending.signal)
        .catch((error: unknown) => this.log.error({ err: error }, 'alert feed failed'))
        .finally(() => {
          clearTimeout(deadline);
          this.running.delete(id);
        });
      this.running.set(id, { done, ending });
    }
  }

  async idle(): Promise<void> {
    await Promise.all([...this.running.values()].map(({ done }) => done));
  }

  stop(): Promise<void> {
    for (const { ending } of this.running.values()) ending.abort();
    return this.idle();
  }

  private async poll(feed: AlertFeedRow, signal: AbortSignal): Promise<void> {
    const result = await pollFeed(this.database, feed, { resolve: this.resolve, signal });
    await this.database.write(async (tx) => {
      await tx.db
        .updateTable('alert_feeds')
        .set({ ...result, checked_at: tx.now })
        .where('id', '=', feed.id)
        .execute();
      await forgetOldAlerts(tx);
      // For an administrator who is watching. An unchanged result wakes nobody's phone.
      if (feed.checked_at === null || result.problem !== feed.problem) publishAlerts(tx);
    });
  }
}
