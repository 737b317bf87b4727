import type { Point } from '@relief/domain/geo/point';
import type { MapLibreMap } from 'maplibre-gl';

import { toPixel } from '../projection';
import type { Camera } from '../types';
import { cameraOf } from './useMapCamera';

/** The sheet's corner is the middle of the map, so the map's size makes no difference. */
const FROM_MIDDLE = { width: 0, height: 0 };

function moveTo(element: HTMLElement, point: Point, camera: Camera): void {
  const { x, y } = toPixel(point, camera, FROM_MIDDLE);
  element.style.transform = `translate(${Math.round(x)}px, ${Math.round(y)}px)`;
}

/** One element that carries every marker, so that a frame of a pan moves only that one. */
export class MarkerSheet {
  readonly element = document.createElement('div');
  private readonly points = new Map<HTMLElement, Point>();
  /** What the markers' places on the sheet were worked out for. */
  private camera: Camera;

  constructor(private readonly map: MapLibreMap) {
    this.element.className = 'map-markers';
    this.camera = cameraOf(map);
  }

  /** Lays the sheet on the map. Returns what takes it off. */
  attach(): () => void {
    // In here, a drag or a wheel that starts on a marker still moves the map.
    this.map.getCanvas().after(this.element);
    this.layOut();
    const subscriptions = [
      this.map.on('move', () => this.follow()),
      // A marker may now be nearer the other way round the globe.
      this.map.on('moveend', () => this.layOut()),
    ];
    return () => {
      for (const subscription of subscriptions) subscription.unsubscribe();
      this.element.remove();
    };
  }

  /** Keeps a child of the sheet over a point. Returns what lets it go. */
  hold(marker: HTMLElement, point: Point): () => void {
    this.points.set(marker, point);
    moveTo(marker, point, this.camera);
    return () => {
      this.points.delete(marker);
      if (marker.matches(':focus-visible')) queueMicrotask(() => this.catchFocus(marker));
    };
  }

  /** A group that is opened, or a request that closes, must not take the keys away with it. */
  private catchFocus(marker: HTMLElement): void {
    if (!marker.isConnected) this.map.getCanvas().focus({ preventScroll: true });
  }

  private follow(): void {
    const camera = cameraOf(this.map);
    if (camera.zoom === this.camera.zoom) moveTo(this.element, this.camera.center, camera);
    else this.layOut();
  }

  private layOut(): void {
    this.camera = cameraOf(this.map);
    this.element.style.transform = '';
    for (const [marker, point] of this.points) moveTo(marker, point, this.camera);
  }
}
