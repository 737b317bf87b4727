import { boxWidth } from '@relief/domain/geo/box';
import { useMemo } from 'react';

import type { CanvasArea } from '../../platform/map/types';
import { useTheme } from '../theme';
import type { MapArea } from './mapItem';

function toCanvasArea(area: MapArea, defaultColor: string): CanvasArea {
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

export function useCanvasAreas(areas: MapArea[]): CanvasArea[] {
  const { info } = useTheme().colors;
  return useMemo(() => areas.map((area) => toCanvasArea(area, info)), [areas, info]);
}
