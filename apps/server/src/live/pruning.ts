import { DAY } from '@relief/domain/limits';

import type { Queries } from '../db/engine';
import { writeMeta } from '../db/meta';
import type { Timer } from '../feature';
import { PRUNED_THROUGH, readLogState } from './log-reads';

/** After a longer absence, loading the map afresh costs less than catching up. */
const CHANGES_KEPT = DAY;

/** Pruning starts this much later, so that it works in batches and not once a second. */
const SLACK = DAY / 100;
const ROWS_AT_ONCE = 2000;

function oldest(db: Queries, limit: number) {
  return db.selectFrom('changes').select(['seq', 'at']).orderBy('seq').limit(limit).execute();
}

export const pruneChanges: Timer = async ({ database, clock }) => {
  const [first] = await oldest(database.read, 1);
  if (!first || first.at > clock() - CHANGES_KEPT - SLACK) return false;
  return database.write(async (tx) => {
    // Servers take turns, so that the mark never moves back.
    await tx.lock(tx.db.selectFrom('meta').select('key').where('key', '=', 'epoch')).execute();
    const rows = await oldest(tx.db, ROWS_AT_ONCE);
    const firstKept = rows.findIndex((row) => row.at > tx.now - CHANGES_KEPT);
    const last = firstKept < 0 ? rows.at(-1) : rows[firstKept - 1];
    if (!last) return false;
    const { prunedThrough } = await readLogState(tx.db);
    await writeMeta(tx.db, PRUNED_THROUGH, String(Math.max(prunedThrough, last.seq)));
    await tx.db.deleteFrom('changes').where('seq', '<=', last.seq).execute();
    return true;
  });
};
