import { randomUUID } from 'node:crypto';

import { Refusal } from '@relief/domain/errors';
import type { WayIn } from '@relief/domain/family/routes';
import { CAPS } from '@relief/domain/limits';
import { userChannel } from '@relief/domain/live/channels';

import { lockActor, lockUser, type Actor } from '../../auth/actor';
import { requireNoBlock } from '../../auth/blocks';
import type { Queries } from '../../db/engine';
import type { FollowRow } from '../../db/rows/family';
import type { Transaction } from '../../db/transaction';
import type { Announcements } from '../../reactions';
import { notify } from '../inbox/index';

type Match = Partial<Omit<FollowRow, 'at'>>;

export function readFollows(db: Queries, match: Match): Promise<FollowRow[]> {
  const query = db.selectFrom('follows').selectAll();
  return query
    .where((row) => row.and(match))
    .orderBy('at')
    .orderBy('id')
    .execute();
}

function tellBoth(tx: Transaction, follow: FollowRow, state: 'started' | 'ended'): void {
  for (const userId of [follow.user_id, follow.follower_id]) {
    tx.publish.signal(userChannel(userId), { type: 'follow', id: randomUUID(), state });
  }
}

/** The user whom a listing or a link leads to. */
export async function findUserId(db: Queries, way: WayIn): Promise<string> {
  const row = await (
    'secret' in way
      ? db.selectFrom('status_links').select('user_id').where('secret', '=', way.secret)
      : db.selectFrom('listings').select('user_id').where('id', '=', way.listingId)
  ).executeTakeFirst();
  if (!row) throw new Refusal('not_found');
  return row.user_id;
}

export async function follow(tx: Transaction, actor: Actor, way: WayIn): Promise<void> {
  await lockActor(tx, actor);
  const user = await lockUser(tx, await findUserId(tx.db, way));
  // Asked again under the lock, in case the way in was closed in between.
  const userId = await findUserId(tx.db, way);
  if (!user || user.suspended) throw new Refusal('not_found');
  if (userId === actor.id) throw new Refusal('about_yourself');
  await requireNoBlock(tx.db, actor.id, userId, 'not_found');

  const followed = await readFollows(tx.db, { follower_id: actor.id });
  if (followed.some((row) => row.user_id === userId)) return;
  if (followed.length >= CAPS.followed) {
    throw new Refusal('too_many_followed', { values: { limit: CAPS.followed } });
  }
  const followers = await readFollows(tx.db, { user_id: userId });
  if (followers.length >= CAPS.followers) throw new Refusal('too_many_followers');

  const row: FollowRow = {
    id: randomUUID(),
    follower_id: actor.id,
    user_id: userId,
    via: 'secret' in way ? 'link' : 'name',
    at: tx.now,
  };
  await tx.db.insertInto('follows').values(row).execute();
  tellBoth(tx, row, 'started');
}

export async function endFollows(tx: Transaction, match: Match): Promise<void> {
  const query = tx.db.deleteFrom('follows').where((row) => row.and(match));
  for (const ended of await query.returningAll().execute()) tellBoth(tx, ended, 'ended');
}

export async function notifyFollowers(tx: Transaction, { status }: Announcements['statusPosted']) {
  for (const row of await readFollows(tx.db, { user_id: status.user_id })) {
    await notify(tx, row.follower_id, 'followed_status', row);
  }
}
