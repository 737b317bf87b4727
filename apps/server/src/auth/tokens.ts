import { HOUR, PERIODS } from '@relief/domain/limits';

import type { Clock } from '../clock';
import { coalesce } from '../db/coalesce';
import type { Database } from '../db/database';
import type { Transaction } from '../db/transaction';
import { ACTOR_COLUMNS, dateAccessChange, toActor, type Actor } from './actor';
import { createSecret, hashSecret } from './secrets';

/** A token's last use is kept to this precision, so that reads rarely write. */
const USE_PRECISION = HOUR;

export async function issueToken(tx: Transaction, userId: string): Promise<string> {
  const token = createSecret();
  await tx.db
    .insertInto('tokens')
    .values({ hash: hashSecret(token), user_id: userId, last_used_at: tx.now })
    .execute();
  return token;
}

/** Ends all of a user's tokens and their sockets, or `only` one, or all `except` one. */
export async function endTokens(
  tx: Transaction,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<void> {
  let query = tx.db.deleteFrom('tokens').where('user_id', '=', userId);
  if (only) query = query.where('hash', '=', hashSecret(only));
  if (except) query = query.where('hash', '!=', hashSecret(except));
  await dateAccessChange(tx, userId);
  await query.execute();
  tx.publish.accessChanged(userId);
}

/** The token's user, or null. It asks the database each time, so it is right on every node. */
export type Authenticate = (token: string) => Promise<Actor | null>;

export function createAuthenticator(database: Database, clock: Clock): Authenticate {
  function recordUse(hashes: string[]): void {
    database
      .write((tx) =>
        tx.db
          .updateTable('tokens')
          .set({ last_used_at: tx.now })
          .where('hash', 'in', hashes)
          .execute(),
      )
      // Reads go on when the disk is full, and the next use tries again.
      .catch(() => {});
  }

  return coalesce<string, Actor | null>(async (tokens) => {
    const hashes = tokens.map(hashSecret);
    const now = clock();
    const rows = await database.read
      .selectFrom('tokens')
      .innerJoin('users', 'users.id', 'tokens.user_id')
      .select([...ACTOR_COLUMNS, 'hash', 'last_used_at', 'suspended'])
      .where('hash', 'in', hashes)
      .execute();
    const valid = rows.filter(
      (row) => !row.suspended && now - row.last_used_at < PERIODS.tokenIdle,
    );

    const unrecorded = valid.filter((row) => now - row.last_used_at >= USE_PRECISION);
    if (unrecorded.length > 0) recordUse(unrecorded.map((row) => row.hash));

    const actors = new Map(valid.map((row) => [row.hash, toActor(row)]));
    return hashes.map((hash) => actors.get(hash) ?? null);
  });
}
