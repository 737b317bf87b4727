import type { UserType } from '@relief/domain/accounts/roles';
import type { SignedIn } from '@relief/domain/accounts/user';
import { Refusal } from '@relief/domain/errors';

import { lockUser, type Actor } from '../../auth/actor';
import { hashPassword, verifyPassword } from '../../auth/passwords';
import { createSpokenSecret, hashSecret } from '../../auth/secrets';
import { endTokens } from '../../auth/tokens';
import type { Database } from '../../db/database';
import { notifyAdministrators } from '../inbox/index';
import {
  changeAccount,
  createAccount,
  findUserByName,
  readUser,
  requireFreeName,
  startSession,
} from './commands';

// Hashing is slow, so everything here does it before the command that it leads to.

interface Credentials {
  name: string;
  password: string;
}

export async function signUp(
  database: Database,
  { password, ...account }: Credentials & { userType: UserType; phone?: string | null },
): Promise<SignedIn> {
  await requireFreeName(database.read, account.name);
  const passwordHash = await hashPassword(password);
  return database.write(async (tx) => {
    const user = await createAccount(tx, { ...account, passwordHash });
    if (!user.approved) await notifyAdministrators(tx, 'approval_needed');
    return startSession(tx, user);
  });
}

export async function signIn(database: Database, credentials: Credentials): Promise<SignedIn> {
  const found = await findUserByName(database.read, credentials.name);
  const matches = await verifyPassword(found?.password_hash, credentials.password);
  if (!found || !matches) throw new Refusal('wrong_credentials');
  return database.write(async (tx) => {
    const user = await lockUser(tx, found.id);
    if (user?.password_hash !== found.password_hash) throw new Refusal('wrong_credentials');
    return startSession(tx, user);
  });
}

export async function requirePassword(database: Database, user: Actor, password: string) {
  const { password_hash: passwordHash } = await readUser(database.read, user.id);
  if (await verifyPassword(passwordHash, password)) return;
  throw new Refusal('wrong_password', { field: 'password' });
}

/** As people type it: any case, with or without the dashes. */
function hashRecoveryCode(code: string): string {
  return hashSecret(code.toUpperCase().replace(/[\s-]/g, ''));
}

export function createRecoveryCode(): { code: string; hash: string } {
  const code = createSpokenSecret(4);
  return { code, hash: hashRecoveryCode(code) };
}

export async function recoverAccount(
  database: Database,
  { name, password, recoveryCode }: Credentials & { recoveryCode: string },
): Promise<SignedIn> {
  const passwordHash = await hashPassword(password);
  return database.write(async (tx) => {
    const found = await findUserByName(tx.db, name);
    const user = found && (await lockUser(tx, found.id));
    if (user?.recovery_hash !== hashRecoveryCode(recoveryCode)) {
      throw new Refusal('wrong_recovery_code', { field: 'recoveryCode' });
    }
    await endTokens(tx, user.id);
    const patch = { password_hash: passwordHash, recovery_hash: null };
    return startSession(tx, await changeAccount(tx, null, user.id, patch));
  });
}
