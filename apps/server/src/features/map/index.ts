import { setImmediate } from 'node:timers/promises';

import { WORLD } from '@relief/domain/geo/box';
import { getMapRoute, LAST_MAP_PAGE, listMarkersRoute } from '@relief/domain/map/routes';
import { PAGE_SIZE } from '@relief/domain/paging';

import type { Feature } from '../../feature';
import { MapView } from '../../live/map-index/map-view';
import { MarkerList } from '../../live/map-index/marker-list';
import { pruneChanges } from '../../live/pruning';
import { sendMarkers } from './marker-reply';
import { olderMarkers, reachesPastIndex } from './older-markers';

export const map: Feature = {
  routes(router, services) {
    const { feed, mapIndex } = services;
    const readOlder = olderMarkers(services);

    router.handle(getMapRoute, async ({ query, reply }) => {
      const { bbox = WORLD, zoom = Infinity } = query;
      // Calls that arrive together are all parsed first, while that code is still in the processor's
      // cache. Each reply is large enough to push it out.
      await setImmediate();
      // Taken first: what changes during the read is then sent again, which does no harm.
      const { cursor } = feed;
      const view = new MapView(bbox, zoom);
      if (reachesPastIndex(query)) await readOlder(bbox, query, (entry) => view.add(entry));
      const { markers, clusters } = view.draw(mapIndex.select(query), mapIndex.now());
      return sendMarkers(reply, markers, { clusters, cursor });
    });

    router.handle(listMarkersRoute, async ({ query, reply }) => {
      const { bbox = WORLD, page } = query;
      const list = new MarkerList(bbox, { offset: page * PAGE_SIZE, limit: PAGE_SIZE });
      if (reachesPastIndex(query)) await readOlder(bbox, query, (entry) => list.add(entry));
      const { markers, total } = list.read(mapIndex.select(query), mapIndex.now());
      const more = page < LAST_MAP_PAGE && total > (page + 1) * PAGE_SIZE;
      const pieces = markers.map(({ json }) => json);
      return sendMarkers(reply, pieces, { total, more });
    });
  },
  timers: [pruneChanges],
};
