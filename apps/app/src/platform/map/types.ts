import type { Point } from '@relief/domain/geo/point';
import type { StreetMap } from '@relief/domain/tiles/streetMap';
import type { LucideIcon } from 'lucide-react-native';

/** At zoom 0 the world is 512 px wide; each step doubles it. */
export interface Camera {
  center: Point;
  zoom: number;
}

/** In density-independent pixels. */
export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

/** How one marker is drawn. */
export interface MarkerFace {
  shape: 'pin' | 'circle' | 'square' | 'cluster' | 'dot';
  fill: string;
  outline: string;
  /** Colour of the icon or the count. */
  ink: string;
  icon?: LucideIcon;
  count?: string;
  /** Colour of an exclamation mark in the corner. */
  alert?: string;
  /** Colour of the ring round a selected marker. */
  halo?: string;
}

export interface CanvasMarker extends Point {
  id: string;
  label: string;
  face: MarkerFace;
}

/** A pin that the user moves by dragging or with the arrow keys. */
export interface CanvasPin extends CanvasMarker {
  onMove: (point: Point) => void;
}

export interface CanvasArea {
  id: string;
  /** The corners in order. Longitudes may pass ±180 to cross the date line. */
  outline: Point[];
  color: string;
  fillOpacity: number;
}

/** What every map implementation takes. */
export interface MapCanvasProps {
  label: string;
  size: Size;
  /** The canvas moves here whenever it is somewhere else. */
  camera: Camera;
  markers: CanvasMarker[];
  pins: CanvasPin[];
  areas: CanvasArea[];
  scheme: 'light' | 'dark';
  /** Street detail for the browser. Phones draw the streets of their own maps. */
  streets: StreetMap;
  /** A picture only: no panning, zooming or pressing. */
  still: boolean;
  /** Pixels along the bottom edge that other things cover. */
  bottomInset: number;
  /** Called when the user has finished moving the map. */
  onCameraChange: (camera: Camera) => void;
  onMarkerPress: (id: string) => void;
  onPress: (point: Point) => void;
}
