import { translateEnglish as t } from '@relief/domain/messages/translator';

import { toIso } from '../../clock';
import type { Database } from '../../db/database';
import {
  importAlertFile,
  Unreadable,
  type CapMessage,
  type SaveOutcome,
} from '../../features/alerts/index';
import { describeFailure } from '../describe-failure';
import { withDatabase } from './with-database';

function describeOutcome(message: CapMessage, outcome: SaveOutcome): string {
  const { status, scope, type, infos, shapes } = message;
  if (outcome === 'known') return 'already there';
  if (outcome === 'withheld') {
    return `withheld (status "${status}", scope "${scope}", type "${type}")`;
  }
  if (type === 'cancel' || infos.length === 0) return `loaded (${type}), with nothing to show`;
  const end = infos.reduce((latest, { endsAt }) => Math.max(latest, endsAt), 0);
  const life = `${end > Date.now() ? 'ends' : 'ended'} ${toIso(end)}`;
  return `loaded (${type}), shapes: ${shapes.length}, ${life}`;
}

/** Goes on after a file that fails. The command fails only when no file was usable. */
async function importFiles(database: Database, files: string[]): Promise<void> {
  const failures: string[] = [];
  for (const file of files) {
    try {
      for (const { message, outcome } of await importAlertFile(database, file)) {
        const name = JSON.stringify(message.identifier);
        console.log(`${file}: ${name} ${describeOutcome(message, outcome)}`);
        // A warning with a garbled letter is of more use than none.
        const isGarbled = JSON.stringify(message.infos).includes('\uFFFD');
        if (isGarbled) console.error(`reliefmap: ${file}: ${t('alerts.problem.encoding')}`);
      }
    } catch (error) {
      const isKnown = error instanceof Unreadable;
      const cause = isKnown ? t(`alerts.problem.${error.problem}`) : describeFailure(error);
      failures.push(`${file}: ${cause}`);
      // A lost database is no fault of the file, and a script must notice it.
      if (!isKnown && !(error instanceof Error && 'path' in error)) process.exitCode = 1;
    }
  }
  if (failures.length === files.length) throw new Error(failures.join(' '));
  for (const failure of failures) console.error(`reliefmap: ${failure}`);
}

export function importAlerts(files: string[], options: object): Promise<void> {
  return withDatabase(options, (database) => importFiles(database, files));
}
