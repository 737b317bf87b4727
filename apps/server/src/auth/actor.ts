import type { RoleHolder } from '@relief/domain/accounts/roles';
import { Refusal } from '@relief/domain/errors';

import type { UserRow } from '../db/rows/core';
import type { Transaction } from '../db/transaction';

/** The signed-in user who makes a call. */
export interface Actor extends RoleHolder {
  id: string;
  displayName: string;
  verified: boolean;
}

export const ACTOR_COLUMNS = [
  'id',
  'display_name',
  'user_type',
  'approved',
  'admin',
  'verified',
] as const;

export function toActor(user: Pick<UserRow, (typeof ACTOR_COLUMNS)[number]>): Actor {
  return {
    id: user.id,
    displayName: user.display_name,
    userType: user.user_type,
    approved: user.approved === 1,
    admin: user.admin === 1,
    verified: user.verified === 1,
  };
}

/** Locks an account that has not been deleted. */
export async function lockUser(tx: Transaction, userId: string): Promise<UserRow | undefined> {
  const query = tx.db.selectFrom('users').selectAll().where('id', '=', userId);
  return tx.lock(query.where('deleted', '=', 0)).executeTakeFirst();
}

/**
 * Makes this user's commands take turns, so that caps hold and nothing is stored for an account
 * that was deleted or suspended since its token was checked.
 */
export async function lockActor(tx: Transaction, actor: Actor): Promise<UserRow> {
  const user = await lockUser(tx, actor.id);
  if (!user || user.suspended) throw new Refusal('unauthorized');
  return user;
}

/** For a way in that was shut outside the account's own row, so that a restore keeps it shut. */
export async function dateAccessChange({ db, now }: Transaction, userId: string): Promise<void> {
  await db.updateTable('users').set({ access_changed_at: now }).where('id', '=', userId).execute();
}
