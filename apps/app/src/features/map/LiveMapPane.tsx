import type { MapFilter } from '@relief/domain/map/filter';
import { useRef, useState } from 'react';

import { useLiveMap } from '../../data/useLiveMap';
import type { MapViewport } from '../../ui/map/mapItem';
import type { MapHandle } from '../../ui/map/MapView';
import { LiveMap, type LiveMapProps } from './LiveMap';

const EVERYTHING: MapFilter = {};

type LiveMapPaneProps = Partial<Omit<LiveMapProps, 'live'>>;

/** A live map that loads its own markers and fills its parent, for use beside other content. */
export function LiveMapPane({ filter = EVERYTHING, onViewChange, ...rest }: LiveMapPaneProps) {
  const [viewport, setViewport] = useState<MapViewport>();
  const mapRef = useRef<MapHandle>(null);
  const live = useLiveMap(viewport?.box ?? null, viewport?.zoom ?? 0, filter);
  return (
    <LiveMap
      mapRef={mapRef}
      {...rest}
      live={live}
      filter={filter}
      onViewChange={(view) => {
        setViewport(view);
        onViewChange?.(view);
      }}
    />
  );
}
