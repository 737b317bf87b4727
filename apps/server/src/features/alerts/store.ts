import { DAY } from '@relief/domain/limits';
import { ALERTS_CHANNEL } from '@relief/domain/live/channels';
import { NIL, v5 as nameToId } from 'uuid';

import { chunks } from '../../db/chunks';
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

/** Readers fetch whatever they show again, so one id serves for all and a batch folds into one. */
export function publishAlerts(tx: Transaction): void {
  tx.publish.signal(ALERTS_CHANNEL, { type: 'alert', id: NIL, state: 'changed' });
}

/** The next time at which a part of it starts or ends. */
function nextChange({ infos }: CapMessage, now: number): number | null {
  const times = infos.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]);
  return times.filter((time) => time > now).sort((one, other) => one - other)[0] ?? null;
}

/** Kept apart from the alerts, since the one that is ended may not have arrived yet. */
async function saveEndings(tx: Transaction, message: CapMessage): Promise<void> {
  const ended = new Set(
    // Some issuers name themselves otherwise in a reference than as the sender.
    message.references.flatMap((named) => [
      idOf(named),
      idOf({ ...named, sender: message.sender }),
    ]),
  );
  ended.delete(idOf(message));
  for (const ids of chunks([...ended])) {
    await tx.db
      .insertInto('alert_endings')
      .values(ids.map((id) => ({ alert_id: id, sent_at: message.sent, received_at: tx.now })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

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
  if (type === 'update' || type === 'cancel') await saveEndings(tx, message);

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
      conflict.column('id').doUpdateSet(columns).where('alerts.sent_at', '<', message.sent),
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
    .select('id')
    .where('due_at', '<=', clock())
    .limit(1)
    .executeTakeFirst();
  if (!due) return false;
  await database.write(async (tx) => {
    const query = tx.db.selectFrom('alerts').select('content').where('id', '=', due.id);
    const row = await tx.lock(query.where('due_at', '<=', tx.now)).executeTakeFirst();
    if (!row) return;
    const next = nextChange(JSON.parse(row.content) as CapMessage, tx.now);
    await tx.db.updateTable('alerts').set({ due_at: next }).where('id', '=', due.id).execute();
    publishAlerts(tx);
  });
  return true;
};
