import { randomUUID } from 'node:crypto';

import type { Role } from '@relief/domain/accounts/roles';
import type { User } from '@relief/domain/accounts/user';

import { hashPassword } from '../auth/passwords';
import type { Database } from '../db/database';
import { toFlag } from '../db/rows/core';
import { changeAccount, createAccount, startSession } from '../features/accounts/index';
import { TestCaller } from './test-caller';

export const TEST_PASSWORD = 'high ground 42';

export type TestRole = Role;

export interface TestUserOptions {
  name?: string;
  phone?: string;
  approved?: boolean;
  verified?: boolean;
}

export type TestUser = TestCaller & { id: string; name: string; token: string; user: User };

let passwordHash: Promise<string> | undefined;
let created = 0;

/** Through the real commands, with one password hash for all, since hashing is slow on purpose. */
export async function createTestUser(
  url: string,
  database: Database,
  role: TestRole,
  { name, phone, approved = true, verified }: TestUserOptions,
): Promise<TestUser> {
  created += 1;
  const account = {
    name: name ?? `${role}${created} Example`,
    phone,
    userType: role === 'admin' ? 'citizen' : role,
    passwordHash: await (passwordHash ??= hashPassword(TEST_PASSWORD)),
  } as const;
  const { token, user } = await database.write(async (tx) => {
    const { id } = await createAccount(tx, account);
    const flags = {
      approved: toFlag(approved),
      verified: toFlag(verified),
      admin: toFlag(role === 'admin'),
    };
    return startSession(tx, await changeAccount(tx, null, id, flags));
  });
  return Object.assign(new TestCaller(url, token), { id: user.id, name: user.name, token, user });
}

/** Over HTTP, for a server in another process. */
export async function signUp(url: string, userType = 'citizen'): Promise<TestUser> {
  const name = `${userType} ${randomUUID()}`;
  const account = { name, password: TEST_PASSWORD, userType };
  const { token, user } = await new TestCaller(url).must('POST', '/api/accounts', account);
  return Object.assign(new TestCaller(url, token), { id: user.id, name, token, user });
}
