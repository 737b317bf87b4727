import {
  cancelRequestRoute,
  checkInRequestRoute,
  claimRequestRoute,
  confirmRequestRoute,
  createRequestRoute,
  editRequestRoute,
  enRouteRequestRoute,
  fulfilRequestRoute,
  getContactRoute,
  getRequestRoute,
  listContactReadingsRoute,
  listMyClaimsRoute,
  listMyRequestsRoute,
  releaseRequestRoute,
  reportOutcomeRoute,
  repostRequestRoute,
  sendCrewRoute,
} from '@relief/domain/requests/routes';

import type { Actor } from '../../auth/actor';
import { People } from '../../auth/people';
import { coalesce } from '../../db/coalesce';
import { readPage } from '../../db/page';
import type { RequestRow } from '../../db/rows/requests';
import type { Created, Transaction } from '../../db/transaction';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { claimRequest, selectHeldRequests } from './claim';
import { listContactReadings, readContact } from './contact';
import { createRequests, type Submission } from './create';
import { editRequest } from './edit';
import { reportOutcome, repostRequest } from './repost';
import { readRequest, selectOwnRequests } from './rows';
import {
  cancelRequest,
  checkIn,
  confirmRequest,
  fulfilRequest,
  markEnRoute,
  releaseRequest,
  sendCrew,
} from './steps';
import { presentRequest, requireVisible, viewRequest, viewRequests } from './view';

const PLAIN_STEPS = [
  [sendCrewRoute, sendCrew],
  [enRouteRequestRoute, markEnRoute],
  [fulfilRequestRoute, fulfilRequest],
  [checkInRequestRoute, checkIn],
  [releaseRequestRoute, releaseRequest],
  [confirmRequestRoute, confirmRequest],
] as const;

export function registerRequestWrites(router: Router, { database }: Services): void {
  const submit = coalesce<Submission, Created<RequestRow>>((submissions) =>
    database.write((tx) => createRequests(tx, submissions)),
  );
  const run = async (user: Actor, command: (tx: Transaction) => Promise<RequestRow>) =>
    viewRequest(database.read, await database.write(command), user);

  router.create(createRequestRoute, async ({ user, body }) => {
    const { record: row, created } = await submit({ author: user, input: body });
    // A new request has no history and names nobody else, so its reply needs no query.
    const record = created
      ? presentRequest(row, [], People.of(user), user)
      : await viewRequest(database.read, row, user);
    return { record, created };
  });
  router.create(repostRequestRoute, async ({ user, params, body }) => {
    const result = await database.write((tx) => repostRequest(tx, user, params.id, body.id));
    return { ...result, record: await viewRequest(database.read, result.record, user) };
  });
  router.handle(claimRequestRoute, ({ user, params }) =>
    run(user, (tx) => claimRequest(tx, user, params.id)),
  );
  for (const [route, command] of PLAIN_STEPS) {
    router.handle(route, ({ user, params, body }) =>
      run(user, (tx) => command(tx, user, params.id, body)),
    );
  }
  router.handle(editRequestRoute, ({ user, params, body }) =>
    run(user, (tx) => editRequest(tx, user, params.id, body)),
  );
  router.handle(cancelRequestRoute, ({ user, params, body }) =>
    run(user, (tx) => cancelRequest(tx, user, params.id, body)),
  );
  router.handle(reportOutcomeRoute, ({ user, params, body }) =>
    run(user, (tx) => reportOutcome(tx, user, params.id, body.outcome)),
  );
}

export function registerRequestReads(router: Router, { database }: Services): void {
  router.handle(getRequestRoute, async ({ user, params }) => {
    const row = await readRequest(database.read, params.id);
    requireVisible(row, user);
    return viewRequest(database.read, row, user);
  });
  router.handle(getContactRoute, ({ user, params }) =>
    database.write((tx) => readContact(tx, user, params.id)),
  );
  router.handle(listContactReadingsRoute, async ({ user, params }) => ({
    readings: await listContactReadings(database.read, user, params.id),
  }));
  router.handle(listMyRequestsRoute, async ({ user, query }) => {
    const own = selectOwnRequests(database.read, user.id);
    const { rows, more } = await readPage(own, query.page);
    return { requests: await viewRequests(database.read, rows, user), more };
  });
  router.handle(listMyClaimsRoute, async ({ user }) => {
    const rows = await selectHeldRequests(database.read, user.id).orderBy('claimed_at').execute();
    return { requests: await viewRequests(database.read, rows, user) };
  });
}
