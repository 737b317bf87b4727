import { boxAround, boxOfPoints } from '@relief/domain/geo/box';
import { distanceKm, type Point } from '@relief/domain/geo/point';
import { use } from 'react';

import { useIsWide } from '../useIsWide';
import { type MapItem, STREET_ZOOM } from './mapItem';
import { MapView } from './MapView';
import { StreetsContext } from './streets';

const HEIGHT = 168;

/** With no streets to draw, only the towns around say where a place is. */
const TOWN_ZOOM = 10.5;

/** Nearer than this, fitting the markers would zoom in past the streets. */
const SAME_STREET_KM = 0.25;

/** How much a wide map shows around each marker, so that there is something to recognise. */
const SURROUNDINGS_KM = { streets: 0.3, towns: 6 };

function cornersAround(point: Point, km: number): Point[] {
  const [west, south, east, north] = boxAround(point, km);
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/**
 * The map of a `DetailFrame`: its subject first, then whatever belongs with it. On a narrow screen
 * it is a small picture, which does not catch a scrolling thumb.
 */
export function DetailMap({ label, items }: { label: string; items: [MapItem, ...MapItem[]] }) {
  const isWide = useIsWide();
  const hasStreets = use(StreetsContext).source !== 'none';
  const [{ lat, lng }] = items;
  const center = { lat, lng };
  const isSpread = items.some((item) => distanceKm(item, center) > SAME_STREET_KM);
  const zoom = hasStreets ? STREET_ZOOM - 1 : TOWN_ZOOM;
  const km = SURROUNDINGS_KM[hasStreets ? 'streets' : 'towns'];
  const shown = isWide ? items.flatMap((item) => cornersAround(item, km)) : items;
  return (
    <MapView
      still={!isWide}
      ungrouped
      height={isWide ? undefined : HEIGHT}
      label={label}
      items={items}
      focus={isSpread ? { box: boxOfPoints(shown) } : { center, zoom }}
    />
  );
}
