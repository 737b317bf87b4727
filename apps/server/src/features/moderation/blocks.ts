import { randomUUID } from 'node:crypto';

import { hasRole } from '@relief/domain/accounts/roles';
import { Refusal } from '@relief/domain/errors';
import type { Subject } from '@relief/domain/moderation/subject';

import { lockActor, lockUser, toActor, type Actor } from '../../auth/actor';
import { People } from '../../auth/people';
import { toIso } from '../../clock';
import type { Queries } from '../../db/engine';
import { readPage } from '../../db/page';
import type { UserRow } from '../../db/rows/core';
import type { Transaction } from '../../db/transaction';
import { readSubject } from './subjects';

/** A coordinator must be able to reach anyone, and holds requests that are other people's. */
function mayBlock(actor: Actor, other: UserRow): boolean {
  return !hasRole(actor, 'coordinator') && !hasRole(toActor(other), 'coordinator');
}

export async function describeSubject(db: Queries, actor: Actor, subject: Subject) {
  const { user } = await readSubject(db, actor, subject);
  const block = await db
    .selectFrom('blocks')
    .select('id')
    .where((row) => row.and({ blocker_id: actor.id, blocked_id: user.id }))
    .executeTakeFirst();
  return {
    person: People.of(toActor(user)).person(user.id),
    mayBlock: mayBlock(actor, user),
    blockId: block?.id ?? null,
  };
}

export async function blockUser(tx: Transaction, actor: Actor, subject: Subject): Promise<void> {
  await lockActor(tx, actor);
  const { user } = await readSubject(tx.db, actor, subject);
  // With both locked, nothing that the other is doing right now slips past the block.
  if (!(await lockUser(tx, user.id))) throw new Refusal('not_found');
  if (!mayBlock(actor, user)) throw new Refusal('coordinator_block');
  await tx.db
    .insertInto('blocks')
    .values({ id: randomUUID(), blocker_id: actor.id, blocked_id: user.id, at: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await tx.announce('userBlocked', { blocker: actor, blockedId: user.id });
}

export async function unblockUser(tx: Transaction, actor: Actor, id: string): Promise<void> {
  await tx.db
    .deleteFrom('blocks')
    .where((row) => row.and({ id, blocker_id: actor.id }))
    .execute();
}

export async function listBlocks(db: Queries, actor: Actor, page: number) {
  const own = db.selectFrom('blocks').selectAll().where('blocker_id', '=', actor.id);
  const { rows, more } = await readPage(own.orderBy('at', 'desc').orderBy('id'), page);
  const people = await People.load(
    db,
    rows.map((row) => row.blocked_id),
  );
  const blocks = rows.map(({ id, blocked_id, at }) => ({
    id,
    person: people.person(blocked_id),
    at: toIso(at),
  }));
  return { blocks, more };
}
