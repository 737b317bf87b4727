import { lockUser } from '../auth/actor';
import { chunks } from '../db/chunks';
import type { Queries } from '../db/engine';
import type { TokenRow, UserRow } from '../db/rows/core';
import type { Transaction } from '../db/transaction';
import { changeAccount, deleteAccount } from '../features/accounts/index';
import { readLaterWithdrawals, withdrawAgain, type Withdrawals } from './later-withdrawals';

/** What a restore must not undo, since it would bring back erased data or a way in that was shut. */
interface LaterAccounts {
  deleted: UserRow[];
  changed: UserRow[];
  /** Those of the changed accounts that are still good. */
  tokens: TokenRow[];
  withdrawals: Withdrawals;
}

/** From the database that is about to be replaced. `since` is when the backup was made. */
export async function readLaterAccounts(db: Queries, since: number): Promise<LaterAccounts> {
  const users = db.selectFrom('users');
  const changed = users.where('deleted', '=', 0).where('access_changed_at', '>', since);
  const tokens = db.selectFrom('tokens').where('user_id', 'in', changed.select('id'));
  return {
    deleted: await users.selectAll().where('deleted', '=', 1).execute(),
    changed: await changed.selectAll().execute(),
    tokens: await tokens.selectAll().execute(),
    withdrawals: await readLaterWithdrawals(db, since),
  };
}

async function deleteAgain(tx: Transaction, deleted: UserRow[]): Promise<number> {
  let count = 0;
  for (const erased of deleted) {
    const returned = await lockUser(tx, erased.id);
    if (returned) {
      await deleteAccount(tx, returned);
      count += 1;
    }
    // An account that this backup lacks may be in the next one that is restored.
    await tx.db
      .insertInto('users')
      .values(erased)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return count;
}

async function changeAgain(tx: Transaction, { changed, tokens }: LaterAccounts): Promise<void> {
  const restoredIds = new Set<string>();
  for (const later of changed) {
    if (!(await lockUser(tx, later.id))) continue;
    restoredIds.add(later.id);
    await changeAccount(tx, null, later.id, later);
    await tx.db.deleteFrom('tokens').where('user_id', '=', later.id).execute();
  }
  for (const rows of chunks(tokens.filter((token) => restoredIds.has(token.user_id)))) {
    await tx.db.insertInto('tokens').values(rows).execute();
  }
}

/** Through the usual commands, so that every feature reacts. Returns how many it deleted again. */
export async function applyLaterAccounts(tx: Transaction, later: LaterAccounts): Promise<number> {
  await changeAgain(tx, later);
  await withdrawAgain(tx, later.withdrawals);
  return deleteAgain(tx, later.deleted);
}
