import { actingType } from '@relief/domain/accounts/roles';
import { Refusal } from '@relief/domain/errors';
import { publicPoint } from '@relief/domain/geo/point';
import { CAPS } from '@relief/domain/limits';
import type { NewRequest } from '@relief/domain/requests/routes';

import type { Actor } from '../../auth/actor';
import { writtenTime } from '../../clock';
import { toFlag } from '../../db/rows/core';
import type { RequestRow } from '../../db/rows/requests';
import type { Created, Transaction } from '../../db/transaction';
import { loadTagger } from '../disasters/index';
import { unusedReferences } from './references';
import { isTakenCall, requestMarker, timerOf } from './rows';

export interface Submission {
  author: Actor;
  input: NewRequest;
  /** The closed request that this one repeats. */
  repostOf?: RequestRow;
  /** For "help did not arrive", which must never be refused. */
  uncapped?: boolean;
  /** One that the person was given before the request existed. */
  reference?: string | null;
}

type CreateResult = Created<RequestRow> | Refusal;

function newRow(submission: Submission, reference: string, eventId: string | null, now: number) {
  const { author, input, repostOf } = submission;
  const shown = publicPoint(input);
  const writtenAt = writtenTime(input.writtenAt, now);
  const row: RequestRow = {
    id: input.id,
    reference,
    user_id: author.id,
    author_type: actingType(author),
    event_id: eventId,
    state: 'open',
    category: input.category,
    urgency: input.urgency,
    headcount: input.headcount,
    description: input.description,
    public_lat: shown.lat,
    public_lng: shown.lng,
    lat: input.lat,
    lng: input.lng,
    address: input.address ?? null,
    private_details: input.privateDetails ?? null,
    needs: JSON.stringify(input.needs ?? []),
    for_someone_else: toFlag(Boolean(input.onBehalfOf)),
    behalf_name: input.onBehalfOf?.name ?? null,
    behalf_phone: input.onBehalfOf?.phone ?? null,
    phone_withheld: toFlag(input.phoneWithheld),
    responder_id: null,
    claim_id: null,
    assigned_by: null,
    claimed_at: null,
    closed_at: null,
    closed_by: null,
    cancel_reason: null,
    outcome: null,
    duplicate_of: null,
    repost_of: repostOf?.id ?? null,
    reposted_as: null,
    faded: 0,
    hidden: repostOf?.hidden ?? 0,
    written_at: writtenAt,
    created_at: now,
    updated_at: now,
    waiting_since: repostOf?.waiting_since ?? writtenAt,
    active_at: now,
    progress_at: now,
    warned: 0,
    due_at: null,
    version: 1,
  };
  row.due_at = timerOf(row)?.dueAt ?? null;
  return row;
}

/** Locks the authors, so that the cap holds, and returns those who may still post. */
async function lockAuthors(tx: Transaction, authorIds: string[]): Promise<Set<string>> {
  const query = tx.db.selectFrom('users').select(['id', 'deleted', 'suspended']);
  const rows = await tx.lock(query.where('id', 'in', authorIds).orderBy('id')).execute();
  return new Set(rows.filter((row) => !row.deleted && !row.suspended).map((row) => row.id));
}

function isCapped({ author, input, uncapped }: Submission): boolean {
  const forSomeoneElse = toFlag(Boolean(input.onBehalfOf));
  const takenCall = isTakenCall({
    for_someone_else: forSomeoneElse,
    author_type: actingType(author),
  });
  return !uncapped && !takenCall;
}

/** Open requests by author. Calls that a coordinator took do not count against their own ten. */
async function countOpen(tx: Transaction, authorIds: string[]): Promise<Map<string, number>> {
  if (authorIds.length === 0) return new Map();
  const rows = await tx.db
    .selectFrom('requests')
    .select((select) => ['user_id', select.fn.countAll<number>().as('count')])
    .where('user_id', 'in', authorIds)
    .where('state', '=', 'open')
    .where((row) => row('for_someone_else', '=', 0).or('author_type', '!=', 'coordinator'))
    .groupBy('user_id')
    .execute();
  return new Map(rows.map((row) => [row.user_id, row.count]));
}

const authorIdsOf = (submissions: Submission[]) => [
  ...new Set(submissions.map(({ author }) => author.id)),
];

/**
 * Creates up to 500 requests in a fixed number of statements, with one result for each. Every
 * request comes through here: from the API, the lite pages, reposts and imports.
 */
export async function createRequests(
  tx: Transaction,
  submissions: Submission[],
): Promise<CreateResult[]> {
  if (submissions.length === 0) return [];
  const inputs = submissions.map(({ input }) => input);
  const activeAuthors = await lockAuthors(tx, authorIdsOf(submissions));
  const ids = inputs.map(({ id }) => id);
  const repeats = await tx.db.selectFrom('requests').selectAll().where('id', 'in', ids).execute();
  const existing = new Map(repeats.map((row) => [row.id, row]));
  const openCounts = await countOpen(tx, authorIdsOf(submissions.filter(isCapped)));
  const tag = await loadTagger(tx.db, inputs);
  const references = await unusedReferences(tx, submissions.length);

  const fresh: RequestRow[] = [];
  const results = submissions.map((submission, index): CreateResult => {
    const { author, input } = submission;
    if (!activeAuthors.has(author.id)) return new Refusal('unauthorized');
    const repeat = existing.get(input.id);
    if (repeat) {
      return repeat.user_id === author.id
        ? { record: repeat, created: false }
        : new Refusal('id_taken');
    }
    const eventId = tag(input);
    if (eventId instanceof Refusal) return eventId;
    if (isCapped(submission)) {
      const open = openCounts.get(author.id) ?? 0;
      const limit = CAPS.openRequestsPerUser;
      if (open >= limit) return new Refusal('too_many_open_requests', { values: { limit } });
      openCounts.set(author.id, open + 1);
    }
    const row = newRow(
      submission,
      submission.reference ?? references[index] ?? '',
      eventId,
      tx.now,
    );
    existing.set(row.id, row);
    fresh.push(row);
    tx.publish.marker(requestMarker(row));
    return { record: row, created: true };
  });

  if (fresh.length > 0) await tx.db.insertInto('requests').values(fresh).execute();
  return results;
}

export async function createRequest(
  tx: Transaction,
  submission: Submission,
): Promise<Created<RequestRow>> {
  const [result = new Refusal('internal')] = await createRequests(tx, [submission]);
  if (result instanceof Refusal) throw result;
  return result;
}
