import {
  clearFollowUpRoute,
  confirmCallsRoute,
  listFollowUpsRoute,
  repostFollowUpRoute,
  requestFromStatusRoute,
} from '@relief/domain/follow-ups/routes';

import type { Actor } from '../../auth/actor';
import type { RequestRow } from '../../db/rows/requests';
import type { Created, Transaction } from '../../db/transaction';
import type { Feature } from '../../feature';
import { viewRequest } from '../requests/index';
import { clearFollowUp, repostForOwner, requestForStatus } from './commands';
import { listDueEntries } from './entries';
import { confirmExpiringCalls } from './expiring-calls';
import { listFollowUps } from './list';
import { followUpReactions } from './watch';

export const followUps: Feature = {
  routes(router, { database }) {
    async function open(user: Actor, command: (tx: Transaction) => Promise<Created<RequestRow>>) {
      const { record, created } = await database.write(command);
      return { record: await viewRequest(database.read, record, user), created };
    }

    router.handle(listFollowUpsRoute, ({ user, query }) =>
      listFollowUps(database.read, user, query),
    );
    router.handle(confirmCallsRoute, async ({ user }) => ({
      confirmed: await confirmExpiringCalls(database, user),
    }));
    router.handle(clearFollowUpRoute, ({ user, params }) =>
      database.write((tx) => clearFollowUp(tx, user, params.id)),
    );
    router.create(repostFollowUpRoute, ({ user, params, body }) =>
      open(user, (tx) => repostForOwner(tx, user, params.id, body)),
    );
    router.create(requestFromStatusRoute, ({ user, params, body }) =>
      open(user, (tx) => requestForStatus(tx, user, params.id, body)),
    );
  },
  timers: [listDueEntries],
  reactions: followUpReactions,
};
