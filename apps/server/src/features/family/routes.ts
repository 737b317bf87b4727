import { Refusal } from '@relief/domain/errors';
import {
  followRoute,
  getSharingRoute,
  listFollowingRoute,
  listNameRoute,
  makeLinkRoute,
  openLinkRoute,
  revokeLinkRoute,
  searchPeopleRoute,
  unfollowRoute,
  unlistNameRoute,
} from '@relief/domain/family/routes';
import { CAPS } from '@relief/domain/limits';

import { dateAccessChange, lockActor } from '../../auth/actor';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { endFollows, findUserId, follow, readFollows } from './follows';
import { findListings } from './name-index';
import { listName, makeLink, readSharing, revokeLink, unlistName } from './sharing';
import { viewRelatives } from './view';

const WITHDRAWALS = [
  [unlistNameRoute, unlistName],
  [revokeLinkRoute, revokeLink],
] as const;

export function registerSharing(router: Router, { database }: Services): void {
  router.handle(getSharingRoute, ({ user }) => readSharing(database.read, user.id));
  router.handle(listNameRoute, ({ user, body }) =>
    database.write((tx) => listName(tx, user, body.name)),
  );
  router.handle(makeLinkRoute, ({ user }) => database.write((tx) => makeLink(tx, user)));
  for (const [route, withdraw] of WITHDRAWALS) {
    router.handle(route, ({ user }) =>
      database.write(async (tx) => {
        await lockActor(tx, user);
        await withdraw(tx, user.id);
        await dateAccessChange(tx, user.id);
      }),
    );
  }
}

export function registerFinding(router: Router, services: Services): void {
  const { database } = services;
  router.handle(searchPeopleRoute, async ({ user, body }) => {
    const found = await findListings(database.read, body.name);
    const shown = found.slice(0, CAPS.namesFound);
    const relatives = await viewRelatives(
      services,
      shown.map((row) => row.user_id),
      user,
    );
    const people = shown.flatMap(({ id, user_id }) => {
      const relative = relatives.get(user_id);
      return relative ? { ...relative, listingId: id } : [];
    });
    return { people, more: found.length > shown.length };
  });
  router.handle(openLinkRoute, async ({ user, body }) => {
    const userId = await findUserId(database.read, body);
    const relative = (await viewRelatives(services, [userId], user)).get(userId);
    if (!relative) throw new Refusal('not_found');
    return relative;
  });

  router.handle(followRoute, ({ user, body }) => database.write((tx) => follow(tx, user, body)));
  router.handle(unfollowRoute, ({ user, params }) =>
    database.write((tx) => endFollows(tx, { id: params.id, follower_id: user.id })),
  );
  router.handle(listFollowingRoute, async ({ user }) => {
    const follows = await readFollows(database.read, { follower_id: user.id });
    const userIds = follows.map((row) => row.user_id);
    const relatives = await viewRelatives(services, userIds, user);
    return { people: userIds.flatMap((id) => relatives.get(id) ?? []) };
  });
}
