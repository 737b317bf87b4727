import { ALERT_LIMITS } from '@relief/domain/alerts/alert';
import type { AlertFeed } from '@relief/domain/alerts/routes';
import { Refusal } from '@relief/domain/errors';

import type { Actor } from '../../../auth/actor';
import { toIso } from '../../../clock';
import type { Queries } from '../../../db/engine';
import type { AlertFeedRow } from '../../../db/rows/alerts';
import type { Created, Transaction } from '../../../db/transaction';
import { recordAudit } from '../../audit/index';
import { publishAlerts } from '../store';

const NOTHING_SEEN = '[]';

export const selectFeeds = (db: Queries) => db.selectFrom('alert_feeds').selectAll().orderBy('url');

export function presentFeed(row: AlertFeedRow): AlertFeed {
  const { id, url, entries, loaded, problem, checked_at: checkedAt } = row;
  return { id, url, entries, loaded, problem, checkedAt: checkedAt ? toIso(checkedAt) : null };
}

export function lockFeed(tx: Transaction, id: string): Promise<AlertFeedRow | undefined> {
  return tx.lock(selectFeeds(tx.db).where('id', '=', id)).executeTakeFirst();
}

/** Moves the due time on first, so that only one server gets the feed, and a crash loses one turn. */
export async function claimFeed(tx: Transaction, id: string): Promise<AlertFeedRow | null> {
  const feed = await lockFeed(tx, id);
  if (!feed || feed.due_at > tx.now) return null;
  const next = { due_at: tx.now + ALERT_LIMITS.pollInterval };
  await tx.db.updateTable('alert_feeds').set(next).where('id', '=', id).execute();
  return feed;
}

export async function addFeed(
  tx: Transaction,
  admin: Actor,
  { id, url }: { id: string; url: string },
): Promise<Created<AlertFeed>> {
  const feeds = await selectFeeds(tx.db).execute();
  const earlier = feeds.find((feed) => feed.id === id || feed.url === url);
  if (earlier) return { record: presentFeed(earlier), created: false };
  if (feeds.length >= ALERT_LIMITS.feeds) {
    throw new Refusal('too_many_feeds', { values: { limit: ALERT_LIMITS.feeds } });
  }
  const unread = { checked_at: null, entries: 0, loaded: 0, problem: null, seen: NOTHING_SEEN };
  const row: AlertFeedRow = { id, url, due_at: tx.now, ...unread };
  await tx.db.insertInto('alert_feeds').values(row).execute();
  // The host alone, since the rest of an address can hold a key.
  await recordAudit(tx, admin, 'alert_feed_added', null, new URL(url).host);
  return { record: presentFeed(row), created: true };
}

export async function removeFeed(tx: Transaction, admin: Actor, id: string): Promise<void> {
  const feed = await lockFeed(tx, id);
  if (!feed) throw new Refusal('not_found');
  await tx.db.deleteFrom('alert_feeds').where('id', '=', id).execute();
  await tx.db.deleteFrom('alerts').where('feed_id', '=', id).execute();
  // Another feed may carry the same alerts, and must bring them back.
  await tx.db.updateTable('alert_feeds').set({ seen: NOTHING_SEEN, due_at: tx.now }).execute();
  await recordAudit(tx, admin, 'alert_feed_removed', null, new URL(feed.url).host);
  publishAlerts(tx);
}
