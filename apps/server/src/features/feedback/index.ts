import { listFeedbackRoute, sendFeedbackRoute } from '@relief/domain/feedback/routes';

import { lockActor } from '../../auth/actor';
import { toIso } from '../../clock';
import { readPage } from '../../db/page';
import { repeatOf } from '../../db/repeat';
import type { Feature } from '../../feature';
import { recordAudit } from '../audit/index';

export const feedback: Feature = {
  routes(router, { database }) {
    router.create(sendFeedbackRoute, ({ user, body }) =>
      database.write(async (tx) => {
        const userId = user && (await lockActor(tx, user)).id;
        const record = { id: body.id };
        const query = tx.db.selectFrom('feedback').select('user_id').where('id', '=', body.id);
        const earlier = await query.executeTakeFirst();
        if (earlier) return repeatOf(record, earlier.user_id, userId);
        await tx.db
          .insertInto('feedback')
          .values({ ...body, user_id: userId, created_at: tx.now })
          .execute();
        return { record, created: true };
      }),
    );

    router.handle(listFeedbackRoute, async ({ user, query }) => {
      await database.write((tx) => recordAudit(tx, user, 'feedback_read'));
      const newest = database.read
        .selectFrom('feedback')
        .leftJoin('users', 'users.id', 'feedback.user_id')
        .select(['feedback.id', 'kind', 'body', 'feedback.created_at', 'users.name'])
        .orderBy('feedback.created_at', 'desc')
        .orderBy('feedback.id');
      const { rows, more } = await readPage(newest, query.page);
      const entries = rows.map(({ id, kind, body, name, created_at: createdAt }) => ({
        id,
        kind,
        body,
        sender: name === null ? null : { name },
        createdAt: toIso(createdAt),
      }));
      return { feedback: entries, more };
    });
  },

  reactions: {
    async accountDeleted({ db }, { user }) {
      await db.deleteFrom('feedback').where('user_id', '=', user.id).execute();
    },
  },
};
