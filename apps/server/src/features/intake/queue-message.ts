import { PRECISIONS, type GeocodeMatch } from '@relief/domain/geocoding/routes';
import type { IntakeEntry } from '@relief/domain/intake/routes';
import { phoneDigits } from '@relief/domain/phone';
import { urgencyRank } from '@relief/domain/requests/vocabulary';

import type { IntakeEntryRow } from '../../db/rows/intake';
import type { Transaction } from '../../db/transaction';
import { unusedReferences } from '../requests/index';
import { newEntry, presentEntry, signalCoordinators, type Call } from './entries';

/** One number cannot make an entry grow without end: the first text and the latest ones stay. */
const MOST_TEXTS = 30;

const coarseness = (match: GeocodeMatch | null) =>
  match ? PRECISIONS.indexOf(match.precision) : PRECISIONS.length;

/** A newer place replaces the old one unless it is coarser, and urgency and headcount only rise. */
function joined(row: IntakeEntryRow, fresh: IntakeEntryRow) {
  const before = presentEntry(row);
  const added = presentEntry(fresh);
  // A gateway that was offline delivers them in any order.
  const texts = [...before.texts, ...added.texts].sort((a, b) => a.at.localeCompare(b.at));
  texts.splice(1, Math.max(0, texts.length - MOST_TEXTS));
  const isCoarser = coarseness(added.suggestion) > coarseness(before.suggestion);
  return {
    texts: JSON.stringify(texts),
    address: fresh.address ?? row.address,
    suggestion: isCoarser ? row.suggestion : fresh.suggestion,
    category: row.category === 'other' ? added.category : row.category,
    urgency_rank: Math.max(row.urgency_rank, urgencyRank(added.urgency)),
    headcount: Math.max(row.headcount, added.headcount),
  };
}

/** Queues a message. While an entry from the same number waits, the text joins it. */
export async function queueMessage(
  tx: Transaction,
  call: Call & { phone: string },
): Promise<IntakeEntry> {
  const [reference = null] = await unusedReferences(tx, 1);
  const fresh = { ...newEntry(call, tx.now), sender: phoneDigits(call.phone), reference };
  // The update changes nothing, and locks the entry that is waiting.
  const row = await tx.db
    .insertInto('intake_entries')
    .values(fresh)
    .onConflict((same) => same.column('sender').doUpdateSet({ sender: fresh.sender }))
    .returningAll()
    .executeTakeFirstOrThrow();
  signalCoordinators(tx);
  if (row.id === fresh.id) return presentEntry(row);

  const patch = joined(row, fresh);
  await tx.db.updateTable('intake_entries').set(patch).where('id', '=', row.id).execute();
  return presentEntry({ ...row, ...patch });
}
