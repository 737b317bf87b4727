import { listDisastersRoute } from '@relief/domain/disasters/routes';

import { usePreference } from '../../data/usePreference';
import { useRouteQuery } from '../../data/useRouteQuery';
import type { Camera } from '../../platform/map/types';
import { WORLD_FOCUS, type MapFocus } from '../../ui/map/mapItem';

/** Where the main map was last looking. It is kept on this device. */
export function useLastView() {
  return usePreference<Camera | null>('lastMapView', null);
}

/** A first guess for a map on which the user is about to choose something. */
export function useStartingFocus(): MapFocus {
  const [lastView] = useLastView();
  const { data } = useRouteQuery(listDisastersRoute, {}, { persist: true });
  const disaster = data?.events.find(({ active }) => active);
  return lastView ?? (disaster ? { box: disaster.bbox } : WORLD_FOCUS);
}
