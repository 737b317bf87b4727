import type { Feature } from '../../feature';
import { endFollows, notifyFollowers } from './follows';
import { registerFinding, registerSharing } from './routes';
import { revokeLink, unlistName } from './sharing';

export { follow } from './follows';
export { listName, makeLink, revokeLink, unlistName } from './sharing';

export const family: Feature = {
  routes(router, services) {
    registerSharing(router, services);
    registerFinding(router, services);
  },

  reactions: {
    statusPosted: notifyFollowers,
    async userBlocked(tx, { blocker, blockedId }) {
      await endFollows(tx, { user_id: blocker.id, follower_id: blockedId });
      await endFollows(tx, { user_id: blockedId, follower_id: blocker.id });
    },
    async accountDeleted(tx, { user }) {
      await unlistName(tx, user.id);
      await revokeLink(tx, user.id);
      await endFollows(tx, { follower_id: user.id });
    },
  },
};
