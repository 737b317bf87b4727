import { useCallback, type ButtonHTMLAttributes } from 'react';

import { anchorOf, MarkerArt, stackingOrder } from '../MarkerArt';
import type { CanvasMarker } from '../types';
import type { MarkerSheet } from './MarkerSheet';

interface BrowserMarkerProps {
  sheet: MarkerSheet;
  marker: CanvasMarker;
  /** Without these the marker is a picture. */
  button?: ButtonHTMLAttributes<HTMLButtonElement>;
}

/** An element of the page, not paint on the canvas, so that keys and screen readers reach it. */
export function BrowserMarker({ sheet, marker, button }: BrowserMarkerProps) {
  const { lat, lng, face } = marker;
  const ref = useCallback(
    (element: HTMLElement | null) => (element ? sheet.hold(element, { lat, lng }) : undefined),
    [sheet, lat, lng],
  );
  const { x, y } = anchorOf(face);
  const shared = {
    ref,
    className: 'map-marker',
    style: { left: -x, top: -y, zIndex: stackingOrder(face) },
    'aria-label': marker.label,
    'data-testid': 'map-marker',
    children: <MarkerArt face={face} />,
  };
  return button ? <button type="button" {...shared} {...button} /> : <div role="img" {...shared} />;
}
