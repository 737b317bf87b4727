import { Refusal } from '@relief/domain/errors';
import type { Hiding } from '@relief/domain/moderation/routes';
import type { PostType } from '@relief/domain/moderation/subject';

import { lockActor, lockUser, type Actor } from '../../auth/actor';
import { toFlag, type Flag } from '../../db/rows/core';
import type { Transaction } from '../../db/transaction';
import type { Announcements } from '../../reactions';
import { recordAudit } from '../audit/index';
import { notify } from '../inbox/index';
import { changeRequest, lockRequest } from '../requests/index';
import { changeStatus } from '../statuses/index';
import { closeCases } from './reports';

interface LockedPost {
  row: { id: string; reference?: string; hidden: Flag };
  /** False for a replaced status, whose removal is all that the feed holds of it. */
  isInFeed: boolean;
  setHidden(hidden: Flag): Promise<unknown>;
}

/** The post's earlier changes are forgotten, so views of an earlier point must hear of it too. */
const EVERYWHERE = { everywhere: true };

const TABLES = { request: 'requests', status: 'statuses' } as const;

const LOCKS: Record<PostType, (tx: Transaction, actor: Actor, id: string) => Promise<LockedPost>> =
  {
    async request(tx, actor, id) {
      const row = await lockRequest(tx, id);
      const setHidden = (hidden: Flag) =>
        changeRequest(tx, row, { actor, patch: { hidden }, reach: EVERYWHERE });
      return { row, isInFeed: true, setHidden };
    },
    async status(tx, _actor, id) {
      const query = tx.db.selectFrom('statuses').selectAll().where('id', '=', id);
      const row = await tx.lock(query).executeTakeFirstOrThrow();
      const setHidden = (hidden: Flag) => changeStatus(tx, row, { hidden });
      return { row, isInFeed: row.replaced_at === null, setHidden };
    },
  };

/** The only way that a post is hidden: by a person, with a reason that is logged. */
export async function setHidden(tx: Transaction, actor: Actor, hiding: Hiding): Promise<void> {
  const { type, id, hidden, reason } = hiding;
  await lockActor(tx, actor);
  const { user_id } = await tx.db
    .selectFrom(TABLES[type])
    .select('user_id')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  if (user_id === actor.id && !hidden) await requireOwnHiding(tx, actor, hiding);
  const author = await lockUser(tx, user_id);
  const post = await LOCKS[type](tx, actor, id);
  if (hidden) await closeCases(tx, { subject_type: type, subject_id: id }, 'hidden');
  if (post.row.hidden === toFlag(hidden)) return;

  if (hidden && post.isInFeed) tx.publish.forget(type, [id]);
  await post.setHidden(toFlag(hidden));
  const key = { post_type: type, post_id: id };
  if (hidden) {
    const entry = { ...key, user_id, moderator_id: actor.id, reason, at: tx.now };
    await tx.db.insertInto('hidden_posts').values(entry).execute();
  } else {
    await tx.db
      .deleteFrom('hidden_posts')
      .where((row) => row.and(key))
      .execute();
  }
  const change = hidden ? 'hidden' : 'unhidden';
  await recordAudit(tx, actor, `post_${change}`, id, reason);
  if (author && author.id !== actor.id) await notify(tx, author.id, `${type}_${change}`, post.row);
}

/** A moderator cannot overrule another about a post of their own. */
async function requireOwnHiding(tx: Transaction, actor: Actor, { type, id }: Hiding) {
  const byAnother = await tx.db
    .selectFrom('hidden_posts')
    .select('post_id')
    .where((row) => row.and({ post_type: type, post_id: id }))
    .where('moderator_id', '!=', actor.id)
    .executeTakeFirst();
  if (byAnother) throw new Refusal('about_yourself');
}

/** A repost of a hidden request is hidden too, and must be listed for anyone to show it again. */
export async function listHiddenRepost(tx: Transaction, change: Announcements['requestChanged']) {
  const { before, after } = change;
  if (!after.hidden || !after.reposted_as || before.reposted_as) return;
  const original = await tx.db
    .selectFrom('hidden_posts')
    .selectAll()
    .where((row) => row.and({ post_type: 'request', post_id: after.id }))
    .executeTakeFirst();
  if (!original) return;
  const repost = { ...original, post_id: after.reposted_as, at: tx.now };
  await tx.db.insertInto('hidden_posts').values(repost).execute();
}
