import type { IntakeEntry } from '@relief/domain/intake/routes';
import { isLive } from '@relief/domain/requests/vocabulary';

import type { Queries } from '../../db/engine';

/** Someone who writes again after being put on the map must not be taken for a new case. */
export async function withLiveRequests(
  db: Queries,
  entries: IntakeEntry[],
): Promise<IntakeEntry[]> {
  const phones = entries.flatMap(({ phone }) => phone ?? []);
  if (phones.length === 0) return entries;
  const requests = await db
    .selectFrom('requests')
    .select(['id', 'reference', 'state', 'behalf_phone'])
    .where('behalf_phone', 'in', phones)
    .orderBy('created_at', 'desc')
    .execute();
  return entries.map((entry) => {
    const live = requests.find((row) => row.behalf_phone === entry.phone && isLive(row.state));
    return live ? { ...entry, liveRequest: { id: live.id, reference: live.reference } } : entry;
  });
}
