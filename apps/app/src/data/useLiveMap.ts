import { LiveMap, NOTHING_YET } from '@relief/client/map/live-map';
import { snapToTiles, type MapView } from '@relief/client/map/map-query';
import { Throttle } from '@relief/client/time/throttle';
import type { Box } from '@relief/domain/geo/box';
import type { MapFilter } from '@relief/domain/map/filter';
import { startTransition, useCallback, useEffect, useRef, useState } from 'react';

import { useT } from '../i18n/useT';
import { toFailure } from './result';
import { useClient } from './useClient';
import { useConnection } from './useConnection';

/** The first change is drawn at once. Those that follow within this time are drawn together. */
const REDRAW_MS = 500;

/**
 * The markers in and around a box, kept current. While a new view loads the last one stays, and
 * with no connection the device's copy is shown as `isStale`.
 */
export function useLiveMap(box: Box | null, zoom: number, filter: MapFilter) {
  const t = useT();
  const client = useClient();
  const { online } = useConnection();
  const [state, setState] = useState(NOTHING_YET);
  const [loadedView, setLoadedView] = useState<string | null>(null);
  const map = useRef<LiveMap>(undefined);
  const view = box && JSON.stringify(snapToTiles({ box, zoom, filter }));

  useEffect(() => {
    if (!view) return undefined;
    const isFirstView = !map.current;
    const current = new LiveMap(client, JSON.parse(view) as MapView);
    map.current = current;
    // In slices, between which a gesture or a key is answered.
    const draw = () =>
      startTransition(() => {
        setState(current.store.getState());
        setLoadedView(view);
      });
    const redraw = new Throttle(client.clock, REDRAW_MS, draw);
    const unsubscribe = current.store.subscribe((next, last) => {
      // Between two live views, a glimpse of an older copy would only flicker.
      if (next.isStale && !next.error && !isFirstView) return;
      if (last.updatedAt === undefined || last.isStale) draw();
      else redraw.request();
    });
    current.start();
    return () => {
      unsubscribe();
      redraw.cancel();
      current.stop();
    };
  }, [client, view]);

  const { markers, clusters, updatedAt, isStale, error } = state;
  return {
    markers,
    clusters,
    total: clusters.reduce((sum, { count }) => sum + count, markers.length),
    updatedAt,
    isLoading: loadedView !== view || (isStale && !error),
    isStale: updatedAt !== undefined && (isStale || error !== undefined || !online),
    failure: error ? toFailure(error, t) : null,
    refetch: useCallback(async () => map.current?.load(), []),
  };
}
