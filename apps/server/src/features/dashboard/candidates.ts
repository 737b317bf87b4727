import { bySuitability, lackedFor } from '@relief/domain/dashboard/fit';
import type { Candidate } from '@relief/domain/dashboard/routes';
import { Refusal } from '@relief/domain/errors';
import { distanceKm } from '@relief/domain/geo/point';
import { DISTANCES_KM } from '@relief/domain/limits';
import { HELD_STATES } from '@relief/domain/requests/vocabulary';
import { isStale } from '@relief/domain/responders/responder';

import type { Actor } from '../../auth/actor';
import { keptApartFrom } from '../../auth/blocks';
import type { Queries } from '../../db/engine';
import type { Services } from '../../services';
import { needsOf, readRequests } from '../requests/index';
import { presentResponder } from '../responders/index';

/** Enough that the only boat is not lost behind a crowd of nearer volunteers. */
const CONSIDERED = 500;
const SUGGESTED = 20;

/** The index holds public points, which are up to this far from the exact ones. */
const ROUNDING_KM = 0.1;

function readAvailable(db: Queries, responderIds: string[]) {
  return db
    .selectFrom('responders')
    .innerJoin('users', 'users.id', 'responders.user_id')
    .selectAll('responders')
    .select(['display_name', 'verified'])
    .select((responder) => [
      responder
        .selectFrom('requests')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('requests.responder_id', '=', 'responders.user_id')
        .where('requests.state', 'in', HELD_STATES)
        .as('held'),
      responder
        .selectFrom('assignments')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .whereRef('assignments.responder_id', '=', 'responders.user_id')
        .where('assignments.state', '=', 'pending')
        .as('offered'),
    ])
    .where('responders.user_id', 'in', responderIds)
    .where('status', '=', 'available')
    .execute();
}

async function whoPassed(db: Queries, requestIds: string[]): Promise<Set<string>> {
  const query = db.selectFrom('assignments').select(['responder_id', 'state']);
  const rows = await query.where('request_id', 'in', requestIds).execute();
  const passes = rows.filter(({ state }) => state === 'declined' || state === 'expired');
  return new Set(passes.map((row) => row.responder_id));
}

export async function suggestResponders(
  { database: { read: db }, feed, mapIndex, clock }: Services,
  coordinator: Actor,
  requestIds: string[],
): Promise<Candidate[]> {
  const requests = await readRequests(db, requestIds);
  const [center] = requests;
  if (!center) throw new Refusal('not_found');
  await feed.catchUp();
  const circle = { center, radiusKm: DISTANCES_KM.assignment + ROUNDING_KM };
  const nearIds = mapIndex
    .nearbyResponders(circle, ['available'], { limit: CONSIDERED })
    .map(({ id }) => id)
    .filter((id) => requests.every((request) => request.user_id !== id));
  if (nearIds.length === 0) return [];

  const jobs = requests.map((request) => ({ ...request, needs: needsOf(request) }));
  const passed = await whoPassed(db, requestIds);
  const blocked = await Promise.all(requests.map((row) => keptApartFrom(db, row.user_id, nearIds)));
  const candidates = (await readAvailable(db, nearIds)).flatMap((row) => {
    const { lat, lng } = row;
    if (lat === null || lng === null || blocked.some((ids) => ids.has(row.user_id))) return [];
    const responder = presentResponder(row, row, coordinator);
    return {
      responder,
      distanceKm: Math.max(...requests.map((request) => distanceKm({ lat, lng }, request))),
      load: (row.held ?? 0) + (row.offered ?? 0),
      lacks: lackedFor(jobs, responder),
      stale: isStale(row.updated_at, clock()),
      passed: passed.has(responder.id),
    };
  });
  return candidates
    .filter((candidate) => candidate.distanceKm <= DISTANCES_KM.assignment)
    .sort(bySuitability)
    .slice(0, SUGGESTED);
}
