import { actingType } from '@relief/domain/accounts/roles';
import type { Person } from '@relief/domain/accounts/user';
import { english } from '@relief/domain/messages/en/index';

import { chunks } from '../db/chunks';
import type { Queries } from '../db/engine';
import { ACTOR_COLUMNS, toActor, type Actor } from './actor';

/** The users that one reply names. */
export class People {
  private readonly former = new Set<string>();
  private readonly known = new Map<string, Actor>();

  static of(actor: Actor): People {
    const people = new People();
    people.known.set(actor.id, actor);
    return people;
  }

  static async load(db: Queries, userIds: readonly (string | null)[]): Promise<People> {
    const people = new People();
    for (const ids of chunks([...new Set(userIds)].filter((id) => id !== null))) {
      const query = db.selectFrom('users').select([...ACTOR_COLUMNS, 'deleted']);
      for (const row of await query.where('id', 'in', ids).execute()) {
        people.known.set(row.id, toActor(row));
        if (row.deleted) people.former.add(row.id);
      }
    }
    return people;
  }

  /** `nameless` is for a faded post. */
  person(userId: string, nameless = false): Person {
    const user = this.known.get(userId);
    const userType = user ? actingType(user) : 'citizen';
    if (!user || this.former.has(userId)) {
      return { displayName: english['user.former'], userType, former: true };
    }
    return { displayName: nameless ? '' : user.displayName, userType, former: false };
  }

  isVerified(userId: string): boolean {
    return this.known.get(userId)?.verified ?? false;
  }
}
