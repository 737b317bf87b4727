import { LRUCache } from 'lru-cache';

import type { Clock } from '../../clock';
import type { Queries } from '../../db/engine';
import type { CapMessage } from './cap/message';

/** A message with only those of its `infos` that apply now, of which there is at least one. */
export type AlertInForce = CapMessage & { id: string };

const CACHED_CHARACTERS = 50_000_000;

/** Each read asks the database which alerts stand, but a message is parsed only once. */
export function createAlertReader(db: Queries, clock: Clock) {
  const messages = new LRUCache<string, CapMessage, string>({
    maxSize: CACHED_CHARACTERS,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: id, options }) {
      const query = db.selectFrom('alerts').select('content').where('id', '=', id);
      const row = await query.executeTakeFirst();
      options.size = row?.content.length;
      return row && (JSON.parse(row.content) as CapMessage);
    },
  });

  return async function readInForce(): Promise<AlertInForce[]> {
    const now = clock();
    const rows = await db
      .selectFrom('alerts')
      .select(['id', 'sent_at'])
      .where('ends_at', '>', now)
      .where((alert) =>
        alert.not(
          alert.exists(
            alert
              .selectFrom('alert_endings')
              .select('alert_id')
              .whereRef('alert_id', '=', 'alerts.id')
              .whereRef('alert_endings.sent_at', '>=', 'alerts.sent_at'),
          ),
        ),
      )
      .execute();
    const alerts: AlertInForce[] = [];
    for (const { id, sent_at: sent } of rows) {
      const message = await messages.fetch(`${id} ${sent}`, { context: id });
      const infos = message?.infos.filter((info) => info.startsAt <= now && now < info.endsAt);
      if (message && infos?.length) alerts.push({ ...message, id, infos });
    }
    return alerts;
  };
}
