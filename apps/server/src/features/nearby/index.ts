import { roundTo } from '@relief/domain/geo/point';
import { LAST_MAP_PAGE, listNearbyRequestsRoute } from '@relief/domain/map/routes';
import { PAGE_SIZE } from '@relief/domain/paging';

import type { Feature } from '../../feature';

export const nearby: Feature = {
  routes(router, { mapIndex }) {
    router.handle(listNearbyRequestsRoute, ({ query: { lat, lng, radiusKm, category, page } }) => {
      const found = mapIndex.nearbyRequests(
        { center: { lat, lng }, radiusKm },
        { category },
        { offset: page * PAGE_SIZE, limit: PAGE_SIZE + 1 },
      );
      const requests = found.slice(0, PAGE_SIZE);
      for (const request of requests) request.distanceKm = roundTo(request.distanceKm, 3);
      return { requests, more: page < LAST_MAP_PAGE && found.length > PAGE_SIZE };
    });
  },
};
