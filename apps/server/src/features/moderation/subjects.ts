import { Refusal } from '@relief/domain/errors';
import type { Subject, SubjectType } from '@relief/domain/moderation/subject';
import { seesPrivateDetails } from '@relief/domain/requests/actions';

import type { Actor } from '../../auth/actor';
import type { Queries } from '../../db/engine';
import type { UserRow } from '../../db/rows/core';
import { readRequest, standingOf } from '../requests/index';
import { seesPrivateStatus } from '../statuses/index';
import { readableAfter } from '../threads/index';

interface Found {
  userId: string;
  excerpt: string | null;
}

/** Finds nothing unless the caller may see who is behind it, so a faded post stays nameless. */
type Finder = (db: Queries, id: string, caller: Actor) => Promise<Found | undefined>;

const FINDERS: Record<SubjectType, Finder> = {
  async request(db, id, caller) {
    const row = await readRequest(db, id);
    if ((row.hidden || row.faded) && !seesPrivateDetails(standingOf(row, caller))) return undefined;
    return { userId: row.user_id, excerpt: row.description };
  },
  async status(db, id, caller) {
    const row = await db.selectFrom('statuses').selectAll().where('id', '=', id).executeTakeFirst();
    if (!row || ((row.hidden || row.faded) && !seesPrivateStatus(row, caller))) return undefined;
    return { userId: row.user_id, excerpt: row.note };
  },
  offer: (db, id, caller) =>
    db
      .selectFrom('offers')
      .innerJoin('requests', 'requests.id', 'offers.request_id')
      .select(['helper_id as userId', 'note as excerpt'])
      .where('offers.id', '=', id)
      .where('requests.user_id', '=', caller.id)
      .executeTakeFirst(),
  async message(db, id, caller) {
    const row = await db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
    if (!row) return undefined;
    const after = await readableAfter(db, await readRequest(db, row.request_id), caller);
    if (after === null || row.position <= after) return undefined;
    return { userId: row.sender_id, excerpt: row.body };
  },
  async responder(db, id) {
    const query = db.selectFrom('users').select('id').where('user_type', '=', 'responder');
    const row = await query.where('id', '=', id).executeTakeFirst();
    return row && { userId: row.id, excerpt: null };
  },
  async follower(db, id, caller) {
    const query = db.selectFrom('follows').select('follower_id').where('user_id', '=', caller.id);
    const row = await query.where('id', '=', id).executeTakeFirst();
    return row && { userId: row.follower_id, excerpt: null };
  },
};

/** The other user behind a subject, and the text that the caller sees of it. */
export async function readSubject(
  db: Queries,
  caller: Actor,
  { type, id }: Subject,
): Promise<{ user: UserRow; excerpt: string | null }> {
  const found = await FINDERS[type](db, id, caller);
  if (!found) throw new Refusal('not_found');
  if (found.userId === caller.id) throw new Refusal('about_yourself');
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where((row) => row.and({ id: found.userId, deleted: 0 }))
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return { user, excerpt: found.excerpt };
}
