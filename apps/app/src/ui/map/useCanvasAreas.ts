import { boxWidth } from '@relief/domain/geo/box';
import { useMemo } from 'react';

import type { CanvasArea } from '../../platform/map/types';
import { useTheme } from '../theme';
import type { MapArea } from './mapItem';

const FILL_OPACITY = 0.1;

function toCanvasArea(area: MapArea, defaultColor: string): CanvasArea {
  const { id, color = defaultColor, hollow } = area;
  const fillOpacity = hollow ? 0 : FILL_OPACITY;
  if ('outline' in area) return { id, color, fillOpacity, outline: area.outline };
  const [west, south, , north] = area.box;
  const east = west + boxWidth(area.box);
  const outline = [
    { lat: south, lng: west },
    { lat: south, lng: east },
    { lat: north, lng: east },
    { lat: north, lng: west },
  ];
  return { id, color, fillOpacity, outline };
}

export function useCanvasAreas(areas: MapArea[]): CanvasArea[] {
  const { info } = useTheme().colors;
  return useMemo(() => areas.map((area) => toCanvasArea(area, info)), [areas, info]);
}
