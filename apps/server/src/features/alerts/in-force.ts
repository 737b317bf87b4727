import { LRUCache } from 'lru-cache';
import { v5 as nameToId } from 'uuid';

import type { Clock } from '../../clock';
import type { Queries } from '../../db/engine';
import type { CapMessage } from './cap/message';
import { isAlertRow, type AlertKey } from './store';

/** A message with only those of its `infos` that apply now, of which there is at least one. */
export type AlertInForce = CapMessage & { id: string };

const CACHED_CHARACTERS = 50_000_000;

function selectStanding(db: Queries, now: number) {
  return db
    .selectFrom('alerts')
    .select(['id', 'feed_id', 'sent_at'])
    .where('ends_at', '>', now)
    .where((alert) => {
      const endings = alert
        .selectFrom('alert_endings as ending')
        .select('alert_id')
        .whereRef('alert_id', '=', 'alerts.id')
        .whereRef('ending.sent_at', '>=', 'alerts.sent_at')
        .where((row) =>
          row('ending.feed_id', 'is', null).or('ending.feed_id', '=', row.ref('alerts.feed_id')),
        );
      return alert.not(alert.exists(endings));
    })
    .orderBy('received_at');
}

/** Each read asks the database which alerts stand, but a message is parsed only once. */
export function createAlertReader(db: Queries, clock: Clock) {
  const messages = new LRUCache<string, { message: CapMessage; digest: string }, AlertKey>({
    maxSize: CACHED_CHARACTERS,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context, options }) {
      const query = db.selectFrom('alerts').select('content').where(isAlertRow(context));
      const row = await query.executeTakeFirst();
      if (!row) return undefined;
      options.size = row.content.length;
      const message = JSON.parse(row.content) as CapMessage;
      return { message, digest: nameToId(Buffer.from(row.content), context.id) };
    },
  });

  /** Copies from several feeds count once. Where they differ nothing says which is true: all do. */
  return async function readInForce(): Promise<AlertInForce[]> {
    const now = clock();
    const byDigest = new Map<string, AlertInForce>();
    const takenIds = new Set<string>();
    for (const row of await selectStanding(db, now).execute()) {
      const copy = await messages.fetch(JSON.stringify(row), { context: row });
      if (!copy || byDigest.has(copy.digest)) continue;
      const { message, digest } = copy;
      const infos = message.infos.filter((info) => info.startsAt <= now && now < info.endsAt);
      if (infos.length === 0) continue;
      byDigest.set(digest, { ...message, id: takenIds.has(row.id) ? digest : row.id, infos });
      takenIds.add(row.id);
    }
    return [...byDigest.values()];
  };
}
