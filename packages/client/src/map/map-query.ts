import { boxWidth, normalizeBox, type Box } from '@relief/domain/geo/box';
import type { MapFilter } from '@relief/domain/map/filter';

export interface MapView {
  box: Box;
  zoom: number;
  filter: MapFilter;
}

const DEEPEST_ZOOM = 16;

/**
 * Grows the box to the grid of tiles at its zoom. A small pan then needs no new reply, and
 * neighbours ask for the same address, which a cache can answer.
 */
export function snapToTiles({ box, zoom, filter }: MapView): MapView {
  const level = Math.max(0, Math.floor(zoom));
  const tile = 360 / 2 ** (Math.min(level, DEEPEST_ZOOM) + 1);
  const down = (degrees: number) => Math.floor(degrees / tile) * tile;
  const up = (degrees: number) => Math.ceil(degrees / tile) * tile;
  const [west, south, , north] = box;
  const east = west + boxWidth(box);
  const snapped = normalizeBox([
    down(west),
    Math.max(-90, down(south)),
    up(east),
    Math.min(90, up(north)),
  ]);
  return { box: snapped, zoom: level, filter };
}

/** The filter as the map routes take it. */
export function filterQuery({ type, category, urgency, age, closed, eventId }: MapFilter) {
  const list = (values: string[] = []) => [...values].sort().join(',') || undefined;
  return {
    type: list(type),
    category: list(category),
    urgency: list(urgency),
    age,
    closed: closed ? 'true' : undefined,
    eventId,
  };
}

export function mapQuery({ box, zoom, filter }: MapView) {
  return { ...filterQuery(filter), bbox: box.join(','), zoom };
}
