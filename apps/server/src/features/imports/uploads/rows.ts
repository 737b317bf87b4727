import { Refusal } from '@relief/domain/errors';
import type { ImportProgress } from '@relief/domain/imports/routes';
import { mayImport } from '@relief/domain/imports/vocabulary';
import type { Translate } from '@relief/domain/messages/translator';

import type { Actor } from '../../../auth/actor';
import type { Queries } from '../../../db/engine';
import type { UploadRow } from '../../../db/rows/uploads';
import type { Transaction } from '../../../db/transaction';

export type Report = Omit<ImportProgress, 'state' | 'problems'>;

/** In any other state only the report is left. */
export const STATES_WITH_FILE: readonly UploadRow['state'][] = ['uploaded', 'running'];

/** An upload is known only to the user who sent it. */
export async function readUpload(db: Queries, user: Actor, id: string): Promise<UploadRow> {
  const upload = await db
    .selectFrom('uploads')
    .selectAll()
    .where((row) => row.and({ id, user_id: user.id }))
    .executeTakeFirstOrThrow(() => new Refusal('upload_gone'));
  if (!mayImport(user, upload.kind)) throw new Refusal('forbidden');
  return upload;
}

/** Marks it as used. False, and nothing changes, if it is gone or in none of the states `from`. */
export async function changeUpload(
  tx: Transaction,
  id: string,
  from: readonly UploadRow['state'][],
  patch: Partial<UploadRow> = {},
): Promise<boolean> {
  const { numUpdatedRows } = await tx.db
    .updateTable('uploads')
    .set({ ...patch, used_at: tx.now })
    .where('id', '=', id)
    .where('state', 'in', from)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export function presentProgress({ state, ...row }: UploadRow, t: Translate): ImportProgress {
  const report = JSON.parse(row.report) as Report;
  const problems = JSON.parse(row.problems) as ImportProgress['problems'];
  const cause = report.cause ?? (state === 'stopped' ? t('imports.stoppedByUser') : null);
  return { ...report, state, problems, cause };
}
