import {
  closeDisasterRoute,
  createDisasterRoute,
  listDisastersRoute,
} from '@relief/domain/disasters/routes';
import { sql } from 'kysely';

import type { Feature } from '../../feature';
import { closeDisaster, createDisaster, presentDisaster } from './commands';

export { closeDisaster, createDisaster, readDisaster } from './commands';
export { eventAfterMove, loadTagger } from './tagging';

export const disasters: Feature = {
  routes(router, { database }) {
    router.handle(listDisastersRoute, async () => {
      const rows = await database.read
        .selectFrom('disasters')
        .selectAll()
        .orderBy(sql`ended_at is not null`)
        .orderBy('started_at', 'desc')
        .orderBy('id')
        .execute();
      return { events: rows.map(presentDisaster) };
    });
    router.create(createDisasterRoute, ({ user, body }) =>
      database.write((tx) => createDisaster(tx, user, body)),
    );
    router.handle(closeDisasterRoute, ({ user, params }) =>
      database.write((tx) => closeDisaster(tx, user, params.id)),
    );
  },
};
