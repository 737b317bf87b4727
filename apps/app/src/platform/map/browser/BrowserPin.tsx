import { wrapLongitude } from '@relief/domain/geo/point';
import { Marker, type MapLibreMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import { anchorOf, MarkerArt } from '../MarkerArt';
import { stepPin } from '../pinSteps';
import type { CanvasPin } from '../types';

export function BrowserPin({ map, pin }: { map: MapLibreMap; pin: CanvasPin }) {
  const { lat, lng, face } = pin;
  const [placed] = useState(() => {
    const element = document.createElement('div');
    element.role = 'none';
    const { x, y } = anchorOf(face);
    return new Marker({ element, draggable: true, anchor: 'top-left', offset: [-x, -y] });
  });

  useEffect(() => void placed.setLngLat([lng, lat]), [placed, lat, lng]);

  const onDragEnd = useEffectEvent(() => {
    const dropped = placed.getLngLat();
    pin.onMove({ lat: dropped.lat, lng: wrapLongitude(dropped.lng) });
  });
  useEffect(() => {
    const dragging = placed.addTo(map).on('dragend', () => onDragEnd());
    return () => {
      dragging.unsubscribe();
      placed.remove();
    };
  }, [placed, map]);

  // Keys are taken in the capture phase, before MapLibre pans the map with them.
  return createPortal(
    <button
      type="button"
      className="map-marker"
      aria-label={pin.label}
      data-testid="map-pin"
      onKeyDownCapture={(press) => stepPin(pin, map.getZoom(), press)}
    >
      <MarkerArt face={face} />
    </button>,
    placed.getElement(),
  );
}
