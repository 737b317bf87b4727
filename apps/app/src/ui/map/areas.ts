import { boxWidth } from '@relief/domain/geo/box';

import type { CanvasArea } from '../../platform/map/types';
import type { MapArea } from './mapItem';

export function toCanvasArea(area: MapArea, defaultColor: string): CanvasArea {
  const { id, color = defaultColor } = area;
  if ('outline' in area) return { id, color, outline: area.outline };
  const [west, south, , north] = area.box;
  const east = west + boxWidth(area.box);
  const outline = [
    { lat: south, lng: west },
    { lat: south, lng: east },
    { lat: north, lng: east },
    { lat: north, lng: west },
  ];
  return { id, color, outline };
}
