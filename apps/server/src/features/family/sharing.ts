import { randomUUID } from 'node:crypto';

import { lockActor, type Actor } from '../../auth/actor';
import { People } from '../../auth/people';
import { createSecret } from '../../auth/secrets';
import { toIso } from '../../clock';
import type { Queries } from '../../db/engine';
import type { Transaction } from '../../db/transaction';
import { endFollows } from './follows';
import { indexName, unindexName } from './name-index';

function readLink(db: Queries, userId: string) {
  const query = db.selectFrom('status_links').select('secret');
  return query.where('user_id', '=', userId).executeTakeFirst();
}

async function removeListing({ db }: Transaction, userId: string): Promise<void> {
  const query = db.deleteFrom('listings').where('user_id', '=', userId);
  const listing = await query.returningAll().executeTakeFirst();
  if (listing) await unindexName(db, listing);
}

/** A change of name keeps the followers. */
export async function listName(tx: Transaction, actor: Actor, name: string): Promise<void> {
  await lockActor(tx, actor);
  await removeListing(tx, actor.id);
  const listing = { user_id: actor.id, id: randomUUID(), name };
  await tx.db.insertInto('listings').values(listing).execute();
  await indexName(tx.db, listing);
}

/** The user's row must be locked. */
export async function unlistName(tx: Transaction, userId: string): Promise<void> {
  await removeListing(tx, userId);
  await endFollows(tx, { user_id: userId, via: 'name' });
}

export async function makeLink(tx: Transaction, actor: Actor): Promise<{ secret: string }> {
  await lockActor(tx, actor);
  const earlier = await readLink(tx.db, actor.id);
  if (earlier) return earlier;
  const secret = createSecret();
  await tx.db.insertInto('status_links').values({ user_id: actor.id, secret }).execute();
  return { secret };
}

/** The user's row must be locked. */
export async function revokeLink(tx: Transaction, userId: string): Promise<void> {
  await tx.db.deleteFrom('status_links').where('user_id', '=', userId).execute();
  await endFollows(tx, { user_id: userId, via: 'link' });
}

export async function readSharing(db: Queries, userId: string) {
  const [listing, link, follows] = await Promise.all([
    db.selectFrom('listings').select('name').where('user_id', '=', userId).executeTakeFirst(),
    readLink(db, userId),
    db.selectFrom('follows').selectAll().where('user_id', '=', userId).orderBy('at').execute(),
  ]);
  const people = await People.load(
    db,
    follows.map((row) => row.follower_id),
  );
  return {
    listedName: listing?.name ?? null,
    linkSecret: link?.secret ?? null,
    followers: follows.map(({ id, follower_id, at }) => ({
      id,
      person: people.person(follower_id),
      since: toIso(at),
    })),
  };
}
