import { hasRole } from '@relief/domain/accounts/roles';
import { Refusal } from '@relief/domain/errors';
import { requestChannel } from '@relief/domain/live/channels';
import { isHeld, isLive } from '@relief/domain/requests/vocabulary';
import type { Message, NewMessage } from '@relief/domain/threads/routes';

import { ACTOR_COLUMNS, lockActor, toActor, type Actor } from '../../auth/actor';
import { People } from '../../auth/people';
import { toIso, writtenTime } from '../../clock';
import type { Queries } from '../../db/engine';
import { repeatOf } from '../../db/repeat';
import type { RequestRow } from '../../db/rows/requests';
import type { MessageRow } from '../../db/rows/threads';
import type { Created, Transaction } from '../../db/transaction';
import { notify } from '../inbox/index';
import { changeRequest, lockRequest, ownersToTell, readRequest, renewed } from '../requests/index';
import { addMember, lastPosition, readableAfter, selectMembers } from './members';

/** A reply holds the latest messages up to this many. */
const MESSAGES_SHOWN = 1000;

export function presentMessage(row: MessageRow, people: People, user: Actor): Message {
  return {
    id: row.id,
    requestId: row.request_id,
    sender: people.person(row.sender_id),
    mine: row.sender_id === user.id,
    body: row.body,
    writtenAt: toIso(row.written_at),
    sentAt: toIso(row.sent_at),
  };
}

/** Everyone who is in the thread now, or stands in for its owner. */
async function memberIds(db: Queries, request: RequestRow): Promise<Set<string>> {
  const joined = await db
    .selectFrom('thread_members')
    .innerJoin('users', 'users.id', 'thread_members.user_id')
    .select([...ACTOR_COLUMNS, 'role'])
    .where('request_id', '=', request.id)
    .where('deleted', '=', 0)
    .execute();
  const ids = joined
    .filter((member) => member.role === 'helper' || hasRole(toActor(member), 'coordinator'))
    .map((member) => member.id);
  if (request.responder_id && isHeld(request.state)) ids.push(request.responder_id);
  return new Set([...(await ownersToTell(db, request)), ...ids]);
}

export async function sendMessage(
  tx: Transaction,
  actor: Actor,
  requestId: string,
  input: NewMessage,
): Promise<Created<MessageRow>> {
  await lockActor(tx, actor);
  const request = await lockRequest(tx, requestId);
  const query = tx.db.selectFrom('messages').selectAll().where('id', '=', input.id);
  const earlier = await query.executeTakeFirst();
  if (earlier) return repeatOf(earlier, earlier.sender_id, actor.id);
  if ((await readableAfter(tx.db, request, actor)) === null) {
    if (!hasRole(actor, 'coordinator')) throw new Refusal('forbidden');
    await addMember(tx, requestId, actor.id, 'coordinator');
  }

  const row: MessageRow = {
    id: input.id,
    request_id: requestId,
    position: (await lastPosition(tx.db, requestId)) + 1,
    sender_id: actor.id,
    body: input.body,
    written_at: writtenTime(input.writtenAt, tx.now),
    sent_at: tx.now,
  };
  await tx.db.insertInto('messages').values(row).execute();
  const signal = { type: 'message', id: row.id, state: 'sent', requestId } as const;
  tx.publish.signal(requestChannel(requestId), signal);
  for (const memberId of await memberIds(tx.db, request)) {
    if (memberId !== actor.id) await notify(tx, memberId, 'message', request);
  }
  if (request.user_id === actor.id && isLive(request.state)) {
    await changeRequest(tx, request, { actor, patch: renewed(tx.now) });
  }
  return { record: row, created: true };
}

export async function readThread(db: Queries, user: Actor, requestId: string) {
  const after = await readableAfter(db, await readRequest(db, requestId), user);
  if (after === null) throw new Refusal('forbidden');
  const latest = await db
    .selectFrom('messages')
    .selectAll()
    .where('request_id', '=', requestId)
    .where('position', '>', after)
    // A deleted account's messages keep only their place.
    .where('body', '!=', '')
    .orderBy('position', 'desc')
    .limit(MESSAGES_SHOWN)
    .execute();
  const members = await selectMembers(db, requestId).orderBy('joined_at').execute();
  const people = await People.load(db, [
    ...latest.map((row) => row.sender_id),
    ...members.map((member) => member.user_id),
  ]);
  return {
    messages: latest.reverse().map((row) => presentMessage(row, people, user)),
    joined: members.map((row) => ({
      person: people.person(row.user_id),
      at: toIso(row.joined_at),
    })),
  };
}
