import { filterQuery } from '@relief/client/map/map-query';
import { boxContains, type Box } from '@relief/domain/geo/box';
import { SECOND } from '@relief/domain/limits';
import type { Marker } from '@relief/domain/live/change';
import { ALL_MAPS_CHANNEL } from '@relief/domain/live/channels';
import type { MapFilter } from '@relief/domain/map/filter';
import { LAST_MAP_PAGE, listMarkersRoute } from '@relief/domain/map/routes';
import { isLive, urgencyRank } from '@relief/domain/requests/vocabulary';
import { useMemo, useState } from 'react';

import type { useLiveMap } from '../../data/useLiveMap';
import { useRouteQuery } from '../../data/useRouteQuery';

export type LiveMapData = ReturnType<typeof useLiveMap>;

const REFRESH_MILLISECONDS = 5 * SECOND;

function rankOf({ state, urgency }: Marker): number {
  return urgency && isLive(state) ? urgencyRank(urgency) : -1;
}

function mostUrgentFirst(one: Marker, other: Marker): number {
  return rankOf(other) - rankOf(one) || Date.parse(other.at) - Date.parse(one.at);
}

/**
 * The markers in a box, as rows. They are the map's own while it holds each one; once the server
 * has clustered some, they come from the server a page at a time.
 */
export function useMarkerList(live: LiveMapData, box: Box, filter: MapFilter) {
  const scope = { ...filterQuery(filter), bbox: box.join(',') };
  const scopeKey = JSON.stringify(scope);
  const [turned, setTurned] = useState({ scopeKey, page: 0 });
  const page = turned.scopeKey === scopeKey ? turned.page : 0;
  const paged = live.clusters.length > 0;
  const pages = useRouteQuery(
    listMarkersRoute,
    { query: { ...scope, page } },
    {
      enabled: paged,
      keepPrevious: true,
      live: { channel: ALL_MAPS_CHANNEL, box, throttleMs: REFRESH_MILLISECONDS },
    },
  );
  const held = useMemo(
    () => live.markers.filter((marker) => boxContains(box, marker)).sort(mostUrgentFirst),
    [live.markers, box],
  );

  if (!paged || (pages.failure && held.length > 0)) {
    return { rows: held, total: held.length, query: live, isReady: live.updatedAt !== undefined };
  }
  return {
    rows: pages.data?.markers ?? [],
    total: pages.data?.total ?? 0,
    query: pages,
    isReady: pages.data !== undefined,
    paging: {
      page,
      more: Boolean(pages.data?.more) && page < LAST_MAP_PAGE,
      turnTo: (next: number) => setTurned({ scopeKey, page: next }),
    },
  };
}

export type MarkerListData = ReturnType<typeof useMarkerList>;
