import { lockUser, toActor } from '../auth/actor';
import type { Queries } from '../db/engine';
import type { Transaction } from '../db/transaction';
import { revokeLink, unlistName } from '../features/family/index';

/** How people have shut others out since the backup. A restore must not let those back in. */
export async function readLaterWithdrawals(db: Queries, since: number) {
  return {
    /** Withdrawing a name or a link dates the account, so these are all who may have. */
    sharing: await db
      .selectFrom('users')
      .leftJoin('listings', 'listings.user_id', 'users.id')
      .leftJoin('status_links', 'status_links.user_id', 'users.id')
      .select(['users.id as userId', 'listings.id as listingId', 'secret'])
      .where('access_changed_at', '>', since)
      .execute(),
    blocks: await db.selectFrom('blocks').selectAll().where('at', '>', since).execute(),
  };
}

export type Withdrawals = Awaited<ReturnType<typeof readLaterWithdrawals>>;

export async function withdrawAgain(tx: Transaction, { sharing, blocks }: Withdrawals) {
  for (const { userId, listingId, secret } of sharing) {
    if (listingId === null) await unlistName(tx, userId);
    const link = tx.db.selectFrom('status_links').select('secret').where('user_id', '=', userId);
    if ((await link.executeTakeFirst())?.secret !== secret) await revokeLink(tx, userId);
  }
  for (const block of blocks) {
    const blocker = await lockUser(tx, block.blocker_id);
    if (!blocker || !(await lockUser(tx, block.blocked_id))) continue;
    await tx.db
      .insertInto('blocks')
      .values(block)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    // The reactions act in the blocker's name, which a suspension forbids.
    if (blocker.suspended) continue;
    await tx.announce('userBlocked', { blocker: toActor(blocker), blockedId: block.blocked_id });
  }
}
