import { Refusal } from '@relief/domain/errors';
import {
  getStatusRoute,
  listMyStatusesRoute,
  postStatusRoute,
} from '@relief/domain/statuses/routes';
import { sql } from 'kysely';

import { People } from '../../auth/people';
import { readPage } from '../../db/page';
import type { Feature } from '../../feature';
import { eraseStatuses, fadeStatuses, postStatus, selectStatuses } from './commands';
import { statusMarkers } from './markers';
import { presentStatus, seesPrivateStatus } from './view';

export { changeStatus, postStatus, readCurrentStatus } from './commands';
export { presentStatus, seesPrivateStatus } from './view';

export const statuses: Feature = {
  routes(router, { database }) {
    router.create(postStatusRoute, async ({ user, body }) => {
      const { record, created } = await database.write((tx) => postStatus(tx, user, body));
      return { record: presentStatus(record, People.of(user), user), created };
    });

    router.handle(getStatusRoute, async ({ user, params }) => {
      const row = await selectStatuses(database.read)
        .where('id', '=', params.id)
        .executeTakeFirst();
      if (!row || (row.hidden && !seesPrivateStatus(row, user))) throw new Refusal('not_found');
      return presentStatus(row, await People.load(database.read, [row.user_id]), user);
    });

    router.handle(listMyStatusesRoute, async ({ user, query }) => {
      const own = selectStatuses(database.read)
        .where('user_id', '=', user.id)
        .orderBy('written_at', 'desc')
        .orderBy(sql`replaced_at is not null`)
        .orderBy('id');
      const { rows, more } = await readPage(own, query.page);
      return { statuses: rows.map((row) => presentStatus(row, People.of(user), user)), more };
    });
  },
  timers: [fadeStatuses],
  reactions: { accountDeleted: eraseStatuses },
  markers: statusMarkers,
};
