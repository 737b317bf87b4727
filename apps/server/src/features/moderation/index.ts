import {
  blockRoute,
  dismissReportRoute,
  getSubjectRoute,
  listBlocksRoute,
  listHiddenPostsRoute,
  listReportsRoute,
  reportRoute,
  setHiddenRoute,
  suspendReportedRoute,
  unblockRoute,
} from '@relief/domain/moderation/routes';

import type { Feature } from '../../feature';
import { blockUser, describeSubject, listBlocks, unblockUser } from './blocks';
import { eraseModeration } from './erase';
import { listHiddenRepost, setHidden } from './hiding';
import { listCases, listHiddenPosts } from './queue';
import { closeCases, dismissCase, fileReport, suspendReported } from './reports';

export { blockUser } from './blocks';
export { setHidden } from './hiding';
export { fileReport } from './reports';

export const moderation: Feature = {
  routes(router, { database }) {
    router.handle(getSubjectRoute, ({ user, query }) =>
      describeSubject(database.read, user, query),
    );
    router.handle(reportRoute, ({ user, body }) =>
      database.write((tx) => fileReport(tx, user, body)),
    );
    router.handle(listReportsRoute, ({ user, query }) =>
      listCases(database.read, user, query.show === 'open', query.page),
    );
    router.handle(dismissReportRoute, ({ user, params, body }) =>
      database.write((tx) => dismissCase(tx, user, params.id, body.reason)),
    );
    router.handle(suspendReportedRoute, ({ user, params, body }) =>
      database.write((tx) => suspendReported(tx, user, params.id, body.reason)),
    );

    router.handle(setHiddenRoute, ({ user, body }) =>
      database.write((tx) => setHidden(tx, user, body)),
    );
    router.handle(listHiddenPostsRoute, ({ query }) => listHiddenPosts(database.read, query.page));

    router.handle(blockRoute, ({ user, body }) =>
      database.write((tx) => blockUser(tx, user, body)),
    );
    router.handle(listBlocksRoute, ({ user, query }) =>
      listBlocks(database.read, user, query.page),
    );
    router.handle(unblockRoute, ({ user, params }) =>
      database.write((tx) => unblockUser(tx, user, params.id)),
    );
  },

  reactions: {
    accountDeleted: eraseModeration,
    async accountChanged(tx, { after }) {
      if (after.suspended) await closeCases(tx, { user_id: after.id }, 'suspended');
    },
    requestChanged: listHiddenRepost,
  },
};
