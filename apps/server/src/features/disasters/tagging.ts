import { disasterOfPost } from '@relief/domain/disasters/disaster';
import { Refusal } from '@relief/domain/errors';
import type { Point } from '@relief/domain/geo/point';

import type { Queries } from '../../db/engine';
import { presentDisaster } from './commands';

interface Post extends Point {
  eventId?: string | null;
}

/** Loads what it takes to give each of these posts its event, or none. */
export async function loadTagger(
  db: Queries,
  posts: readonly Post[],
): Promise<(post: Post) => string | null | Refusal> {
  const named = [...new Set(posts.flatMap((post) => post.eventId ?? []))];
  const rows = await db
    .selectFrom('disasters')
    .selectAll()
    .where((row) => {
      const isActive = row('ended_at', 'is', null);
      return named.length > 0 ? isActive.or('id', 'in', named) : isActive;
    })
    .execute();
  const disasters = rows.map(presentDisaster);

  return (post) => {
    if (post.eventId && !disasters.some(({ id }) => id === post.eventId))
      return new Refusal('invalid', { field: 'eventId' });
    return disasterOfPost(disasters, post)?.id ?? null;
  };
}

/** A tag that came from the old point follows the pin. One that its author chose stays. */
export async function eventAfterMove(
  db: Queries,
  eventId: string | null,
  from: Point,
  to: Point,
): Promise<string | null> {
  const tag = await loadTagger(db, []);
  const next = tag(from) === eventId ? tag(to) : eventId;
  if (next instanceof Refusal) throw next;
  return next;
}
