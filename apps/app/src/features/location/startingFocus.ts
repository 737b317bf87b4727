import { listDisastersRoute } from '@relief/domain/disasters/routes';
import { roundTo } from '@relief/domain/geo/point';
import { MINUTE } from '@relief/domain/limits';
import { createContext, use } from 'react';

import { usePreference } from '../../data/usePreference';
import { useRouteQuery } from '../../data/useRouteQuery';
import type { Camera } from '../../platform/map/types';
import { WORLD_FOCUS, type MapFocus } from '../../ui/map/mapItem';

const STORED_ZOOM = 9;

/** Where the Map screen is looking, once it has been opened. */
export const MainViewContext = createContext<Camera | undefined>(undefined);

/** The region of the last visit. It outlives a sign-out, so it is kept to 0.1° only. */
export function useLastRegion() {
  const [region, store] = usePreference<Camera | null>('lastMapRegion', null);
  function remember({ center, zoom }: Camera) {
    const next = {
      center: { lat: roundTo(center.lat, 1), lng: roundTo(center.lng, 1) },
      zoom: Math.min(Math.floor(zoom), STORED_ZOOM),
    };
    if (JSON.stringify(next) !== JSON.stringify(region)) store(next);
  }
  return { region, remember };
}

/** The newest event that is going on. */
export function useActiveDisaster() {
  const { data } = useRouteQuery(listDisastersRoute, {}, { persist: true, freshMs: MINUTE });
  return data?.events.find(({ active }) => active);
}

/** A first guess for a map on which the user is about to choose something. */
export function useStartingFocus(): MapFocus {
  const view = use(MainViewContext);
  const { region } = useLastRegion();
  const disaster = useActiveDisaster();
  if (view) return { center: view.center, zoom: view.zoom };
  return disaster ? { box: disaster.bbox } : (region ?? WORLD_FOCUS);
}
