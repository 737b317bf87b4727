import { PERIODS } from '@relief/domain/limits';

import { pruneRows } from '../../db/prune';

export const pruneClaims = pruneRows('claims', (db, now) =>
  db
    .selectFrom('claims')
    .select('id')
    .where('claimed_at', '<', now - PERIODS.claimKept),
);

/** A faded request never opens again, so a step that comes even later is refused, not applied. */
export const pruneOperations = pruneRows('operations', (db, now) =>
  db
    .selectFrom('operations')
    .select('id')
    .where('at', '<', now - PERIODS.operationKept)
    .where(
      (row) =>
        row.selectFrom('requests').select('faded').whereRef('requests.id', '=', 'request_id'),
      '=',
      1,
    )
    .orderBy('at'),
);
