import { listNotificationsRoute, markNotificationsReadRoute } from '@relief/domain/inbox/routes';
import { PERIODS } from '@relief/domain/limits';

import { toIso } from '../../clock';
import { readPage } from '../../db/page';
import { pruneRows } from '../../db/prune';
import type { Feature } from '../../feature';

export { notify, notifyAdministrators, notifyUnlessRecent } from './notify';

const pruneNotifications = pruneRows('notifications', (db, now) =>
  db
    .selectFrom('notifications')
    .select('id')
    .where('at', '<', now - PERIODS.notificationKept),
);

export const inbox: Feature = {
  routes(router, { database }) {
    router.handle(listNotificationsRoute, async ({ user, query }) => {
      const own = database.read.selectFrom('notifications').where('user_id', '=', user.id);
      const newest = own.selectAll().orderBy('at', 'desc').orderBy('id');
      const { rows, more } = await readPage(newest, query.page);
      const { unread } = await own
        .select((select) => select.fn.countAll<number>().as('unread'))
        .where('read', '=', 0)
        .executeTakeFirstOrThrow();
      const notifications = rows.map((row) => ({
        id: row.id,
        kind: row.kind,
        subjectId: row.subject_id,
        reference: row.reference,
        read: row.read === 1,
        at: toIso(row.at),
      }));
      return { notifications, unread, more };
    });

    router.handle(markNotificationsReadRoute, async ({ user }) => {
      await database.write((tx) =>
        tx.db
          .updateTable('notifications')
          .set({ read: 1 })
          .where('user_id', '=', user.id)
          .where('read', '=', 0)
          .execute(),
      );
    });
  },

  timers: [pruneNotifications],

  channel: { prefix: 'user', mayRead: async (_db, user, id) => user.id === id },

  reactions: {
    async accountDeleted(tx, { user }) {
      await tx.db.deleteFrom('notifications').where('user_id', '=', user.id).execute();
    },
  },
};
