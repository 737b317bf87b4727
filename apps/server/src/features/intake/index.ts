import {
  dismissIntakeRoute,
  listIntakeRoute,
  placeIntakeRoute,
} from '@relief/domain/intake/routes';

import { readPage } from '../../db/page';
import type { Feature } from '../../feature';
import { viewRequest } from '../requests/index';
import { dismissEntry, placeEntry } from './commands';
import { presentEntry } from './entries';
import { withLiveRequests } from './live-requests';

export { queueMessage } from './queue-message';
export { takeCalls, type LoggedCall } from './take-calls';

/** Entries belong to no account, so they outlive the coordinator who imported them. */
export const intake: Feature = {
  routes(router, { database }) {
    router.handle(listIntakeRoute, async ({ query }) => {
      const waiting = database.read.selectFrom('intake_entries').where('state', '=', 'waiting');
      const ordered = waiting.orderBy('urgency_rank', 'desc').orderBy('written_at').orderBy('id');
      const { rows, more } = await readPage(ordered.selectAll(), query.page);
      const { total } = await waiting
        .select(({ fn }) => fn.countAll<number>().as('total'))
        .executeTakeFirstOrThrow();
      return {
        entries: await withLiveRequests(database.read, rows.map(presentEntry)),
        total,
        more,
      };
    });
    router.handle(placeIntakeRoute, async ({ user, params, body }) => {
      const request = await database.write((tx) => placeEntry(tx, user, params.id, body));
      return viewRequest(database.read, request, user);
    });
    router.handle(dismissIntakeRoute, ({ user, params, body }) =>
      database.write((tx) => dismissEntry(tx, user, params.id, body.textsSeen)),
    );
  },
};
