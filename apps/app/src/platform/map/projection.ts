import { boxWidth, normalizeBox, type Box } from '@relief/domain/geo/box';
import { wrapLongitude, type Point } from '@relief/domain/geo/point';

import type { Camera, Pixel, Size } from './types';

export const MIN_ZOOM = 0;
export const MAX_ZOOM = 18;

const WORLD_PIXELS_AT_ZOOM_0 = 512;
/** Where the square Web Mercator world ends. */
const MAX_LATITUDE = 85.05;
const RADIANS = Math.PI / 180;

function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(highest, Math.max(lowest, value));
}

export function clampZoom(zoom: number): number {
  return clamp(zoom, MIN_ZOOM, MAX_ZOOM);
}

function worldPixels(zoom: number): number {
  return WORLD_PIXELS_AT_ZOOM_0 * 2 ** zoom;
}

/** 0 at the top of the world, 1 at the bottom. */
function southing(lat: number): number {
  const radians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS;
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

function latitudeAt(share: number): number {
  const lat = Math.atan(Math.sinh((0.5 - share) * 2 * Math.PI)) / RADIANS;
  return clamp(lat, -MAX_LATITUDE, MAX_LATITUDE);
}

export function pixelsPerDegree(zoom: number): number {
  return worldPixels(zoom) / 360;
}

/** The zoom at which so many degrees of longitude fill so many pixels. */
export function zoomForSpan(degrees: number, pixels: number): number {
  return Math.log2(pixels / (degrees * pixelsPerDegree(0)));
}

/** The point that lies so many pixels east and south of another. */
export function shiftPoint(point: Point, { x, y }: Pixel, zoom: number): Point {
  return {
    lat: latitudeAt(southing(point.lat) + y / worldPixels(zoom)),
    lng: wrapLongitude(point.lng + x / pixelsPerDegree(zoom)),
  };
}

/** Where a point is drawn, taking the shorter way round the globe. */
export function toPixel(point: Point, { center, zoom }: Camera, size: Size): Pixel {
  return {
    x: size.width / 2 + wrapLongitude(point.lng - center.lng) * pixelsPerDegree(zoom),
    y: size.height / 2 + (southing(point.lat) - southing(center.lat)) * worldPixels(zoom),
  };
}

export function toPoint({ x, y }: Pixel, { center, zoom }: Camera, size: Size): Point {
  return shiftPoint(center, { x: x - size.width / 2, y: y - size.height / 2 }, zoom);
}

export function visibleBox(camera: Camera, size: Size): Box {
  const halfWidth = size.width / 2 / pixelsPerDegree(camera.zoom);
  const north = toPoint({ x: 0, y: 0 }, camera, size).lat;
  const south = toPoint({ x: 0, y: size.height }, camera, size).lat;
  const { lng } = camera.center;
  return normalizeBox([lng - halfWidth, south, lng + halfWidth, north]);
}

/** The closest camera that shows the whole box. */
export function cameraForBox(box: Box, size: Size): Camera {
  const [west, south, , north] = box;
  const top = southing(north);
  const bottom = southing(south);
  const across = zoomForSpan(boxWidth(box), size.width);
  const down = zoomForSpan((bottom - top) * 360, size.height);
  return {
    center: { lat: latitudeAt((top + bottom) / 2), lng: wrapLongitude(west + boxWidth(box) / 2) },
    zoom: clampZoom(Math.min(across, down)),
  };
}

/** Whether two cameras show the same picture, to about a pixel. */
export function isSameCamera(first: Camera, second: Camera): boolean {
  const { x, y } = toPixel(first.center, second, { width: 0, height: 0 });
  return Math.abs(first.zoom - second.zoom) < 0.01 && Math.hypot(x, y) < 1;
}

/** The nearest camera that shows nothing above or below the world, as every map insists. */
export function keepOnWorld({ center, zoom: wanted }: Camera, size: Size): Camera {
  const zoom = clampZoom(Math.max(wanted, zoomForSpan(360, size.height)));
  const edge = size.height / 2 / worldPixels(zoom);
  const lat = clamp(center.lat, latitudeAt(1 - edge), latitudeAt(edge));
  return { center: { lat, lng: center.lng }, zoom };
}
