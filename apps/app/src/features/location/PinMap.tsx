import { boxCenter } from '@relief/domain/geo/box';
import { roundTo, type Point } from '@relief/domain/geo/point';
import { useRef, useState } from 'react';

import { useT } from '../../i18n/useT';
import type { MapFocus, MapViewport } from '../../ui/map/mapItem';
import { MapView, type MapHandle } from '../../ui/map/MapView';
import { Notice } from '../../ui/Notice';

const HEIGHT = 260;
/** Further out than this, a fingertip covers more than a kilometre. */
const ROUGH_ZOOM = 11;
const ZOOM_AFTER_ROUGH_TAP = 3;

export function centerOf(focus: MapFocus): Point {
  return 'box' in focus ? boxCenter(focus.box) : focus.center;
}

interface PinMapProps {
  focus: MapFocus;
  /** Without one, the pin waits in the middle. */
  point: Point | null;
  onPlace: (point: Point) => void;
}

export function PinMap({ focus, point, onPlace }: PinMapProps) {
  const t = useT();
  const map = useRef<MapHandle>(null);
  const [view, setView] = useState<MapViewport>();
  const [placedRoughly, setPlacedRoughly] = useState(false);

  function place({ lat, lng }: Point, zoomCloser = 0) {
    const center = { lat: roundTo(lat, 6), lng: roundTo(lng, 6) };
    onPlace(center);
    if (!view) return;
    const rough = view.zoom < ROUGH_ZOOM;
    setPlacedRoughly(rough);
    if (rough && zoomCloser > 0) map.current?.show({ center, zoom: view.zoom + zoomCloser });
    else map.current?.reveal(center);
  }

  const { lat, lng } = point ?? view?.center ?? centerOf(focus);
  return (
    <>
      <MapView
        ref={map}
        label={t('location.map')}
        height={HEIGHT}
        focus={focus}
        pins={[{ id: 'pin', lat, lng, label: t('location.pin'), onMove: place }]}
        onPress={(pressed) => place(pressed, ZOOM_AFTER_ROUGH_TAP)}
        onViewChange={setView}
      />
      {point && placedRoughly && <Notice tone="warning" message={t('location.zoomCloser')} />}
    </>
  );
}
