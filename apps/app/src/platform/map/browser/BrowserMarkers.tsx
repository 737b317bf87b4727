import type { MapLibreMap } from 'maplibre-gl';
import { useLayoutEffect, useState, type KeyboardEvent } from 'react';
import { createPortal } from 'react-dom';

import { isPressable } from '../MarkerArt';
import { ARROW_DIRECTIONS } from '../pinSteps';
import type { MapCanvasProps } from '../types';
import { BrowserMarker } from './BrowserMarker';
import { MarkerSheet } from './MarkerSheet';

/** Arrow keys walk from one marker to the next, so that hundreds cost a single Tab stop. */
function focusNeighbour(sheet: MarkerSheet, press: KeyboardEvent<HTMLButtonElement>): void {
  const direction = ARROW_DIRECTIONS[press.key];
  if (!direction) return;
  press.preventDefault();
  press.stopPropagation();
  const all = [...sheet.element.querySelectorAll('button')];
  const next = all.indexOf(press.currentTarget) + direction.x + direction.y;
  all.at(next % all.length)?.focus({ preventScroll: true });
}

export function BrowserMarkers({ map, ...props }: MapCanvasProps & { map: MapLibreMap }) {
  const { markers, still } = props;
  const [sheet] = useState(() => new MarkerSheet(map));
  useLayoutEffect(() => sheet.attach(), [sheet]);
  const [focusedId, setFocusedId] = useState<string>();
  const tabStop = markers.find(({ id }) => id === focusedId) ?? markers[0];

  // Keys are taken in the capture phase, before MapLibre pans the map with them.
  return createPortal(
    markers.map((marker) => (
      <BrowserMarker
        key={marker.id}
        sheet={sheet}
        marker={marker}
        button={
          still || !isPressable(marker.face)
            ? undefined
            : {
                tabIndex: marker === tabStop ? 0 : -1,
                onClick: () => props.onMarkerPress(marker.id),
                onFocus: () => setFocusedId(marker.id),
                onKeyDownCapture: (press) => focusNeighbour(sheet, press),
              }
        }
      />
    )),
    sheet.element,
  );
}
