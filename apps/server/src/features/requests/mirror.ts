import { setImmediate } from 'node:timers/promises';

import { isLive, LIVE_STATES } from '@relief/domain/requests/vocabulary';

import { chunks } from '../../db/chunks';
import { coalesce } from '../../db/coalesce';
import type { Queries } from '../../db/engine';
import type { Services } from '../../services';

/** SQLite blocks the event loop for one page at a time. */
const ROWS_PER_PAGE = 1000;

/** Past this many unread changes nobody is looking, and the copy is dropped until someone does. */
const MOST_UNREAD = 50_000;

function selectMirrored(db: Queries) {
  return db
    .selectFrom('requests')
    .innerJoin('users', 'users.id', 'requests.user_id')
    .select(['requests.id', 'reference', 'event_id', 'state', 'hidden', 'category', 'urgency'])
    .select(['description', 'private_details', 'address', 'users.display_name', 'behalf_name'])
    .select(['behalf_phone', 'phone_withheld', 'lat', 'lng', 'public_lat', 'public_lng'])
    .select(['waiting_since', 'requests.updated_at']);
}

export type MirroredRequest = Awaited<
  ReturnType<ReturnType<typeof selectMirrored>['executeTakeFirstOrThrow']>
>;

/** Something computed in memory from the requests that are live and not hidden. */
export interface RequestView {
  /** None of them is in the view yet. */
  add(rows: MirroredRequest[]): void | Promise<void>;
  /** It may not be in the view. */
  remove(id: string): void;
}

async function replace(view: RequestView, ids: string[], rows: MirroredRequest[]): Promise<void> {
  for (const id of ids) view.remove(id);
  await view.add(rows.filter((row) => isLive(row.state) && !row.hidden));
}

/** One state at a time, so that each scan walks `requests_by_age` and never touches history. */
async function fill(db: Queries, view: RequestView): Promise<void> {
  for (const state of LIVE_STATES) {
    const first = selectMirrored(db)
      .where('state', '=', state)
      .orderBy('requests.updated_at')
      .orderBy('requests.id')
      .limit(ROWS_PER_PAGE);
    for (let page = first; ; await setImmediate()) {
      const rows = await page.execute();
      await replace(
        view,
        rows.map((row) => row.id),
        rows,
      );
      const last = rows[ROWS_PER_PAGE - 1];
      if (!last) break;
      page = first.where((row) =>
        row(
          row.refTuple('requests.updated_at', 'requests.id'),
          '>',
          row.tuple(last.updated_at, last.id),
        ),
      );
    }
  }
}

/**
 * Returns a function that gives the view, with every answered write in it. The view is built on
 * first use and then rereads only what the feed names, so it adds nothing to the cost of a write.
 * Unlike the map index it holds private fields: only coordinators may get what comes of it.
 */
export function mirrorLiveRequests<View extends RequestView>(
  { database, feed }: Pick<Services, 'database' | 'feed'>,
  createView: () => View,
): () => Promise<View> {
  let copy: { view: View; unread: Set<string> } | undefined;
  const drop = () => void (copy = undefined);

  feed.listen({
    onRestart: drop,
    onChanges(changes) {
      for (const { change } of changes) {
        if (change.type === 'request' || change.type === 'duplicate') copy?.unread.add(change.id);
      }
      if (copy && copy.unread.size > MOST_UNREAD) drop();
    },
  });

  async function refresh(): Promise<View> {
    const isNew = !copy;
    const { view, unread } = (copy ??= { view: createView(), unread: new Set() });
    if (isNew) await fill(database.read, view);
    const changed = [...unread];
    unread.clear();
    for (const ids of chunks(changed)) {
      const rows = await selectMirrored(database.read).where('requests.id', 'in', ids).execute();
      await replace(view, ids, rows);
      await setImmediate();
    }
    return view;
  }

  return coalesce(async (calls: void[]) => {
    await feed.catchUp();
    const view = await refresh().catch((error: unknown) => {
      drop();
      throw error;
    });
    return calls.map(() => view);
  });
}
