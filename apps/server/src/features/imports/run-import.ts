import { setImmediate } from 'node:timers/promises';

import type { ImportTally, RowProblem } from '@relief/domain/imports/routes';

import type { Database } from '../../db/database';
import type { OpenImport } from './open-import';

/** The longest that reading rows keeps other requests waiting. */
const TURN_MS = 4;

interface ImportWatcher {
  /** Counted up as rows are stored, so it is right even when the import ends early. */
  tally: ImportTally;
  onProblem(problem: RowProblem): void;
  onProgress(fraction: number): void;
  signal?: AbortSignal;
}

export function emptyTally(): ImportTally {
  return { added: 0, queued: 0, known: 0, refused: 0 };
}

/** Loads the rows in small transactions. A fault in the file ends it after the rows before it. */
export async function runImport(
  database: Database,
  opened: OpenImport,
  watcher: ImportWatcher,
): Promise<void> {
  const { table, loader } = opened;
  const { tally } = watcher;
  const batch: unknown[] = [];

  async function saveBatch(): Promise<void> {
    const items = batch.splice(0);
    if (items.length === 0) return;
    const { added, queued } = await database.write((tx) => loader.save(tx, items));
    tally.added += added;
    tally.queued += queued;
    tally.known += items.length - added - queued;
  }

  let turnStart = performance.now();
  try {
    for await (const row of table.rows()) {
      watcher.signal?.throwIfAborted();
      const result = await opened.readRow(row);
      if ('item' in result) batch.push(result.item);
      else {
        tally.refused += 1;
        watcher.onProblem(result.problem);
      }
      if (batch.length === loader.batchSize) await saveBatch();
      if (performance.now() - turnStart > TURN_MS) {
        watcher.onProgress(row.fraction);
        await setImmediate();
        turnStart = performance.now();
      }
    }
  } finally {
    await saveBatch();
  }
  watcher.onProgress(1);
}
