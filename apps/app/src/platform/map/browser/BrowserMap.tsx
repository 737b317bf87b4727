import { MapLibreMap, ScaleControl, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties } from 'react';

import { GROUND_COLORS } from '../groundColors';
import { MAX_ZOOM, MIN_ZOOM } from '../projection';
import type { MapCanvasProps } from '../types';
import { GRID_IMAGE, gridImage } from './baseStyle';
import { BrowserMarkers } from './BrowserMarkers';
import { BrowserPin } from './BrowserPin';
import { useMapCamera } from './useMapCamera';
import { useMapStyle } from './useMapStyle';

import './browserMap.css';

setWorkerUrl(workerUrl);

function createMap(container: HTMLElement, { camera, still, label }: MapCanvasProps): MapLibreMap {
  const map = new MapLibreMap({
    container,
    center: camera.center,
    zoom: camera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    interactive: !still,
    dragRotate: false,
    touchPitch: false,
    boxZoom: false,
    attributionControl: { compact: false },
    locale: { 'Map.Title': label },
  });
  map.on('style.load', () => {
    if (!map.hasImage(GRID_IMAGE)) map.addImage(GRID_IMAGE, gridImage());
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map.addControl(new ScaleControl({ maxWidth: 70 }));
}

function MapContent({ map, ...props }: MapCanvasProps & { map: MapLibreMap }) {
  useMapStyle(map, props);
  useMapCamera(map, props);
  return (
    <>
      <BrowserMarkers map={map} {...props} />
      {props.pins.map((pin) => (
        <BrowserPin key={pin.id} map={map} pin={pin} />
      ))}
    </>
  );
}

export function BrowserMap(props: MapCanvasProps & { onUnsupported: () => void }) {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();

  const open = useEffectEvent((element: HTMLElement) => {
    try {
      return createMap(element, props);
    } catch {
      // The browser has no WebGL 2.
      props.onUnsupported();
      return undefined;
    }
  });

  useEffect(() => {
    const element = container.current;
    const opened = element ? open(element) : undefined;
    // Like `aria-busy`, for anything that waits until the map is drawn.
    opened?.on('render', () => element?.setAttribute('data-drawn', String(opened.loaded())));
    opened?.on('idle', () => element?.setAttribute('data-drawn', 'true'));
    setMap(opened);
    return () => opened?.remove();
  }, []);

  const { land, label } = GROUND_COLORS[props.scheme];
  const variables = {
    '--land': land,
    '--label': label,
    '--bottom-inset': `${props.bottomInset}px`,
  };
  return (
    <div
      ref={container}
      dir="ltr"
      data-testid="browser-map"
      style={{ position: 'absolute', inset: 0, background: land, ...variables } as CSSProperties}
    >
      {map && <MapContent map={map} {...props} />}
    </div>
  );
}
