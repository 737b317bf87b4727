import { sql } from 'kysely';

import { lockActor, type Actor } from '../../auth/actor';
import type { Database } from '../../db/database';
import type { Queries } from '../../db/engine';
import { confirmRequest } from '../requests/index';

/** Others' writes get their turn between two transactions of this many. */
const CALLS_AT_ONCE = 50;

/** In the very words of the index `expiring_calls`. Any change of state clears `warned`. */
function selectExpiringCalls(db: Queries) {
  return db
    .selectFrom('requests')
    .where(
      sql<boolean>`warned = 1 and for_someone_else = 1 and author_type = 'coordinator' and hidden = 0`,
    );
}

export async function countExpiringCalls(db: Queries): Promise<number> {
  const counting = selectExpiringCalls(db).select(({ fn }) => fn.countAll<number>().as('count'));
  return (await counting.executeTakeFirstOrThrow()).count;
}

/** The soonest first. After a failure halfway, asking again does the rest. */
export async function confirmExpiringCalls(database: Database, actor: Actor): Promise<number> {
  let confirmed = 0;
  for (;;) {
    const count = await database.write(async (tx) => {
      await lockActor(tx, actor);
      const soonest = selectExpiringCalls(tx.db).select('id').orderBy('due_at');
      const calls = await tx.lock(soonest.limit(CALLS_AT_ONCE)).execute();
      for (const { id } of calls) await confirmRequest(tx, actor, id, {});
      return calls.length;
    });
    if (count === 0) return confirmed;
    confirmed += count;
  }
}
