import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '@relief/domain/errors';
import pLimit from 'p-limit';

import { createSecret } from './secrets';

/** Hashing shares Node's four worker threads with file reads, so it gets only two. */
const limit = pLimit(2);

/** About eight seconds of work; past that, a caller is told to come back. */
const LONGEST_QUEUE = 1000;

async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (limit.pendingCount >= LONGEST_QUEUE) {
    throw new Refusal('unavailable', { retryAfterSeconds: 10 });
  }
  return limit(work);
}

/** Normalised, since keyboards differ in how they compose accents. */
export function hashPassword(password: string): Promise<string> {
  return inTurn(() => hash(password.normalize('NFKC')));
}

let decoyHash: Promise<string> | undefined;

/** Takes as long for an account that does not exist as for one that does. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  const stored = passwordHash || (await (decoyHash ??= hash(createSecret())));
  return inTurn(() => verify(stored, password.normalize('NFKC')));
}
