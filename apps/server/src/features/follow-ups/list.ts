import type { listFollowUpsRoute } from '@relief/domain/follow-ups/routes';
import { LIVE_STATES } from '@relief/domain/requests/vocabulary';
import type { ParsedRouteInput, RouteReply } from '@relief/domain/route';

import type { Actor } from '../../auth/actor';
import { People } from '../../auth/people';
import { toIso } from '../../clock';
import type { Queries } from '../../db/engine';
import { readPage } from '../../db/page';
import { readRequests, viewRequests } from '../requests/index';
import { presentStatus } from '../statuses/index';
import { countExpiringCalls } from './expiring-calls';

type Query = ParsedRouteInput<typeof listFollowUpsRoute>['query'];

const ENTRIES_PER_PAGE = 25;

/** A distress status is left out while it is hidden or its author has a live request. */
export function selectListed(db: Queries) {
  return db
    .selectFrom('follow_ups')
    .where('listed', '=', 1)
    .where((entry) => {
      const liveRequest = entry
        .selectFrom('requests')
        .select('requests.id')
        .whereRef('requests.user_id', '=', 'follow_ups.user_id')
        .where('requests.state', 'in', LIVE_STATES)
        .where('for_someone_else', '=', 0);
      const shownStatus = entry
        .selectFrom('statuses')
        .select('statuses.id')
        .whereRef('statuses.id', '=', 'follow_ups.record_id')
        .where('statuses.hidden', '=', 0);
      const isUnanswered = entry.not(entry.exists(liveRequest)).and(entry.exists(shownStatus));
      return entry('kind', '!=', 'distress').or(isUnanswered);
    });
}

async function viewStatuses(db: Queries, ids: string[], user: Actor) {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('statuses').selectAll().where('id', 'in', ids).execute();
  const people = await People.load(
    db,
    rows.map((row) => row.user_id),
  );
  return rows.map((row) => presentStatus(row, people, user));
}

export async function listFollowUps(
  db: Queries,
  user: Actor,
  { eventId, about, page }: Query,
): Promise<RouteReply<typeof listFollowUpsRoute>> {
  let chosen = selectListed(db);
  if (eventId) chosen = chosen.where('event_id', '=', eventId);
  if (about) chosen = chosen.where('record_id', '=', about);
  const counting = chosen.select(({ fn }) => fn.countAll<number>().as('total'));
  const { total } = await counting.executeTakeFirstOrThrow();
  const ordered = chosen.selectAll().orderBy('rank', 'desc').orderBy('since').orderBy('id');
  const { rows, more } = await readPage(ordered, page, ENTRIES_PER_PAGE);

  const recordIds = rows.map((row) => row.record_id);
  const requests = await viewRequests(db, await readRequests(db, recordIds), user);
  const statuses = await viewStatuses(db, recordIds, user);
  const entries = rows.map(({ id, kind, since, record_id: recordId }) => ({
    id,
    kind,
    since: toIso(since),
    ...(kind === 'distress'
      ? { status: statuses.find((status) => status.id === recordId) }
      : { request: requests.find((request) => request.id === recordId) }),
  }));
  return { entries, total, more, expiringCalls: await countExpiringCalls(db) };
}
