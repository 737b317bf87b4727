import { setImmediate } from 'node:timers/promises';

import { Refusal } from '@relief/domain/errors';
import type { ImportTally, RowProblem } from '@relief/domain/imports/routes';

import type { Database } from '../../db/database';
import type { Transaction } from '../../db/transaction';
import type { OpenImport } from './open-import';

/** The longest that reading rows keeps other requests waiting. */
const TURN_MS = 4;
/** A batch is saved after this long, full or not, so that a slow import shows signs of life. */
const BATCH_MS = 1000;

interface ImportWatcher {
  /** Counted up as rows are stored, so it is right even when the import ends early. */
  tally: ImportTally;
  onProblem(problem: RowProblem): void;
  onProgress(fraction: number): void;
  /** Inside each batch's transaction, with the counts as they will be. Throwing ends the import. */
  onBatch?(tx: Transaction, tally: ImportTally): Promise<void>;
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

  let batchStart = performance.now();

  async function saveBatch(): Promise<void> {
    const items = batch.splice(0);
    const counted = await database.write(async (tx) => {
      const { added, queued } = items.length > 0 ? await loader.save(tx, items) : emptyTally();
      const after = {
        added: tally.added + added,
        queued: tally.queued + queued,
        known: tally.known + items.length - added - queued,
        refused: tally.refused,
      };
      await watcher.onBatch?.(tx, after);
      return after;
    });
    Object.assign(tally, counted);
    batchStart = performance.now();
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
      if (batch.length === loader.batchSize || performance.now() - batchStart > BATCH_MS) {
        await saveBatch();
      }
      if (performance.now() - turnStart > TURN_MS) {
        watcher.onProgress(row.fraction);
        await setImmediate();
        turnStart = performance.now();
      }
    }
  } finally {
    if (batch.length > 0) await saveBatch();
  }
  if (!Object.values(tally).some(Boolean)) throw new Refusal('file_empty');
  watcher.onProgress(1);
}
