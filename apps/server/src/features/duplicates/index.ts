import { callbackKey } from '@relief/domain/duplicates/callback-key';
import {
  keepBothRoute,
  listDuplicatesRoute,
  nearbySimilarRoute,
  sameCallbackRoute,
} from '@relief/domain/duplicates/routes';
import { publicPoint } from '@relief/domain/geo/point';
import { CAPS, DISTANCES_KM } from '@relief/domain/limits';
import { LIVE_STATES, URGENCIES } from '@relief/domain/requests/vocabulary';

import type { Actor } from '../../auth/actor';
import type { Queries } from '../../db/engine';
import { slicePage } from '../../db/page';
import type { Feature } from '../../feature';
import {
  mirrorLiveRequests,
  readRequest,
  readRequests,
  viewRequests,
  type MirroredRequest,
} from '../requests/index';
import { keepRequests, whichAreKept } from './kept';
import { PairFinder } from './pair-finder';

const PAIRS_PER_PAGE = 25;

function pairingView(db: Queries) {
  const finder = new PairFinder();
  return {
    finder,
    remove: (id: string) => finder.remove(id),
    async add(rows: MirroredRequest[]) {
      const kept = await whichAreKept(
        db,
        rows.map((row) => row.id),
      );
      for (const row of rows) finder.add(row, kept.has(row.id));
    },
  };
}

export const duplicates: Feature = {
  routes(router, services) {
    const { database, mapIndex } = services;
    const db = database.read;
    const pairing = mirrorLiveRequests(services, () => pairingView(db));
    const view = async (ids: string[], user: Actor | null) => {
      // The index may not have heard yet that one was hidden.
      const rows = (await readRequests(db, ids)).filter((row) => !row.hidden);
      return viewRequests(db, rows, user);
    };

    router.handle(nearbySimilarRoute, async ({ user, query }) => {
      const circle = { center: publicPoint(query), radiusKm: DISTANCES_KM.similarRequest };
      const similar = { states: LIVE_STATES, category: [query.category] };
      const slice = { limit: CAPS.similarRequests };
      const ids = URGENCIES.flatMap((urgency) =>
        mapIndex.nearbyRequests(circle, { ...similar, urgency: [urgency] }, slice),
      )
        .sort((one, other) => one.distanceKm - other.distanceKm)
        .map(({ id }) => id);
      return { requests: await view(ids.slice(0, slice.limit), user) };
    });

    router.handle(sameCallbackRoute, async ({ user, body }) => {
      const key = callbackKey(body.phone);
      const ids = key ? (await pairing()).finder.withCallback(key) : [];
      return { requests: await view(ids.slice(0, CAPS.similarRequests), user) };
    });

    router.handle(listDuplicatesRoute, async ({ user, query }) => {
      const all = (await pairing()).finder.list(query.eventId);
      const { rows, more } = slicePage(all, query.page, PAIRS_PER_PAGE);
      const ids = new Set(rows.flatMap(({ survivor, duplicate }) => [survivor.id, duplicate.id]));
      const requests = new Map((await view([...ids], user)).map((each) => [each.id, each]));
      const pairs = rows.flatMap(({ reason, ...pair }) => {
        const survivor = requests.get(pair.survivor.id);
        const duplicate = requests.get(pair.duplicate.id);
        return survivor && duplicate ? { survivor, duplicate, reason } : [];
      });
      return { pairs, total: all.length, more };
    });

    router.handle(keepBothRoute, ({ body }) =>
      database.write(async (tx) => {
        for (const id of body.requestIds) await readRequest(tx.db, id);
        await keepRequests(tx, body.requestIds);
      }),
    );
  },

  reactions: {
    /** A repost undoes a merge, so the same pair is not proposed again. */
    async requestChanged(tx, { before, after }) {
      if (before.duplicate_of && after.reposted_as && !before.reposted_as) {
        await keepRequests(tx, [before.duplicate_of, after.reposted_as]);
      }
    },
  },
};
