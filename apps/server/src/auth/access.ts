import { hasRole } from '@relief/domain/accounts/roles';
import { Refusal } from '@relief/domain/errors';
import type { Access } from '@relief/domain/route';

import type { Actor } from './actor';

export function requireAccess(access: Access, user: Actor | null): void {
  if (access === 'public') return;
  if (!user) throw new Refusal('unauthorized');
  if (access === 'signed_in' || hasRole(user, ...access)) return;
  throw new Refusal(access.includes(user.userType) ? 'pending_approval' : 'forbidden');
}
