import { boxOfPoints } from '@relief/domain/geo/box';
import { distanceKm } from '@relief/domain/geo/point';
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
  return (
    <MapView
      still={!isWide}
      ungrouped
      height={isWide ? undefined : HEIGHT}
      label={label}
      items={items}
      focus={isSpread ? { box: boxOfPoints(items) } : { center, zoom }}
    />
  );
}
