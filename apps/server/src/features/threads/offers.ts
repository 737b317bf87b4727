import { Refusal } from '@relief/domain/errors';
import { userChannel } from '@relief/domain/live/channels';
import type { Offer } from '@relief/domain/threads/routes';

import { lockActor, type Actor } from '../../auth/actor';
import { requireNoBlock } from '../../auth/blocks';
import { People } from '../../auth/people';
import { toIso } from '../../clock';
import type { Queries } from '../../db/engine';
import { repeatOf } from '../../db/repeat';
import type { OfferRow } from '../../db/rows/threads';
import type { Created, Transaction } from '../../db/transaction';
import { notify } from '../inbox/index';
import { lockRequest, readRequest, requireAction } from '../requests/index';
import { viewResponder } from '../responders/index';
import { addMember, removeHelper } from './members';

const OFFERS_SHOWN = 200;

const selectOffers = (db: Queries) => db.selectFrom('offers').selectAll();

export function presentOffer(row: OfferRow, people: People, user: Actor): Offer {
  const mine = row.helper_id === user.id;
  return {
    id: row.id,
    requestId: row.request_id,
    helper: people.person(row.helper_id),
    mine,
    note: row.note,
    state: mine && row.state === 'blocked' ? 'pending' : row.state,
    createdAt: toIso(row.created_at),
  };
}

/** One offer a helper and request, so that being blocked cannot be got round by asking again. */
export async function offerHelp(
  tx: Transaction,
  actor: Actor,
  requestId: string,
  { id, note }: { id: string; note: string },
): Promise<Created<OfferRow>> {
  await lockActor(tx, actor);
  const request = await lockRequest(tx, requestId);
  const earlier = await selectOffers(tx.db)
    .where((offer) =>
      offer('id', '=', id).or(offer.and({ request_id: requestId, helper_id: actor.id })),
    )
    .executeTakeFirst();
  if (earlier) return repeatOf(earlier, earlier.helper_id, actor.id);
  requireAction('offer_help', request, actor);
  await requireNoBlock(tx.db, actor.id, request.user_id, 'wrong_state');

  const row: OfferRow = {
    id,
    request_id: requestId,
    helper_id: actor.id,
    note,
    state: 'pending',
    created_at: tx.now,
  };
  await tx.db.insertInto('offers').values(row).execute();
  const signal = { type: 'offer', id, state: row.state, requestId } as const;
  tx.publish.signal(userChannel(request.user_id), signal);
  await notify(tx, request.user_id, 'offer_received', request);
  return { record: row, created: true };
}

export async function answerOffer(
  tx: Transaction,
  actor: Actor,
  offerId: string,
  state: 'admitted' | 'blocked',
): Promise<OfferRow> {
  const read = () =>
    selectOffers(tx.db)
      .where('id', '=', offerId)
      .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  // The request's lock guards its offers, so the state that counts is read after taking it.
  const request = await lockRequest(tx, (await read()).request_id);
  const offer = await read();
  if (request.user_id !== actor.id) throw new Refusal('forbidden');
  if (state === 'admitted') await requireNoBlock(tx.db, actor.id, offer.helper_id, 'wrong_state');
  return setOfferState(tx, offer, request, state);
}

export async function setOfferState(
  tx: Transaction,
  offer: OfferRow,
  request: { id: string; reference: string },
  state: 'admitted' | 'blocked',
): Promise<OfferRow> {
  if (offer.state === state) return offer;
  const { id } = offer;
  await tx.db.updateTable('offers').set({ state }).where('id', '=', id).execute();
  if (state === 'admitted') {
    await addMember(tx, request.id, offer.helper_id, 'helper');
    const signal = { type: 'offer', id, state, requestId: request.id } as const;
    tx.publish.signal(userChannel(offer.helper_id), signal, 2);
    await notify(tx, offer.helper_id, 'offer_admitted', request);
  } else if (offer.state === 'admitted') {
    await removeHelper(tx, request.id, offer.helper_id);
    // A helper is not told of a block: to them the offer is unanswered again.
    const signal = { type: 'offer', id, state: 'pending', requestId: request.id } as const;
    tx.publish.signal(userChannel(offer.helper_id), signal, 3);
  }
  return { ...offer, state };
}

export async function listOffers(db: Queries, user: Actor, requestId: string): Promise<Offer[]> {
  const request = await readRequest(db, requestId);
  const rows = await selectOffers(db)
    .where('request_id', '=', requestId)
    .$if(request.user_id !== user.id, (query) => query.where('helper_id', '=', user.id))
    .orderBy('created_at', 'desc')
    .limit(OFFERS_SHOWN)
    .execute();
  const helperIds = rows.map((row) => row.helper_id);
  const people = await People.load(db, helperIds);
  return rows.map((row) => presentOffer(row, people, user));
}

/** The other way round from an offer: the owner asks a responder, once, to have a look. */
export async function sendToResponder(
  tx: Transaction,
  actor: Actor,
  requestId: string,
  responderId: string,
): Promise<void> {
  const request = await lockRequest(tx, requestId);
  requireAction('send_to_responder', request, actor);
  if (responderId === actor.id) throw new Refusal('own_request');
  const { status } = await viewResponder(tx.db, responderId, actor);
  if (status === 'offline') throw new Refusal('responder_unavailable');
  await requireNoBlock(tx.db, actor.id, responderId, 'responder_unavailable');

  const kind = 'request_sent_to_you';
  const sentBefore = await tx.db
    .selectFrom('notifications')
    .select('id')
    .where((row) => row.and({ user_id: responderId, kind, subject_id: requestId }))
    .executeTakeFirst();
  if (!sentBefore) await notify(tx, responderId, kind, request);
}
