import { access } from 'node:fs/promises';

import { hasRole } from '@relief/domain/accounts/roles';
import { Refusal } from '@relief/domain/errors';
import { placeOfProblem } from '@relief/domain/imports/place-of-problem';
import type { ImportOptions, ImportTally } from '@relief/domain/imports/routes';
import type { ImportKind } from '@relief/domain/imports/vocabulary';
import { translateEnglish as t } from '@relief/domain/messages/translator';

import { toActor, type Actor } from '../../auth/actor';
import type { Database } from '../../db/database';
import { findUserByName } from '../../features/accounts/index';
import { createGeocoder } from '../../features/geocoding/index';
import { emptyTally, fileOnDisk, openImport, runImport } from '../../features/imports/index';
import { describeFailure } from '../describe-failure';
import { withDatabase } from './with-database';

const PROGRESS_EVERY_MS = 3000;

export interface Flags extends Omit<ImportOptions, 'columns'> {
  column?: Record<string, string>;
  as?: string;
}

async function findCoordinator(database: Database, name: string): Promise<Actor> {
  const user = await findUserByName(database.read, name);
  if (!user) throw new Error(`no account is named "${name}"`);
  const actor = toActor(user);
  if (hasRole(actor, 'coordinator') && !user.suspended) return actor;
  throw new Error(`"${name}" is not an approved coordinator`);
}

function describeTally(kind: ImportKind, { added, queued, known, refused }: ImportTally): string {
  const queue = kind === 'requests' ? `${queued} need a location, ` : '';
  return `${added} ${kind} added, ${queue}${known} already there, ${refused} not loaded`;
}

/** The flag that mends a refusal, since its text is written for the screen as well. */
function describeWithFlag(error: unknown): string {
  const message = describeFailure(error);
  if (!(error instanceof Refusal)) return message;
  if (error.code === 'file_encoding') return `${message} Use --encoding NAME.`;
  if (error.code !== 'column_missing') return message;
  return `${message} Use --column ${error.details.field}=HEADER.`;
}

async function importFile(
  database: Database,
  kind: ImportKind,
  file: string,
  flags: Flags,
  actor: Actor | null,
  tally: ImportTally,
) {
  await access(file).catch(() => Promise.reject(new Error('There is no such file.')));
  const options = { ...flags, columns: flags.column };
  const opened = await openImport({
    file: await fileOnDisk(file),
    kind,
    options,
    actor,
    geocoder: createGeocoder(database.read),
    t,
  });
  if (opened.obstacle) throw opened.obstacle;
  let shownAt = performance.now();
  try {
    await runImport(database, opened, {
      tally,
      onProblem: (problem) =>
        console.log(`${file}: ${placeOfProblem(problem, t)}: ${problem.message}`),
      onProgress(fraction) {
        if (performance.now() - shownAt < PROGRESS_EVERY_MS) return;
        shownAt = performance.now();
        console.log(`${file}: ${Math.floor(fraction * 100)}%`);
      },
    });
  } finally {
    for (const line of [...opened.notes, describeTally(kind, tally)])
      console.log(`${file}: ${line}`);
  }
}

/** Goes on after a file that fails. The command fails only when no row at all was usable. */
async function importFiles(database: Database, kind: ImportKind, files: string[], flags: Flags) {
  const actor = flags.as ? await findCoordinator(database, flags.as) : null;
  const failures: string[] = [];
  let usable = 0;
  for (const file of files) {
    const tally = emptyTally();
    await importFile(database, kind, file, flags, actor, tally).catch((error: unknown) => {
      failures.push(`${file}: ${describeWithFlag(error)}`);
      // A full disk or a lost database is no fault of the rows, and a script must notice it.
      if (!(error instanceof Refusal)) process.exitCode = 1;
    });
    usable += tally.added + tally.queued + tally.known;
  }
  if (usable === 0) throw new Error(failures.join(' ') || 'no row was usable');
  for (const failure of failures) console.error(`reliefmap: ${failure}`);
}

export function importTables(kind: ImportKind, files: string[], flags: Flags): Promise<void> {
  return withDatabase(flags, (database) => importFiles(database, kind, files, flags));
}
