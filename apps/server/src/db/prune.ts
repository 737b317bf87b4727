import type { Timer } from '../feature';
import type { Queries } from './engine';

const ROWS_AT_ONCE = 500;

interface Selection {
  limit(count: number): { execute(): Promise<{ id: string }[]> };
}

/** A timer that deletes the rows that `selectOld` finds. It runs every second, so needs an index. */
export function pruneRows(
  table: 'notifications' | 'claims' | 'operations',
  selectOld: (db: Queries, now: number) => Selection,
): Timer {
  return async function prune({ database, clock }) {
    const old = await selectOld(database.read, clock()).limit(ROWS_AT_ONCE).execute();
    if (old.length === 0) return false;
    const ids = old.map(({ id }) => id);
    await database.write((tx) => tx.db.deleteFrom(table).where('id', 'in', ids).execute());
    return true;
  };
}
