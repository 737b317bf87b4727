import { phoneDigits } from '@relief/domain/phone';
import { urgencyRank } from '@relief/domain/requests/vocabulary';

import type { Created, Transaction } from '../../db/transaction';
import { newEntry, presentEntry, signalCoordinators, type Call } from './entries';

/** One number cannot make an entry grow without end: the first text and the latest ones stay. */
const MOST_TEXTS = 30;

/**
 * Queues a message. While an entry from the same number waits, the text joins it: a newer place
 * replaces the old one, and urgency and headcount only rise. Returns the entry's id.
 */
export async function queueMessage(
  tx: Transaction,
  call: Call & { phone: string },
): Promise<Created<string>> {
  const fresh = { ...newEntry(call, tx.now), sender: phoneDigits(call.phone) };
  // The update changes nothing, and locks the entry that is waiting.
  const row = await tx.db
    .insertInto('intake_entries')
    .values(fresh)
    .onConflict((same) => same.column('sender').doUpdateSet({ sender: fresh.sender }))
    .returningAll()
    .executeTakeFirstOrThrow();
  const created = row.id === fresh.id;
  if (!created) {
    const texts = [...presentEntry(row).texts, ...presentEntry(fresh).texts];
    texts.splice(1, Math.max(0, texts.length - MOST_TEXTS));
    await tx.db
      .updateTable('intake_entries')
      .set({
        texts: JSON.stringify(texts),
        address: fresh.address ?? row.address,
        suggestion: fresh.suggestion ?? row.suggestion,
        category: row.category === 'other' ? call.category : row.category,
        urgency_rank: Math.max(row.urgency_rank, urgencyRank(call.urgency)),
        headcount: Math.max(row.headcount, call.headcount),
      })
      .where('id', '=', row.id)
      .execute();
  }
  signalCoordinators(tx);
  return { record: row.id, created };
}
