import type { Point } from '@relief/domain/geo/point';
import type { Cluster } from '@relief/domain/map/routes';
import { useMemo } from 'react';

import { useT } from '../../i18n/useT';
import { MARKER_SIZE } from '../../platform/map/MarkerArt';
import { toPixel } from '../../platform/map/projection';
import type { CanvasMarker, Size } from '../../platform/map/types';
import { useTheme } from '../theme';
import { groupMarkers, isOneSpot } from './clustering';
import { clusterFace, faceOf, hereFace, selectionRing } from './faces';
import type { MapItem, MapViewport } from './mapItem';

interface Content {
  items: MapItem[];
  clusters: Cluster[];
  selectedId?: string | null;
  here?: Point | null;
  ungrouped?: boolean;
}

function isInSight(point: Point, viewport: MapViewport, size: Size): boolean {
  const { x, y } = toPixel(point, viewport, size);
  const margin = MARKER_SIZE / 2;
  return x > -margin && x < size.width + margin && y > -margin && y < size.height + margin;
}

/** What is drawn: lone markers, groups, the selected marker even inside a group, and the user. */
export function useCanvasMarkers(content: Content, viewport: MapViewport, size: Size) {
  const { items, clusters, selectedId, here, ungrouped } = content;
  const t = useT();
  const { colors } = useTheme();
  // In steps, so that a slight pinch does not regroup everything.
  const level = Math.floor(viewport.zoom * 4) / 4;
  const { singles, groups } = useMemo(
    () => (ungrouped ? { singles: items, groups: [] } : groupMarkers(items, clusters, level)),
    [items, clusters, level, ungrouped],
  );

  const selected = items.find(({ id }) => id === selectedId);
  // Drawn on top of its own spot, it would keep the others there from being opened.
  const selectedSpot = groups.find(
    (group) => selected && group.items.includes(selected) && isOneSpot(group),
  );
  const hidden = selected && !selectedSpot && !singles.includes(selected);
  const shown = hidden ? [...singles, selected] : singles;
  const markers: CanvasMarker[] = [
    ...shown.map((item) => ({
      ...item,
      face: { ...faceOf(item.look, colors), ...(item === selected && selectionRing(colors)) },
    })),
    ...groups.map(({ id, lat, lng, count, critical }) => ({
      id,
      lat,
      lng,
      label: t(critical ? 'map.criticalGroup' : 'map.group', { count }),
      face: {
        ...clusterFace(count, critical, colors),
        halo: id === selectedSpot?.id ? colors.primary : undefined,
      },
    })),
  ];
  if (here) markers.push({ ...here, id: 'here', label: t('map.here'), face: hereFace(colors) });

  return { groups, markers: markers.filter((marker) => isInSight(marker, viewport, size)) };
}
