export const USER_TYPES = [
  'citizen',
  'responder',
  'coordinator',
  'company',
  'aid',
  'researcher',
] as const;
export type UserType = (typeof USER_TYPES)[number];

/** Administrator is a flag beside the user type. */
export type Role = UserType | 'admin';

export interface RoleHolder {
  userType: UserType;
  approved: boolean;
  admin: boolean;
}

export function needsApproval(userType: UserType): boolean {
  return userType === 'coordinator' || userType === 'company' || userType === 'aid';
}

/** The type that an account acts and is shown as: a citizen until it is approved. */
export function actingType(user: Pick<RoleHolder, 'userType' | 'approved'>): UserType {
  return user.approved ? user.userType : 'citizen';
}

export function hasRole(user: RoleHolder | null | undefined, ...roles: readonly Role[]): boolean {
  if (!user) return false;
  return roles.includes(actingType(user)) || (user.admin && roles.includes('admin'));
}
