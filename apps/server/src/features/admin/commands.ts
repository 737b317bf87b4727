import type { UserAction } from '@relief/domain/admin/routes';

import type { Actor } from '../../auth/actor';
import { endTokens } from '../../auth/tokens';
import type { UserRow } from '../../db/rows/core';
import type { Transaction } from '../../db/transaction';
import { changeAccount, createRecoveryCode } from '../accounts/index';
import { recordAudit } from '../audit/index';
import { notify } from '../inbox/index';
import { grantAdministrator, requireAnotherAdministrator } from './administrators';

const EFFECTS = {
  approve: { patch: { approved: 1 }, logged: 'approved' },
  revoke: { patch: { approved: 0 }, logged: 'revoked' },
  suspend: { patch: { suspended: 1 }, logged: 'suspended' },
  reinstate: { patch: { suspended: 0 }, logged: 'reinstated' },
  'revoke-admin': { patch: { admin: 0 }, logged: 'admin_revoked' },
} as const;

export async function actOnUser(
  tx: Transaction,
  actor: Actor | null,
  userId: string,
  action: UserAction,
  reason?: string | null,
): Promise<UserRow> {
  if (action === 'grant-admin') return grantAdministrator(tx, actor, userId);
  if (action === 'suspend' || action === 'revoke-admin') {
    await requireAnotherAdministrator(tx, userId);
  }
  const user = await changeAccount(tx, actor, userId, EFFECTS[action].patch);
  if (action === 'suspend') await endTokens(tx, userId);
  if (action === 'approve') await notify(tx, userId, 'account_approved', { id: userId });
  await recordAudit(tx, actor, EFFECTS[action].logged, userId, reason);
  return user;
}

/**
 * Ends the password and every token. The user chooses the next password with the returned recovery
 * code, so no administrator ever knows it.
 */
export async function resetPassword(tx: Transaction, actor: Actor, userId: string) {
  const { code, hash } = createRecoveryCode();
  await changeAccount(tx, actor, userId, { password_hash: '', recovery_hash: hash });
  await endTokens(tx, userId);
  await recordAudit(tx, actor, 'password_reset', userId);
  return { recoveryCode: code };
}
