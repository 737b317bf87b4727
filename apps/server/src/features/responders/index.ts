import {
  getResponderRoute,
  moveResponderRoute,
  setResponderRoute,
  verifyResponderRoute,
} from '@relief/domain/responders/routes';

import { toFlag } from '../../db/rows/core';
import type { Feature } from '../../feature';
import { changeAccount } from '../accounts/index';
import { recordAudit } from '../audit/index';
import { fadeResponders, moveResponder, retireResponder, setResponder } from './commands';
import { responderMarkers } from './markers';
import { isActiveResponder, viewResponder } from './view';

export { setResponder } from './commands';
export { presentResponder, viewResponder } from './view';

export const responders: Feature = {
  routes(router, { database }) {
    router.handle(setResponderRoute, ({ user, body }) =>
      database.write((tx) => setResponder(tx, user, body)),
    );
    router.handle(moveResponderRoute, ({ user, body }) =>
      database.write((tx) => moveResponder(tx, user, body)),
    );
    router.handle(getResponderRoute, ({ user, params }) =>
      viewResponder(database.read, params.id, user),
    );
    router.handle(verifyResponderRoute, ({ user, params, body }) =>
      database.write(async (tx) => {
        await changeAccount(tx, user, params.id, { verified: toFlag(body.verified) });
        await recordAudit(tx, user, body.verified ? 'verified' : 'unverified', params.id);
        return viewResponder(tx.db, params.id, user);
      }),
    );
  },
  timers: [fadeResponders],

  reactions: {
    async accountChanged(tx, { before, after }) {
      if (isActiveResponder(before) && !isActiveResponder(after)) await retireResponder(tx, after);
    },
    async accountDeleted(tx, { user }) {
      await retireResponder(tx, user);
      await tx.db.deleteFrom('responders').where('user_id', '=', user.id).execute();
    },
  },
  markers: responderMarkers,
};
