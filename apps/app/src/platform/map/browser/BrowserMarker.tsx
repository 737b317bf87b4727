import { wrapLongitude, type Point } from '@relief/domain/geo/point';
import { Marker, type MapLibreMap } from 'maplibre-gl';
import { memo, useEffect, useEffectEvent, useState, type ButtonHTMLAttributes } from 'react';
import { createPortal } from 'react-dom';

import { anchorOf, faceKey, MarkerArt, stackingOrder } from '../MarkerArt';
import type { CanvasMarker } from '../types';

const Art = memo(MarkerArt, (before, after) => faceKey(before.face) === faceKey(after.face));

interface BrowserMarkerProps {
  map: MapLibreMap;
  marker: CanvasMarker;
  /** Without these the marker is a picture. */
  button?: ButtonHTMLAttributes<HTMLButtonElement>;
  onMove?: (point: Point) => void;
}

/** An element of the page, not paint on the canvas, so that keys and screen readers reach it. */
export function BrowserMarker({ map, marker, button, onMove }: BrowserMarkerProps) {
  const { lat, lng, face } = marker;
  const [placed] = useState(() => {
    const element = document.createElement('div');
    element.role = 'none';
    const { x, y } = anchorOf(face);
    const draggable = Boolean(onMove);
    return new Marker({ element, draggable, anchor: 'top-left', offset: [-x, -y] });
  });

  useEffect(() => void placed.setLngLat([lng, lat]), [placed, lat, lng]);

  const order = stackingOrder(face);
  useEffect(() => placed.getElement().style.setProperty('z-index', String(order)), [placed, order]);

  const onDragEnd = useEffectEvent(() => {
    const dropped = placed.getLngLat();
    onMove?.({ lat: dropped.lat, lng: wrapLongitude(dropped.lng) });
  });
  useEffect(() => {
    const dragging = placed.addTo(map).on('dragend', () => onDragEnd());
    return () => {
      dragging.unsubscribe();
      placed.remove();
    };
  }, [placed, map]);

  const shared = {
    className: 'map-marker',
    'aria-label': marker.label,
    'data-testid': onMove ? 'map-pin' : 'map-marker',
    children: <Art face={face} />,
  };
  return createPortal(
    button ? <button type="button" {...shared} {...button} /> : <div role="img" {...shared} />,
    placed.getElement(),
  );
}
