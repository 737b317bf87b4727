import type { FollowUpKind } from '@relief/domain/follow-ups/routes';
import { PERIODS } from '@relief/domain/limits';
import { isHeld, urgencyRank } from '@relief/domain/requests/vocabulary';
import { DISTRESS_PRESETS } from '@relief/domain/statuses/status';

import { People } from '../../auth/people';
import type { RequestRow } from '../../db/rows/requests';
import type { Transaction } from '../../db/transaction';
import type { Reactions } from '../../reactions';
import { addEntry, endEntries } from './entries';

const URGENT = urgencyRank('high');

interface Concern {
  kind: FollowUpKind;
  /** A concern that starts again, as after a check-in, has a later time. */
  since: number;
}

/** Why a request, as it stands, may need following up. */
function concernWith(row: RequestRow): Concern | undefined {
  const isErased = row.description === '';
  if (urgencyRank(row.urgency) < URGENT || row.hidden || row.reposted_as || isErased) {
    return undefined;
  }
  const since = row.progress_at;
  if (row.state === 'expired') return { kind: 'expired', since };
  if (isHeld(row.state) && row.urgency === 'life_threatening') return { kind: 'stalled', since };
  const restsOnResponder = row.state === 'fulfilled' && row.closed_by === row.responder_id;
  return restsOnResponder && !row.outcome ? { kind: 'unconfirmed', since } : undefined;
}

function addAbout(tx: Transaction, row: RequestRow, { kind, since }: Concern) {
  return addEntry(tx, {
    kind,
    record_id: row.id,
    user_id: row.user_id,
    event_id: row.event_id,
    rank: urgencyRank(row.urgency),
    since,
    due_at: kind === 'stalled' ? since + PERIODS.urgentClaimFollowUp : since,
  });
}

async function isVouchedFor(tx: Transaction, responderId: string | null): Promise<boolean> {
  return responderId !== null && (await People.load(tx.db, [responderId])).isVerified(responderId);
}

async function followEvent(tx: Transaction, before: RequestRow, after: RequestRow) {
  if (before.event_id === after.event_id) return;
  await tx.db
    .updateTable('follow_ups')
    .set({ event_id: after.event_id })
    .where('record_id', '=', after.id)
    .execute();
}

async function followConcern(tx: Transaction, before: RequestRow, after: RequestRow) {
  const was = concernWith(before);
  const is = concernWith(after);
  if (was?.kind === is?.kind && was?.since === is?.since) return;
  if (was) await endEntries(tx, { kind: was.kind, record_id: after.id });
  if (!is || (is.kind === 'unconfirmed' && (await isVouchedFor(tx, after.responder_id)))) return;
  await addAbout(tx, after, is);
}

/** "Help did not arrive" reposts the request, and the entry lasts until that repost is settled. */
async function followNoShow(tx: Transaction, before: RequestRow, after: RequestRow) {
  const repostOf = (row: RequestRow) => (row.outcome === 'not_arrived' ? row.reposted_as : null);
  const repostId = repostOf(after);
  if (!repostId || repostOf(before)) return;
  await addAbout(tx, { ...after, id: repostId }, { kind: 'not_arrived', since: tx.now });
}

/** A settled request also answers a distress status that its owner posted before it. */
async function followSettlement(tx: Transaction, before: RequestRow, after: RequestRow) {
  const isSettled = after.state === 'fulfilled' || after.state === 'cancelled';
  if (!isSettled || before.state === after.state) return;
  if (after.repost_of) await endEntries(tx, { kind: 'not_arrived', record_id: after.id });
  if (after.for_someone_else) return;
  await tx.db
    .deleteFrom('follow_ups')
    .where('user_id', '=', after.user_id)
    .where('kind', '=', 'distress')
    .where('since', '<=', after.created_at)
    .execute();
}

/** What a responder closed is open to doubt again once nobody vouches for them. */
async function doubtFulfilments(tx: Transaction, responderId: string): Promise<void> {
  const rows = await tx.db
    .selectFrom('requests')
    .selectAll()
    .where('responder_id', '=', responderId)
    .where('state', '=', 'fulfilled')
    .where('faded', '=', 0)
    .execute();
  for (const row of rows) {
    const concern = concernWith(row);
    if (concern) await addAbout(tx, row, concern);
  }
}

/** The queue is kept as things happen, so reading it never searches through history. */
export const followUpReactions: Reactions<Transaction> = {
  async requestChanged(tx, { before, after }) {
    await followEvent(tx, before, after);
    await followConcern(tx, before, after);
    await followNoShow(tx, before, after);
    await followSettlement(tx, before, after);
  },
  async statusPosted(tx, { status }) {
    await endEntries(tx, { kind: 'distress', user_id: status.user_id });
    if (!DISTRESS_PRESETS.includes(status.preset)) return;
    await addEntry(tx, {
      kind: 'distress',
      record_id: status.id,
      user_id: status.user_id,
      event_id: status.event_id,
      rank: URGENT,
      since: status.written_at,
      due_at: tx.now,
    });
  },
  async accountChanged(tx, { before, after }) {
    if (before.verified && !after.verified) await doubtFulfilments(tx, after.id);
  },
  async accountDeleted(tx, { user }) {
    await endEntries(tx, { kind: 'distress', user_id: user.id });
    await doubtFulfilments(tx, user.id);
  },
};
