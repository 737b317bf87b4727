import type { Point } from '@relief/domain/geo/point';
import type { LatLng, Region } from 'react-native-maps';

import { pixelsPerDegree, visibleBox, zoomForSpan } from '../projection';
import type { Camera, Size } from '../types';

/** Apple's maps throw on a wider region. */
const WIDEST_DEGREES = 180;

export function toLatLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lng: longitude };
}

export function toRegion(camera: Camera, size: Size): Region {
  const [, south, , north] = visibleBox(camera, size);
  return {
    ...toLatLng(camera.center),
    latitudeDelta: north - south,
    longitudeDelta: Math.min(WIDEST_DEGREES, size.width / pixelsPerDegree(camera.zoom)),
  };
}

export function fromRegion(region: Region, size: Size): Camera {
  // Across the date line Android reports the span less one full turn.
  const degrees = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  return { center: fromLatLng(region), zoom: zoomForSpan(degrees, size.width) };
}
