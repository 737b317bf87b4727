import { Refusal } from '@relief/domain/errors';
import { PERIODS } from '@relief/domain/limits';

import type { Actor } from '../../auth/actor';
import { createSecret, hashSecret } from '../../auth/secrets';
import type { Queries } from '../../db/engine';
import { writeMeta } from '../../db/meta';
import type { UserRow } from '../../db/rows/core';
import type { Transaction } from '../../db/transaction';
import { changeAccount } from '../accounts/index';
import { recordAudit } from '../audit/index';

/** Each server that starts with no administrator prints a link of its own, kept with its end. */
const SETUP_CODE_PREFIX = 'setup_code:';

function selectAdministrators(db: Queries) {
  return db
    .selectFrom('users')
    .select('id')
    .where((user) => user('admin', '=', user.lit(1)))
    .where('suspended', '=', 0);
}

/** The code of the one-time link, or null when there is an administrator already. */
export async function createSetupCode(tx: Transaction): Promise<string | null> {
  if (await selectAdministrators(tx.db).executeTakeFirst()) return null;
  const code = createSecret();
  await writeMeta(tx.db, SETUP_CODE_PREFIX + hashSecret(code), String(tx.now + PERIODS.setupLink));
  return code;
}

/** Returns the keys of those that were still good. */
async function endSetupCodes(tx: Transaction): Promise<string[]> {
  const query = tx.db.deleteFrom('meta').where('key', 'like', `${SETUP_CODE_PREFIX}%`);
  const ended = await query.returningAll().execute();
  return ended.filter(({ value }) => Number(value) > tx.now).map(({ key }) => key);
}

export async function grantAdministrator(
  tx: Transaction,
  actor: Actor | null,
  userId: string,
): Promise<UserRow> {
  const user = await changeAccount(tx, actor, userId, { admin: 1 });
  await endSetupCodes(tx);
  await recordAudit(tx, actor, 'admin_granted', userId);
  return user;
}

export async function useSetupCode(tx: Transaction, actor: Actor, code: string): Promise<UserRow> {
  // A refusal rolls the deletion back.
  const ended = await endSetupCodes(tx);
  if (!ended.includes(SETUP_CODE_PREFIX + hashSecret(code))) throw new Refusal('link_used');
  return grantAdministrator(tx, actor, actor.id);
}

export async function requireAnotherAdministrator(tx: Transaction, userId: string): Promise<void> {
  const all = await tx.lock(selectAdministrators(tx.db).orderBy('id')).execute();
  if (all.length === 1 && all[0]?.id === userId) throw new Refusal('last_administrator');
}
