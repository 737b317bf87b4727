import { wrapLongitude } from '@relief/domain/geo/point';
import type { MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';

import { isSameCamera } from '../projection';
import type { Camera, MapCanvasProps } from '../types';

const MOVE_MILLISECONDS = 350;
/** Gliding further than this would load every tile on the way. */
const LONGEST_GLIDE_ZOOMS = 4;

export function cameraOf(map: MapLibreMap): Camera {
  const { lat, lng } = map.getCenter();
  return { center: { lat, lng: wrapLongitude(lng) }, zoom: map.getZoom() };
}

/** Follows the `camera` prop, and reports the user's own moves and presses. */
export function useMapCamera(map: MapLibreMap, props: MapCanvasProps): void {
  const { center, zoom } = props.camera;
  const { lat, lng } = center;

  useEffect(() => {
    if (isSameCamera(cameraOf(map), { center: { lat, lng }, zoom })) return;
    const animate =
      Math.abs(map.getZoom() - zoom) <= LONGEST_GLIDE_ZOOMS && map.getBounds().contains([lng, lat]);
    map.easeTo({ center: [lng, lat], zoom, animate, duration: MOVE_MILLISECONDS });
  }, [map, lat, lng, zoom]);

  const onMoveEnd = useEffectEvent(({ originalEvent }: { originalEvent?: unknown }) => {
    if (originalEvent instanceof UIEvent) props.onCameraChange(cameraOf(map));
  });
  const onClick = useEffectEvent(({ lngLat, originalEvent }: MapMouseEvent) => {
    if (originalEvent.target !== map.getCanvas()) return;
    props.onPress({ lat: lngLat.lat, lng: wrapLongitude(lngLat.lng) });
  });

  useEffect(() => {
    const subscriptions = [
      map.on('moveend', (event) => onMoveEnd(event)),
      map.on('click', (event) => onClick(event)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map]);
}
