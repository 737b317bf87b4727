import { boxOfPoints } from '@relief/domain/geo/box';
import { distanceKm } from '@relief/domain/geo/point';
import { use } from 'react';

import { type MapItem, STREET_ZOOM } from './mapItem';
import { MapView } from './MapView';
import { StreetsContext } from './streets';

const HEIGHT = 168;

/** With no streets to draw, only the towns around say where a place is. */
const TOWN_ZOOM = 10.5;

/** Nearer than this, fitting the markers would zoom in past the streets. */
const SAME_STREET_KM = 0.25;

/** The small, still map on a detail screen: its subject first, then whatever belongs with it. */
export function DetailMap({ label, items }: { label: string; items: [MapItem, ...MapItem[]] }) {
  const hasStreets = use(StreetsContext).source !== 'none';
  const [{ lat, lng }] = items;
  const center = { lat, lng };
  const isSpread = items.some((item) => distanceKm(item, center) > SAME_STREET_KM);
  const zoom = hasStreets ? STREET_ZOOM - 1 : TOWN_ZOOM;
  return (
    <MapView
      still
      ungrouped
      height={HEIGHT}
      label={label}
      items={items}
      focus={isSpread ? { box: boxOfPoints(items) } : { center, zoom }}
    />
  );
}
