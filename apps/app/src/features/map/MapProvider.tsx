import type { MapFilter } from '@relief/domain/map/filter';
import { createContext, use, useMemo, useState, type ReactNode } from 'react';

import type { MapViewport } from '../../ui/map/mapItem';
import { MainViewContext } from '../location';
import { StreetsProvider } from '../tiles';

interface MapState {
  filter: MapFilter;
  setFilter: (filter: MapFilter) => void;
  /** What the Map screen shows, once it has been opened. */
  viewport: MapViewport | undefined;
  setViewport: (viewport: MapViewport) => void;
}

const MapStateContext = createContext<MapState | null>(null);

/** Map and List share one filter. It is not stored: a forgotten filter would hide requests. */
export function MapProvider({ children }: { children: ReactNode }) {
  const [filter, setFilter] = useState<MapFilter>({});
  const [viewport, setViewport] = useState<MapViewport>();
  const state = useMemo(() => ({ filter, setFilter, viewport, setViewport }), [filter, viewport]);
  return (
    <StreetsProvider>
      <MapStateContext value={state}>
        <MainViewContext value={viewport}>{children}</MainViewContext>
      </MapStateContext>
    </StreetsProvider>
  );
}

export function useMapState(): MapState {
  const state = use(MapStateContext);
  if (!state) throw new Error('useMapState needs a MapProvider above it');
  return state;
}
