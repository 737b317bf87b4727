import type { Relative } from '@relief/domain/family/routes';

import type { Actor } from '../../auth/actor';
import { keptApartFrom } from '../../auth/blocks';
import { People } from '../../auth/people';
import type { Services } from '../../services';
import { presentStatus } from '../statuses/index';
import { readFollows } from './follows';

/**
 * Up to 500 users by id, each with the status that the public sees, whoever asks. It leaves out
 * those who are suspended, and those whom a block keeps apart from the viewer.
 */
export async function viewRelatives(
  { database: { read: db }, geocoder }: Services,
  userIds: readonly string[],
  viewer: Actor | null,
): Promise<Map<string, Relative>> {
  if (userIds.length === 0) return new Map();
  const [users, statuses, people, follows, apart] = await Promise.all([
    db
      .selectFrom('users')
      .leftJoin('listings', 'listings.user_id', 'users.id')
      .select(['users.id', 'display_name', 'listings.name'])
      .where('users.id', 'in', userIds)
      .where('suspended', '=', 0)
      .execute(),
    db
      .selectFrom('statuses')
      .selectAll()
      .where('user_id', 'in', userIds)
      .where('replaced_at', 'is', null)
      .execute(),
    People.load(db, userIds),
    viewer ? readFollows(db, { follower_id: viewer.id }) : [],
    viewer ? keptApartFrom(db, viewer.id, userIds) : new Set(),
  ]);
  const relatives = new Map<string, Relative>();
  for (const { id, name, display_name } of users.filter((user) => !apart.has(user.id))) {
    const row = statuses.find((status) => status.user_id === id && !status.hidden);
    const status = row ? presentStatus(row, people, null) : null;
    relatives.set(id, {
      name: name ?? display_name,
      status,
      town: (status && geocoder.nearestTown(status)?.label) ?? null,
      mine: id === viewer?.id,
      followId: follows.find((follow) => follow.user_id === id)?.id ?? null,
    });
  }
  return relatives;
}
