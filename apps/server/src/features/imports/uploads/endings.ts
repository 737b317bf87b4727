import { IMPORT_LIMITS } from '@relief/domain/imports/vocabulary';
import { MINUTE } from '@relief/domain/limits';

import type { Transaction } from '../../../db/transaction';
import type { Timer } from '../../../feature';
import type { Announcements } from '../../../reactions';
import { STATES_WITH_FILE } from './rows';

/** A running import stores its report every second. After this long, its server has died. */
const LONGEST_SILENCE = 2 * MINUTE;
/** 4 MB, since SQLite overwrites what it deletes. */
const PIECES_AT_ONCE = 16;

export const endIdleUploads: Timer = async ({ database, clock }) => {
  const uploads = database.read.selectFrom('uploads').select(['id', 'state', 'used_at']);
  for (const row of await uploads.execute()) {
    const isRunning = row.state === 'running';
    if (clock() - row.used_at <= (isRunning ? LONGEST_SILENCE : IMPORT_LIMITS.uploadIdle)) continue;
    // Matching the whole row leaves one alone that has just been used.
    await database.write(async ({ db, now }) => {
      if (isRunning) {
        const stopping = db.updateTable('uploads').set({ state: 'stopped', used_at: now });
        await stopping.where((same) => same.and(row)).execute();
      } else {
        await db
          .deleteFrom('uploads')
          .where((same) => same.and(row))
          .execute();
      }
    });
  }
  return false;
};

export const eraseUnusedPieces: Timer = async ({ database }) => {
  const db = database.read;
  const needed = db.selectFrom('uploads').select('id').where('state', 'in', STATES_WITH_FILE);
  const first = await db
    .selectFrom('upload_pieces')
    .select(['upload_id', 'position'])
    .where('upload_id', 'not in', needed)
    .orderBy('upload_id')
    .orderBy('position')
    .limit(1)
    .executeTakeFirst();
  if (!first) return false;
  await database.write((tx) =>
    tx.db
      .deleteFrom('upload_pieces')
      .where('upload_id', '=', first.upload_id)
      .where('position', '<', first.position + PIECES_AT_ONCE)
      .execute(),
  );
  return true;
};

export async function eraseUploads({ db }: Transaction, { user }: Announcements['accountDeleted']) {
  const own = db.selectFrom('uploads').select('id').where('user_id', '=', user.id);
  await db.deleteFrom('upload_pieces').where('upload_id', 'in', own).execute();
  await db.deleteFrom('uploads').where('user_id', '=', user.id).execute();
}
