import type { Point } from '@relief/domain/geo/point';
import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import {
  cameraForBox,
  keepOnWorld,
  shiftPoint,
  toPixel,
  visibleBox,
} from '../../platform/map/projection';
import type { Camera, Size } from '../../platform/map/types';
import { STREET_ZOOM, type MapFocus, type MapViewport } from './mapItem';

/** Pixels along the top and bottom edges that other things cover. */
export interface MapInset {
  top: number;
  bottom: number;
}

/** Room round a box for the markers on its edge, and for the buttons at the side. */
const MARGIN: Size = { width: 144, height: 96 };

export function cameraFor(focus: MapFocus, size: Size, inset: MapInset): Camera {
  if (!('box' in focus)) return focus;
  const clear = size.height - inset.top - inset.bottom;
  const fitted = cameraForBox(focus.box, {
    width: Math.max(size.width - MARGIN.width, size.width / 3),
    height: Math.max(clear - MARGIN.height, size.height / 3),
  });
  const zoom = Math.min(fitted.zoom, STREET_ZOOM + 1);
  return {
    center: shiftPoint(fitted.center, { x: 0, y: (inset.bottom - inset.top) / 2 }, zoom),
    zoom,
  };
}

/** Where the map looks: at `focus`, until it is moved, and again each time that `focus` changes. */
export function useViewport(focus: MapFocus, inset: MapInset) {
  const window = useWindowDimensions();
  const [size, setSize] = useState<Size>({ width: window.width, height: window.height });
  const focusKey = JSON.stringify(focus);
  const [moved, setMoved] = useState<{ from: string; to: MapFocus }>();

  const wanted = cameraFor(moved?.from === focusKey ? moved.to : focus, size, inset);
  const { center, zoom } = keepOnWorld(wanted, size);
  const { lat, lng } = center;
  const viewport = useMemo<MapViewport>(() => {
    const camera = { center: { lat, lng }, zoom };
    return { ...camera, box: visibleBox(camera, size) };
  }, [lat, lng, zoom, size]);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that is out of sight measures nothing.
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  /** Brings a point back if it is off the map, or under an inset or `covered` more pixels. */
  function reveal(point: Point, covered = 0) {
    const { x, y } = toPixel(point, viewport, size);
    const top = inset.top;
    const bottom = size.height - inset.bottom - covered;
    if (x > 0 && x < size.width && y > top && y < bottom) return;
    const middle = shiftPoint(point, { x: 0, y: (size.height - top - bottom) / 2 }, zoom);
    setMoved({ from: focusKey, to: { center: middle, zoom } });
  }

  return {
    size,
    viewport,
    onLayout,
    reveal,
    show: (to: MapFocus) => setMoved({ from: focusKey, to }),
  };
}
