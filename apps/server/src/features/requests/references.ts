import { createReference } from '@relief/domain/requests/reference';

import type { Transaction } from '../../db/transaction';

/** Neither a request nor a text that waits to become one has any of these. */
export async function unusedReferences(tx: Transaction, count: number): Promise<string[]> {
  const references = new Set<string>();
  while (references.size < count) {
    while (references.size < count) references.add(createReference(Math.random));
    const takenIn = (table: 'requests' | 'intake_entries') =>
      tx.db
        .selectFrom(table)
        .select('reference')
        .where('reference', 'in', [...references]);
    const taken = await takenIn('requests').unionAll(takenIn('intake_entries')).execute();
    for (const { reference } of taken) references.delete(reference ?? '');
  }
  return [...references];
}
