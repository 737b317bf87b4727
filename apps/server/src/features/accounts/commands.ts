import { randomInt, randomUUID } from 'node:crypto';

import { needsApproval, type UserType } from '@relief/domain/accounts/roles';
import type { SignedIn, User } from '@relief/domain/accounts/user';
import { Refusal } from '@relief/domain/errors';
import { TEXT_LENGTHS } from '@relief/domain/limits';
import { userChannel } from '@relief/domain/live/channels';
import { nameKey } from '@relief/domain/text';

import { lockUser, toActor, type Actor } from '../../auth/actor';
import { endTokens, issueToken } from '../../auth/tokens';
import { toIso } from '../../clock';
import type { Queries } from '../../db/engine';
import { toFlag, type UserRow } from '../../db/rows/core';
import type { Transaction } from '../../db/transaction';

interface NewAccount {
  name: string;
  passwordHash: string;
  userType: UserType;
  phone?: string | null;
}

export function presentUser(row: UserRow): User {
  return {
    ...toActor(row),
    name: row.name,
    phone: row.phone,
    hasRecoveryCode: row.recovery_hash !== null,
    createdAt: toIso(row.created_at),
  };
}

export function findUserByName(db: Queries, name: string): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('name_key', '=', nameKey(name))
    .executeTakeFirst();
}

export function readUser(db: Queries, id: string): Promise<UserRow> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export async function requireFreeName(db: Queries, name: string): Promise<void> {
  if (!(await findUserByName(db, name))) return;
  const stem = Array.from(name)
    .slice(0, TEXT_LENGTHS.name - 10)
    .join('');
  for (let range = 100; ; range *= 10) {
    const suggestion = `${stem} ${randomInt(2, range)}`;
    if (await findUserByName(db, suggestion)) continue;
    throw new Refusal('name_taken', { field: 'name', values: { suggestion } });
  }
}

export async function createAccount(tx: Transaction, account: NewAccount): Promise<UserRow> {
  await requireFreeName(tx.db, account.name);
  const row: UserRow = {
    id: randomUUID(),
    name: account.name,
    name_key: nameKey(account.name),
    display_name: account.name.split(/\s/u)[0] ?? '',
    user_type: account.userType,
    approved: toFlag(!needsApproval(account.userType)),
    admin: 0,
    verified: 0,
    suspended: 0,
    deleted: 0,
    phone: account.phone ?? null,
    password_hash: account.passwordHash,
    recovery_hash: null,
    created_at: tx.now,
    access_changed_at: null,
  };
  await tx.db.insertInto('users').values(row).execute();
  return row;
}

export async function startSession(tx: Transaction, user: UserRow): Promise<SignedIn> {
  if (user.suspended) throw new Refusal('suspended');
  return { token: await issueToken(tx, user.id), user: presentUser(user) };
}

/** Every change to an account goes through here, so that its devices and other features hear. */
export async function changeAccount(
  tx: Transaction,
  actor: Actor | null,
  userId: string,
  patch: Partial<UserRow>,
): Promise<UserRow> {
  const before = await lockUser(tx, userId);
  if (!before) throw new Refusal('not_found');
  const after = { ...before, access_changed_at: tx.now, ...patch };
  await tx.db.updateTable('users').set(after).where('id', '=', userId).execute();
  await tx.announce('accountChanged', { before, after, actor });
  tx.publish.accessChanged(userId);
  tx.publish.signal(userChannel(userId), { type: 'account', id: randomUUID(), state: 'changed' });
  return after;
}

/** The user's row must be locked. */
export async function deleteAccount(tx: Transaction, user: UserRow): Promise<void> {
  await tx.announce('accountDeleted', { user });
  await tx.db
    .updateTable('users')
    .set({
      name: '',
      name_key: null,
      display_name: '',
      phone: null,
      password_hash: '',
      recovery_hash: null,
      admin: 0,
      verified: 0,
      deleted: 1,
    })
    .where('id', '=', user.id)
    .execute();
  await endTokens(tx, user.id);
}
