import { Refusal } from '@relief/domain/errors';
import type { RowProblem } from '@relief/domain/imports/routes';
import { IMPORT_LIMITS } from '@relief/domain/imports/vocabulary';
import type { Translate } from '@relief/domain/messages/translator';

import { explainError } from '../../../http/error-replies';
import type { Services } from '../../../services';
import type { OpenImport } from '../open-import';
import { emptyTally, runImport } from '../run-import';
import { changeUpload, type Report } from './rows';

/**
 * Loads a running upload. Its report is stored with each batch, so any server can show it or stop
 * it, and the counts are right whenever it ends.
 */
export async function loadUpload(
  { database, log }: Services,
  id: string,
  opened: OpenImport,
  { t, signal }: { t: Translate; signal: AbortSignal },
): Promise<void> {
  const report: Report = { fraction: 0, tally: emptyTally(), notes: [], cause: null };
  const problems: RowProblem[] = [];
  let problemsStored = 0;

  try {
    await runImport(database, opened, {
      tally: report.tally,
      signal,
      onProblem(problem) {
        if (problems.length < IMPORT_LIMITS.listedProblems) problems.push(problem);
      },
      onProgress: (fraction) => void (report.fraction = fraction),
      async onBatch(tx, tally) {
        const isRunning = await changeUpload(tx, id, ['running'], {
          report: JSON.stringify({ ...report, tally, notes: [...opened.notes] }),
          ...(problems.length > problemsStored && { problems: JSON.stringify(problems) }),
        });
        if (!isRunning) throw new Refusal('upload_gone');
        problemsStored = problems.length;
      },
    });
  } catch (error) {
    if (!signal.aborted && !(error instanceof Refusal)) log.error({ err: error }, 'import failed');
    report.cause = signal.aborted ? t('imports.stoppedByUser') : explainError(error, t).message;
  }
  await database.write((tx) =>
    changeUpload(tx, id, ['running'], {
      state: report.cause ? 'stopped' : 'finished',
      report: JSON.stringify({ ...report, notes: [...opened.notes] }),
      problems: JSON.stringify(problems),
    }),
  );
}
