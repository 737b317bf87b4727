import type { Box } from '@relief/domain/geo/box';
import type { Point } from '@relief/domain/geo/point';
import type { Marker } from '@relief/domain/live/change';
import { isLive, type Category, type Urgency } from '@relief/domain/requests/vocabulary';
import type { ResponderStatus } from '@relief/domain/responders/responder';
import type { Preset } from '@relief/domain/statuses/status';

import type { Camera } from '../../platform/map/types';
import type { PLACE_ICONS } from '../meanings';

export type MarkerLook =
  | { type: 'request'; category: Category; urgency: Urgency; closed?: boolean }
  | { type: 'responder'; status: ResponderStatus }
  | { type: 'status'; preset: Preset }
  | { type: 'place'; kind: keyof typeof PLACE_ICONS };

export interface MapItem extends Point {
  id: string;
  /** What a screen reader says. */
  label: string;
  look: MarkerLook;
}

/** A pin that the user moves by dragging or with the arrow keys. */
export interface MapPin extends Point {
  id: string;
  label: string;
  onMove: (point: Point) => void;
}

/** An event's box or an alert's polygon. The colour is `#rrggbb`; a hollow one is only outlined. */
export type MapArea = { id: string; color?: string; hollow?: boolean } & (
  | { box: Box }
  | { outline: Point[] }
);

/** What the map should show: a point at a zoom, or all of a box. */
export type MapFocus = Camera | { box: Box };

export interface MapViewport extends Camera {
  box: Box;
}

/** Close enough to tell one house from the next. */
export const STREET_ZOOM = 15;

export const WORLD_FOCUS: Camera = { center: { lat: 25, lng: -40 }, zoom: 1 };

/** A marker's `state` is whichever word its type uses. */
export function lookOf(marker: Marker): MarkerLook {
  switch (marker.type) {
    case 'request': {
      const { category = 'other', urgency = 'low' } = marker;
      return { type: 'request', category, urgency, closed: !isLive(marker.state) };
    }
    case 'responder':
      return { type: 'responder', status: marker.state as ResponderStatus };
    case 'status':
      return { type: 'status', preset: marker.state as Preset };
    case 'place':
      return { type: 'place', kind: (marker.kind ?? 'shelter') as keyof typeof PLACE_ICONS };
  }
}

export function isCritical(look: MarkerLook): boolean {
  return look.type === 'request' && look.urgency === 'life_threatening' && !look.closed;
}
