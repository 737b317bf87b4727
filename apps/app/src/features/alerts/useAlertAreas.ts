import type { AlertOutline } from '@relief/domain/alerts/alert';
import { listAlertOutlinesRoute } from '@relief/domain/alerts/routes';
import { outlineCovers } from '@relief/domain/alerts/shape';
import { boxWidth, normalizeBox, type Box } from '@relief/domain/geo/box';
import { useMemo, useState } from 'react';

import { useNow } from '../../data/useNow';
import { useRouteQuery } from '../../data/useRouteQuery';
import type { MapArea } from '../../ui/map/mapItem';
import { lastsAt, toAreas } from './describeAlert';
import { ALERT_CHANGES } from './queries';

/** In degrees. Closer in, the same outlines serve. */
const SMALLEST_STEP = 1 / 8;

/** Grows a view to a grid, so that a short pan loads nothing and neighbours share a reply. */
function snapped(box: Box): Box {
  const [west, south, , north] = box;
  const step = 2 ** Math.floor(Math.log2(Math.max(boxWidth(box), SMALLEST_STEP)));
  const down = (degrees: number) => Math.floor(degrees / step) * step;
  const up = (degrees: number) => Math.ceil(degrees / step) * step;
  const east = up(west + boxWidth(box));
  return normalizeBox([down(west), Math.max(-90, down(south)), east, Math.min(90, up(north))]);
}

/** The alerts in force in a view. When a load fails, those last loaded stay. */
export function useAlertAreas(view: Box | undefined): MapArea[] {
  const { data } = useRouteQuery(
    listAlertOutlinesRoute,
    { query: { bbox: view ? snapped(view).join(',') : '' } },
    { enabled: Boolean(view), once: true, live: ALERT_CHANGES },
  );
  const [outlines, keep] = useState<AlertOutline[]>([]);
  if (data && data.outlines !== outlines) keep(data.outlines);

  // Moves only when an alert ends, so that the passing of time does not redraw the map.
  const isLasting = lastsAt(useNow());
  const ends = outlines.filter((each) => !isLasting(each)).map(({ endsAt }) => Date.parse(endsAt));
  const lastEnd = Math.max(0, ...ends);
  const areas = useMemo(() => toAreas(outlines.filter(lastsAt(lastEnd))), [outlines, lastEnd]);
  // A tint shows which side of an edge is inside. With no edge in sight it only muddies the map.
  return useMemo(
    () => areas.map((area) => ({ ...area, hollow: view && outlineCovers(area.outline, view) })),
    [areas, view],
  );
}
