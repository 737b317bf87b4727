import { Refusal } from '@relief/domain/errors';
import { PERIODS } from '@relief/domain/limits';
import { seesPrivateDetails } from '@relief/domain/requests/actions';
import type { HelpRequest, HistoryEntry } from '@relief/domain/requests/request';
import type { Need } from '@relief/domain/requests/vocabulary';

import type { Actor } from '../../auth/actor';
import { People } from '../../auth/people';
import { toIso } from '../../clock';
import type { Queries } from '../../db/engine';
import type { RequestHistoryRow, RequestRow } from '../../db/rows/requests';
import { standingOf } from './rows';

/** Edits and renewals have no end, so a history is shown for this many of the latest changes. */
const VERSIONS_SHOWN = 500;

export function needsOf(row: Pick<RequestRow, 'needs'>): Need[] {
  return JSON.parse(row.needs) as Need[];
}

function privateFields(row: RequestRow): Partial<HelpRequest> {
  return {
    lat: row.lat,
    lng: row.lng,
    address: row.address,
    privateDetails: row.private_details,
    needs: needsOf(row),
    onBehalfOf: row.behalf_name === null ? null : { name: row.behalf_name },
    phoneWithheld: row.phone_withheld === 1,
    responderId: row.responder_id,
    assignedBy: row.assigned_by,
    claimId: row.claim_id,
  };
}

/** The one place that decides what a caller learns of a request. */
export function presentRequest(
  row: RequestRow,
  steps: readonly RequestHistoryRow[],
  people: People,
  user: Actor | null,
): HelpRequest {
  const standing = standingOf(row, user);
  const insider = seesPrivateDetails(standing);
  const withheld = !insider && (row.faded === 1 || row.hidden === 1);
  const author = { ...people.person(row.user_id, withheld), userType: row.author_type };
  const createdAt = toIso(row.created_at);
  const history: HistoryEntry[] = [
    { action: 'created', fromState: null, toState: 'open', actor: author, at: createdAt },
    ...steps.map((step) => ({
      action: step.action,
      fromState: step.from_state,
      toState: step.to_state,
      actor: step.actor_id ? people.person(step.actor_id, withheld) : null,
      at: toIso(step.at),
    })),
  ];

  const request: HelpRequest = {
    id: row.id,
    reference: row.reference,
    state: row.state,
    category: row.category,
    urgency: row.urgency,
    headcount: row.headcount,
    description: withheld ? '' : row.description,
    lat: row.public_lat,
    lng: row.public_lng,
    eventId: row.event_id,
    author,
    forSomeoneElse: row.for_someone_else === 1,
    responder: row.responder_id
      ? {
          ...people.person(row.responder_id, withheld),
          verified: people.isVerified(row.responder_id),
        }
      : null,
    cancelReason: row.cancel_reason,
    outcome: row.outcome,
    // A link to a post that has not faded would give this one its name and place back.
    duplicateOf: withheld ? null : row.duplicate_of,
    repostOf: withheld ? null : row.repost_of,
    repostedAs: withheld ? null : row.reposted_as,
    faded: row.faded === 1,
    hidden: row.hidden === 1,
    writtenAt: toIso(row.written_at),
    createdAt,
    updatedAt: toIso(row.updated_at),
    waitingSince: toIso(row.waiting_since),
    expiresAt: row.state === 'open' ? toIso(row.active_at + PERIODS.requestExpiry) : null,
    version: row.version,
    history,
    standing,
  };
  return insider ? Object.assign(request, privateFields(row)) : request;
}

/** Loads the history and the people of a page of requests, to present each of them. */
export async function loadRequestViewer(
  db: Queries,
  rows: readonly RequestRow[],
  user: Actor | null,
): Promise<(row: RequestRow) => HelpRequest> {
  const changedIds = rows.filter((row) => row.version > 1).map((row) => row.id);
  const steps =
    changedIds.length === 0
      ? []
      : await db
          .selectFrom('request_history')
          .innerJoin('requests', 'requests.id', 'request_id')
          .selectAll('request_history')
          .where('requests.id', 'in', changedIds)
          .where('request_history.version', '>', (row) =>
            row('requests.version', '-', VERSIONS_SHOWN),
          )
          .orderBy('request_history.version')
          .execute();
  const people = await People.load(db, [
    ...rows.flatMap((row) => [row.user_id, row.responder_id]),
    ...steps.map((step) => step.actor_id),
  ]);
  return (row) => {
    const own = steps.filter((step) => step.request_id === row.id && step.version <= row.version);
    return presentRequest(row, own, people, user);
  };
}

export async function viewRequests(
  db: Queries,
  rows: readonly RequestRow[],
  user: Actor | null,
): Promise<HelpRequest[]> {
  return rows.map(await loadRequestViewer(db, rows, user));
}

export async function viewRequest(
  db: Queries,
  row: RequestRow,
  user: Actor | null,
): Promise<HelpRequest> {
  return (await loadRequestViewer(db, [row], user))(row);
}

export function requireVisible(row: RequestRow, user: Actor | null): void {
  if (row.hidden && !seesPrivateDetails(standingOf(row, user))) throw new Refusal('not_found');
}
