import type { AssignmentState } from '@relief/domain/assignments/routes';
import { Refusal } from '@relief/domain/errors';
import { distanceKm } from '@relief/domain/geo/point';
import { DISTANCES_KM, PERIODS } from '@relief/domain/limits';
import { COORDINATORS_CHANNEL, userChannel } from '@relief/domain/live/channels';
import { sql } from 'kysely';

import { lockActor, lockUser, type Actor } from '../../auth/actor';
import { keptApartFrom } from '../../auth/blocks';
import type { Queries } from '../../db/engine';
import { repeatOf } from '../../db/repeat';
import type { AssignmentRow } from '../../db/rows/assignments';
import type { RequestRow } from '../../db/rows/requests';
import type { Created, Transaction } from '../../db/transaction';
import { notify } from '../inbox/index';
import { claimRequest, lockRequest, requireAction } from '../requests/index';
import { viewResponder } from '../responders/index';

export const selectAssignments = (db: Queries) => db.selectFrom('assignments').selectAll();
/** A literal, so that both databases can plan on the partial index `one_pending_assignment`. */
export const selectPending = (db: Queries) =>
  selectAssignments(db).where('state', '=', sql.lit('pending'));

export function expiryOf(assignment: AssignmentRow): number {
  return assignment.created_at + PERIODS.assignmentAnswer;
}

/** Tells both sides, apart from the one who acted. */
async function tell(tx: Transaction, row: AssignmentRow, request: RequestRow, actor: Actor | null) {
  const { id, state } = row;
  const isNew = state === 'pending';
  const signal = { type: 'assignment', id, state, requestId: request.id } as const;
  const version = isNew ? 1 : 2;
  tx.publish.signal(COORDINATORS_CHANNEL, signal, version);
  for (const userId of [row.responder_id, row.coordinator_id]) {
    tx.publish.signal(userChannel(userId), signal, version);
    if (userId === actor?.id) continue;
    await notify(tx, userId, isNew ? 'assignment_new' : `assignment_${state}`, request);
  }
}

/** The request's row must be locked: that lock guards its assignments too. */
export async function endAssignment(
  tx: Transaction,
  pending: AssignmentRow,
  request: RequestRow,
  state: Exclude<AssignmentState, 'pending'>,
  actor: Actor | null,
): Promise<AssignmentRow> {
  const patch = { state, updated_at: tx.now };
  await tx.db.updateTable('assignments').set(patch).where('id', '=', pending.id).execute();
  const ended = { ...pending, ...patch };
  await tell(tx, ended, request, actor);
  return ended;
}

async function requireInReach(tx: Transaction, actor: Actor, request: RequestRow, id: string) {
  const { status, lat, lng } = await viewResponder(tx.db, id, actor);
  if (id === request.user_id) throw new Refusal('own_request');
  const isBlocked = (await keptApartFrom(tx.db, request.user_id, [id])).has(id);
  if (isBlocked || status !== 'available' || lat === null || lng === null) {
    throw new Refusal('responder_unavailable');
  }
  const limit = DISTANCES_KM.assignment;
  if (distanceKm({ lat, lng }, request) > limit) {
    throw new Refusal('responder_too_far', { values: { limit } });
  }
}

/** The request stays open and claimable while the responder thinks. */
export async function assignRequest(
  tx: Transaction,
  actor: Actor,
  requestId: string,
  { id, responderId }: { id: string; responderId: string },
): Promise<Created<AssignmentRow>> {
  await lockUser(tx, responderId);
  const request = await lockRequest(tx, requestId);
  const earlier = await selectAssignments(tx.db).where('id', '=', id).executeTakeFirst();
  if (earlier) return repeatOf(earlier, earlier.coordinator_id, actor.id);
  requireAction('assign', request, actor);
  if (await selectPending(tx.db).where('request_id', '=', requestId).executeTakeFirst()) {
    throw new Refusal('assignment_pending');
  }
  await requireInReach(tx, actor, request, responderId);

  const row: AssignmentRow = {
    id,
    request_id: requestId,
    responder_id: responderId,
    coordinator_id: actor.id,
    state: 'pending',
    created_at: tx.now,
    updated_at: tx.now,
  };
  await tx.db.insertInto('assignments').values(row).execute();
  await tell(tx, row, request, actor);
  return { record: row, created: true };
}

export async function lockAssignment(tx: Transaction, id: string) {
  const read = () =>
    selectAssignments(tx.db)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  const request = await lockRequest(tx, (await read()).request_id);
  return { request, assignment: await read() };
}

export async function answerAssignment(
  tx: Transaction,
  actor: Actor,
  id: string,
  answer: 'accepted' | 'declined' | 'withdrawn',
): Promise<AssignmentRow> {
  await lockActor(tx, actor);
  const { request, assignment } = await lockAssignment(tx, id);
  if (answer !== 'withdrawn' && assignment.responder_id !== actor.id) {
    throw new Refusal('forbidden');
  }
  if (assignment.state === answer) return assignment;
  if (assignment.state !== 'pending' || expiryOf(assignment) <= tx.now) {
    const lostRace = answer === 'accepted' && request.responder_id !== null;
    throw new Refusal(lostRace ? 'already_claimed' : 'assignment_ended');
  }
  const ended = await endAssignment(tx, assignment, request, answer, actor);
  if (answer === 'accepted') await claimRequest(tx, actor, request.id, assignment.coordinator_id);
  return ended;
}
