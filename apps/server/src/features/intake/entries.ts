import type { GeocodeMatch } from '@relief/domain/geocoding/routes';
import type { IntakeEntry, IntakeSource } from '@relief/domain/intake/routes';
import { COORDINATORS_CHANNEL } from '@relief/domain/live/channels';
import {
  URGENCIES,
  urgencyRank,
  type Category,
  type Urgency,
} from '@relief/domain/requests/vocabulary';

import { toIso, writtenTime } from '../../clock';
import type { IntakeEntryRow } from '../../db/rows/intake';
import type { Transaction } from '../../db/transaction';

/** What is known of a call for help, wherever it came from. */
export interface Call {
  id: string;
  source: IntakeSource;
  name?: string | null;
  phone?: string | null;
  text?: string | null;
  address?: string | null;
  suggestion?: GeocodeMatch | null;
  category: Category;
  urgency: Urgency;
  headcount: number;
  /** ISO 8601; now, when absent. */
  writtenAt?: string | null;
}

export function newEntry(call: Call, now: number): IntakeEntryRow {
  const writtenAt = writtenTime(call.writtenAt, now);
  return {
    id: call.id,
    source: call.source,
    state: 'waiting',
    sender: null,
    reference: null,
    name: call.name ?? null,
    phone: call.phone ?? null,
    texts: JSON.stringify(call.text ? [{ body: call.text, at: toIso(writtenAt) }] : []),
    address: call.address ?? null,
    suggestion: call.suggestion ? JSON.stringify(call.suggestion) : null,
    category: call.category,
    urgency_rank: urgencyRank(call.urgency),
    headcount: call.headcount,
    written_at: writtenAt,
  };
}

export function presentEntry(row: IntakeEntryRow): IntakeEntry {
  return {
    id: row.id,
    source: row.source,
    reference: row.reference,
    name: row.name,
    phone: row.phone,
    texts: JSON.parse(row.texts) as IntakeEntry['texts'],
    address: row.address,
    suggestion: JSON.parse(row.suggestion ?? 'null') as GeocodeMatch | null,
    category: row.category,
    urgency: URGENCIES[row.urgency_rank] ?? 'medium',
    headcount: row.headcount,
    writtenAt: toIso(row.written_at),
  };
}

/** Makes every coordinator's screen load the queue again. */
export function signalCoordinators(tx: Transaction): void {
  tx.publish.signal(
    COORDINATORS_CHANNEL,
    { type: 'intake', id: 'queue', state: 'changed' },
    tx.now,
  );
}

/** Takes entries off the queue and erases what they hold. */
export async function closeEntries(
  tx: Transaction,
  ids: string[],
  state: 'placed' | 'dismissed',
): Promise<void> {
  if (ids.length === 0) return;
  const erased = { sender: null, name: null, phone: null, address: null, suggestion: null };
  await tx.db
    .updateTable('intake_entries')
    .set({ state, texts: '[]', ...erased })
    .where('id', 'in', ids)
    .execute();
  signalCoordinators(tx);
}
