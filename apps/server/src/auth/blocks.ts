import { Refusal, type ErrorCode } from '@relief/domain/errors';

import type { Queries } from '../db/engine';

/** A block keeps two users apart in both directions, whichever of them made it. */
function selectBlocksOf(db: Queries, userId: string, otherIds: readonly string[]) {
  return db
    .selectFrom('blocks')
    .select(['blocker_id', 'blocked_id'])
    .where((block) =>
      block.or([
        block('blocker_id', '=', userId).and('blocked_id', 'in', otherIds),
        block('blocked_id', '=', userId).and('blocker_id', 'in', otherIds),
      ]),
    );
}

/** Those of the others who have blocked this user, or whom this user has blocked. */
export async function keptApartFrom(
  db: Queries,
  userId: string,
  otherIds: readonly string[],
): Promise<Set<string>> {
  const blocks = otherIds.length > 0 ? await selectBlocksOf(db, userId, otherIds).execute() : [];
  return new Set(
    blocks.map((row) => (row.blocker_id === userId ? row.blocked_id : row.blocker_id)),
  );
}

/**
 * The one who made the block is reminded of it. The other gets `disguise`, a refusal that the same
 * call also gives for ordinary reasons.
 */
export async function requireNoBlock(
  db: Queries,
  actorId: string,
  otherId: string,
  disguise: ErrorCode,
): Promise<void> {
  const blocks = await selectBlocksOf(db, actorId, [otherId]).execute();
  if (blocks.some((row) => row.blocker_id === actorId)) throw new Refusal('blocked_by_you');
  if (blocks.length > 0) throw new Refusal(disguise);
}
