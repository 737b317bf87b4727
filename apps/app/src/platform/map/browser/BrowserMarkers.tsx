import type { MapLibreMap } from 'maplibre-gl';
import { useState, type KeyboardEvent } from 'react';

import { isPressable } from '../MarkerArt';
import { ARROW_DIRECTIONS, stepPin } from '../pinSteps';
import type { MapCanvasProps } from '../types';
import { BrowserMarker } from './BrowserMarker';

/** Arrow keys walk from one marker to the next, so that hundreds cost a single Tab stop. */
function focusNeighbour(map: MapLibreMap, press: KeyboardEvent<HTMLButtonElement>): void {
  const direction = ARROW_DIRECTIONS[press.key];
  if (!direction) return;
  press.preventDefault();
  press.stopPropagation();
  const all = [...map.getContainer().querySelectorAll<HTMLElement>('button.map-marker')];
  const next = all.indexOf(press.currentTarget) + direction.x + direction.y;
  all.at(next % all.length)?.focus({ preventScroll: true });
}

export function BrowserMarkers({ map, ...props }: MapCanvasProps & { map: MapLibreMap }) {
  const { markers, pins, still } = props;
  const [focusedId, setFocusedId] = useState<string>();
  const tabStop = markers.find(({ id }) => id === focusedId) ?? markers[0];

  // Keys are taken in the capture phase, before MapLibre pans the map with them.
  return (
    <>
      {markers.map((marker) => (
        <BrowserMarker
          key={marker.id}
          map={map}
          marker={marker}
          button={
            still || !isPressable(marker.face)
              ? undefined
              : {
                  tabIndex: marker === tabStop ? 0 : -1,
                  onClick: () => props.onMarkerPress(marker.id),
                  onFocus: () => setFocusedId(marker.id),
                  onKeyDownCapture: (press) => focusNeighbour(map, press),
                }
          }
        />
      ))}
      {pins.map((pin) => (
        <BrowserMarker
          key={pin.id}
          map={map}
          marker={pin}
          onMove={pin.onMove}
          button={{ onKeyDownCapture: (press) => stepPin(pin, map.getZoom(), press) }}
        />
      ))}
    </>
  );
}
