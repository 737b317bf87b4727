import { hasRole, type RoleHolder } from '@relief/domain/accounts/roles';
import type { Access } from '@relief/domain/route';

type Admission = 'admitted' | 'signed_out' | 'pending' | 'other_role';

export function admit(user: RoleHolder | null, access: Access = 'public'): Admission {
  if (access === 'public') return 'admitted';
  if (!user) return 'signed_out';
  if (access === 'signed_in' || hasRole(user, ...access)) return 'admitted';
  return access.includes(user.userType) ? 'pending' : 'other_role';
}
