import { hasRole } from '@relief/domain/accounts/roles';
import {
  assignSeveralRoute,
  dashboardCountsRoute,
  dispatchSheetRoute,
  listCandidatesRoute,
  queueRoute,
} from '@relief/domain/dashboard/routes';
import { Refusal } from '@relief/domain/errors';

import type { Feature } from '../../feature';
import { translatorFor } from '../../http/language';
import { assignRequest } from '../assignments/index';
import { mirrorLiveRequests } from '../requests/index';
import { suggestResponders } from './candidates';
import { readCounts } from './counts';
import { readQueue } from './queue';
import { QueueOrder } from './queue-order';
import { readSheet } from './sheet';

export const dashboard: Feature = {
  routes(router, services) {
    const { database } = services;
    const queueOrder = mirrorLiveRequests(services, () => new QueueOrder());

    router.handle(dashboardCountsRoute, ({ query }) => readCounts(services, query.eventId));
    router.handle(queueRoute, async ({ query }) => readQueue(services, await queueOrder(), query));
    router.handle(listCandidatesRoute, async ({ user, query }) => ({
      candidates: await suggestResponders(services, user, query.requests),
    }));
    router.handle(dispatchSheetRoute, async ({ user, body }) => ({
      lines: await database.write((tx) => readSheet(tx, user, body.requestIds)),
    }));

    router.handle(assignSeveralRoute, async ({ user, body, request }) => {
      const t = translatorFor(request);
      const { responderId } = body;
      const refused = [];
      for (const { id, requestId } of body.assignments) {
        try {
          await database.write((tx) => assignRequest(tx, user, requestId, { id, responderId }));
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          const { code, details } = error;
          refused.push({ requestId, code, message: t(`error.${code}`, details.values) });
        }
      }
      return { refused };
    });
  },
  channel: { prefix: 'coordinators', mayRead: async (_db, user) => hasRole(user, 'coordinator') },
};
