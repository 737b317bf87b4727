import { DAY } from '@relief/domain/limits';
import { ALERTS_CHANNEL } from '@relief/domain/live/channels';
import { sql } from 'kysely';
import { NIL, v5 as nameToId } from 'uuid';

import { chunks } from '../../db/chunks';
import type { AlertRow } from '../../db/rows/alerts';
import type { Transaction } from '../../db/transaction';
import type { Timer } from '../../feature';
import type { CapMessage, CapReference } from './cap/message';

/** How long a message is remembered after it has stopped mattering. */
const MEMORY = 30 * DAY;

/** `withheld` is a message that is not Actual and Public, or is only an Ack or an Error. */
export type SaveOutcome = 'loaded' | 'known' | 'withheld';

function idOf({ sender, identifier }: CapReference): string {
  return nameToId(JSON.stringify([sender, identifier]), NIL);
}

export type AlertKey = Pick<AlertRow, 'id' | 'feed_id'>;

export function isAlertRow({ id, feed_id: feedId }: AlertKey) {
  return sql<boolean>`id = ${id} and coalesce(feed_id, '') = ${feedId ?? ''}`;
}

/** Readers fetch whatever they show again, so one id serves for all and a batch folds into one. */
export function publishAlerts(tx: Transaction): void {
  tx.publish.signal(ALERTS_CHANNEL, { type: 'alert', id: NIL, state: 'changed' });
}

/** The next time at which a part of it starts or ends. */
function nextChange({ infos }: CapMessage, now: number): number | null {
  const times = infos.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]);
  return times.filter((time) => time > now).sort((one, other) => one - other)[0] ?? null;
}

/** The duty officers of one agency may each send under their own address. */
const issuerOf = ({ sender }: CapReference) => sender.replace(/^.*@/, '').toLowerCase();

/** Kept apart from the alerts, since the one that is ended may not have arrived yet. */
async function saveEndings(tx: Transaction, message: CapMessage, feedId: string | null) {
  const ended = new Set(
    message.references
      // Some issuers name themselves otherwise in a reference than as the sender.
      .flatMap((named) => [named, { ...named, sender: message.sender }])
      .filter((named) => issuerOf(named) === issuerOf(message))
      .map(idOf),
  );
  const ending = { feed_id: feedId, sent_at: message.sent, received_at: tx.now };
  ended.delete(idOf(message));
  for (const ids of chunks([...ended])) {
    await tx.db
      .insertInto('alert_endings')
      .values(ids.map((id) => ({ alert_id: id, ...ending })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Any feed can claim to be any sender, so none can change what came from elsewhere. */
export async function saveAlert(
  tx: Transaction,
  message: CapMessage,
  feedId: string | null = null,
): Promise<SaveOutcome> {
  const { status, scope, type } = message;
  if (status !== 'actual' || scope !== 'public' || type === 'ack' || type === 'error') {
    return 'withheld';
  }
  // An issuer that reuses an identifier means the latest, and what it ended before stays ended.
  if (type === 'update' || type === 'cancel') await saveEndings(tx, message, feedId);

  const shown = type === 'cancel' ? { ...message, infos: [], shapes: [] } : message;
  const columns = {
    feed_id: feedId,
    sent_at: message.sent,
    ends_at: shown.infos.reduce((latest, { endsAt }) => Math.max(latest, endsAt), 0),
    due_at: nextChange(shown, tx.now),
    received_at: tx.now,
    content: JSON.stringify(shown),
  };
  const saved = await tx.db
    .insertInto('alerts')
    .values({ id: idOf(message), ...columns })
    .onConflict((conflict) =>
      conflict
        .expression(sql`id, coalesce(feed_id, '')`)
        .doUpdateSet(columns)
        .where('alerts.sent_at', '<', message.sent),
    )
    .returning('id')
    .executeTakeFirst();
  publishAlerts(tx);
  return saved ? 'loaded' : 'known';
}

export async function forgetOldAlerts({ db, now }: Transaction): Promise<void> {
  const before = now - MEMORY;
  await db
    .deleteFrom('alerts')
    .where('ends_at', '<', before)
    .where('received_at', '<', before)
    .execute();
  await db
    .deleteFrom('alert_endings')
    .where('received_at', '<', before)
    .where('alert_id', 'not in', db.selectFrom('alerts').select('id'))
    .execute();
}

/** Tells open apps when an alert starts or ends by the clock alone. */
export const announceDueAlerts: Timer = async ({ database, clock }) => {
  const due = await database.read
    .selectFrom('alerts')
    .select(['id', 'feed_id'])
    .where('due_at', '<=', clock())
    .limit(1)
    .executeTakeFirst();
  if (!due) return false;
  await database.write(async (tx) => {
    const query = tx.db.selectFrom('alerts').select('content').where(isAlertRow(due));
    const row = await tx.lock(query.where('due_at', '<=', tx.now)).executeTakeFirst();
    if (!row) return;
    const next = nextChange(JSON.parse(row.content) as CapMessage, tx.now);
    await tx.db.updateTable('alerts').set({ due_at: next }).where(isAlertRow(due)).execute();
    publishAlerts(tx);
  });
  return true;
};
