import { boxCorners, boxOfPoints, type Box } from '@relief/domain/geo/box';
import { distanceKm, type Point } from '@relief/domain/geo/point';
import type { Cluster } from '@relief/domain/map/routes';
import Supercluster from 'supercluster';

import { MAX_ZOOM } from '../../platform/map/projection';
import { isCritical, type MapItem } from './mapItem';

/** One marker's width, so that no marker hides another. */
const RADIUS_PIXELS = 52;
/** No zoom pulls markers apart that are closer than this. */
const ONE_SPOT_KM = 0.02;

/** Markers drawn as one. Those that the server had already counted together are not in `items`. */
export interface Group extends Point {
  id: string;
  count: number;
  critical: boolean;
  items: MapItem[];
  /** Holds every member. */
  box: Box;
}

type Member = MapItem | Cluster;

function isItem(member: Member): member is MapItem {
  return 'look' in member;
}

function cornersOf(member: Member): Point[] {
  return isItem(member) || !member.bbox ? [member] : boxCorners(member.bbox);
}

/** A cluster's middle shifts with each new member and its corner seldom, so a ring keeps the focus. */
function idOf(member: Member): string {
  if (isItem(member)) return member.id;
  const [lng, lat] = member.bbox ?? [member.lng, member.lat];
  return `${lat},${lng}`;
}

function groupOf(members: Member[], at: Point): Group {
  const items = members.filter(isItem);
  const [first] = members;
  return {
    ...at,
    id: `group:${first ? idOf(first) : ''}`,
    count: members.reduce((sum, member) => sum + (isItem(member) ? 1 : member.count), 0),
    critical: members.some((member) =>
      isItem(member) ? isCritical(member.look) : member.critical,
    ),
    items,
    box: boxOfPoints(members.flatMap(cornersOf)),
  };
}

/** Merges whatever would overlap at this zoom, the server's clusters included. */
export function groupMarkers(items: MapItem[], clusters: Cluster[], zoom: number) {
  const level = Math.min(MAX_ZOOM, Math.floor(zoom));
  const index = new Supercluster<{ member: Member }>({
    // The library knows whole zooms only.
    radius: RADIUS_PIXELS / 2 ** (zoom - level),
    minZoom: level,
    maxZoom: level,
  }).load(
    [...items, ...clusters].map((member) => ({
      type: 'Feature',
      properties: { member },
      geometry: { type: 'Point', coordinates: [member.lng, member.lat] },
    })),
  );

  const singles: MapItem[] = [];
  const groups: Group[] = [];
  for (const { properties, geometry } of index.getClusters([-180, -90, 180, 90], level)) {
    const [lng = 0, lat = 0] = geometry.coordinates;
    if ('cluster_id' in properties) {
      const leaves = index.getLeaves(properties.cluster_id as number, Infinity);
      groups.push(
        groupOf(
          leaves.map((leaf) => leaf.properties.member),
          { lat, lng },
        ),
      );
    } else if (isItem(properties.member)) singles.push(properties.member);
    else groups.push(groupOf([properties.member], { lat, lng }));
  }
  return { singles, groups };
}

export function isOneSpot({ box }: Group): boolean {
  return distanceKm(...boxCorners(box)) < ONE_SPOT_KM;
}
