import type { StreetMap } from '@relief/domain/tiles/streetMap';
import type { MapLibreMap, StyleSpecification } from 'maplibre-gl';
import { useEffect, useMemo, useState } from 'react';

import { GROUND_COLORS } from '../groundColors';
import type { CanvasArea, MapCanvasProps } from '../types';
import { baseStyle } from './baseStyle';
import { onlineStyle } from './onlineStyle';

type Scheme = MapCanvasProps['scheme'];

async function loadStreets(streets: StreetMap, scheme: Scheme) {
  if (streets.source === 'none') return undefined;
  if (streets.source === 'file') {
    return (await import('./streetStyle')).fileStyle(streets.path, scheme);
  }
  return onlineStyle(streets.styleUrl);
}

/** The street layers once they are known. A style that cannot be had leaves the base map alone. */
function useStreetStyle(map: MapLibreMap, streets: StreetMap, scheme: Scheme) {
  const [style, setStyle] = useState<StyleSpecification>();

  useEffect(() => {
    let current = true;
    void loadStreets(streets, scheme)
      .catch(() => undefined)
      .then((loaded) => current && setStyle(loaded));
    return () => {
      current = false;
    };
  }, [streets, scheme]);

  // An online style paints its own background, which would hide the base map when its tiles fail.
  useEffect(() => {
    const failures = map.on('error', () =>
      setStyle((shown) => {
        const layers = shown?.layers.filter(({ type }) => type !== 'background') ?? [];
        return shown && layers.length < shown.layers.length ? { ...shown, layers } : shown;
      }),
    );
    return () => failures.unsubscribe();
  }, [map]);

  return style;
}

function areaStyle(areas: CanvasArea[]): Pick<StyleSpecification, 'sources' | 'layers'> {
  const features = areas.map(({ outline, color, fillOpacity }) => ({
    type: 'Feature' as const,
    properties: { color, fillOpacity },
    geometry: {
      type: 'Polygon' as const,
      coordinates: [[...outline, ...outline.slice(0, 1)].map(({ lat, lng }) => [lng, lat])],
    },
  }));
  return {
    sources: { areas: { type: 'geojson', data: { type: 'FeatureCollection', features } } },
    layers: [
      {
        id: 'area-fill',
        type: 'fill',
        source: 'areas',
        // A clear fill would still be blended over the whole view at every frame.
        filter: ['>', ['get', 'fillOpacity'], 0],
        paint: { 'fill-color': ['get', 'color'], 'fill-opacity': ['get', 'fillOpacity'] },
      },
      {
        id: 'area-edge',
        type: 'line',
        source: 'areas',
        paint: { 'line-color': ['get', 'color'], 'line-width': 2 },
      },
    ],
  };
}

/** Stacks base map, streets and areas. MapLibre applies only what differs from the last style. */
export function useMapStyle(map: MapLibreMap, { scheme, streets, areas }: MapCanvasProps): void {
  const street = useStreetStyle(map, streets, scheme);
  // As text, since each new view brings a new list of mostly the same areas, and a style is slow to set.
  const described = useMemo(() => JSON.stringify(areas), [areas]);
  const overlay = useMemo(() => areaStyle(JSON.parse(described) as CanvasArea[]), [described]);

  useEffect(() => {
    const base = baseStyle(GROUND_COLORS[scheme]);
    map.setStyle({
      version: 8,
      ...(street?.sprite && { sprite: street.sprite }),
      sources: { ...street?.sources, ...base.sources, ...overlay.sources },
      layers: [...base.layers, ...(street?.layers ?? []), ...overlay.layers],
    });
  }, [map, scheme, street, overlay]);
}
