import { Refusal } from '@relief/domain/errors';
import type { FollowUpKind, RequestFromStatus } from '@relief/domain/follow-ups/routes';
import { PERIODS } from '@relief/domain/limits';

import { lockUser, toActor, type Actor } from '../../auth/actor';
import { repeatOf } from '../../db/repeat';
import type { RequestRow } from '../../db/rows/requests';
import type { Created, Transaction } from '../../db/transaction';
import { recordAudit } from '../audit/index';
import { notify } from '../inbox/index';
import { createRequest, isTakenCall, lockRequest, readRequests, repost } from '../requests/index';
import { addEntry, endEntries } from './entries';
import { selectListed } from './list';

/** Its person is locked first, so that two coordinators cannot both act on one entry. */
async function lockEntry(tx: Transaction, id: string) {
  const read = () =>
    selectListed(tx.db)
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => new Refusal('already_handled'));
  const user = await lockUser(tx, (await read()).user_id);
  return { entry: await read(), person: user && !user.deleted && !user.suspended && toActor(user) };
}

export async function clearFollowUp(tx: Transaction, coordinator: Actor, id: string) {
  const { entry } = await lockEntry(tx, id);
  await endEntries(tx, { id });
  if (entry.kind === 'stalled') {
    await addEntry(tx, { ...entry, due_at: tx.now + PERIODS.urgentClaimFollowUp });
  }
  const subjectId = entry.kind === 'distress' ? entry.user_id : entry.record_id;
  await recordAudit(tx, coordinator, 'follow_up_cleared', subjectId);
}

type Opening = Awaited<ReturnType<typeof lockEntry>>;

async function openerOf(tx: Transaction, requestId: string): Promise<string> {
  const logged = await tx.db
    .selectFrom('audit_log')
    .select('actor_id')
    .where('action', '=', 'request_opened_for')
    .where('subject_id', '=', requestId)
    .executeTakeFirst();
  return logged?.actor_id ?? '';
}

/** Opens a request for the person of an entry, who owns it and is told of it. */
function opening<Input extends { id: string }>(
  kinds: readonly FollowUpKind[],
  open: (tx: Transaction, by: Actor, of: Opening, input: Input) => Promise<Created<RequestRow>>,
) {
  return async (tx: Transaction, coordinator: Actor, id: string, input: Input) => {
    const [earlier] = await readRequests(tx.db, [input.id]);
    if (earlier) return repeatOf(earlier, await openerOf(tx, earlier.id), coordinator.id);
    const locked = await lockEntry(tx, id);
    if (!kinds.includes(locked.entry.kind)) throw new Refusal('wrong_state');

    const result = await open(tx, coordinator, locked, input);
    const { record } = result;
    await recordAudit(tx, coordinator, 'request_opened_for', record.id);
    if (record.user_id !== coordinator.id) {
      await notify(tx, record.user_id, 'request_opened_for_you', record);
    }
    return result;
  };
}

export const repostForOwner = opening(
  ['expired', 'unconfirmed'],
  async (tx, coordinator, { entry, person }, { id }) => {
    const old = await lockRequest(tx, entry.record_id);
    const author = isTakenCall(old) ? coordinator : person;
    if (!author) throw new Refusal('wrong_state');
    return repost(tx, coordinator, old, { id, author, uncapped: true });
  },
);

export const requestForStatus = opening<RequestFromStatus>(
  ['distress'],
  async (tx, _coordinator, { entry, person }, content) => {
    if (!person) throw new Refusal('wrong_state');
    const place = await tx.db
      .selectFrom('statuses')
      .select(['lat', 'lng', 'address'])
      .where('id', '=', entry.record_id)
      .executeTakeFirstOrThrow();
    const input = { ...content, ...place, eventId: entry.event_id ?? undefined };
    return createRequest(tx, { author: person, input, uncapped: true });
  },
);
