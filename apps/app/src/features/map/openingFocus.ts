import type { Disaster } from '@relief/domain/disasters/disaster';
import { boxAround, boxContains, boxOfPoints } from '@relief/domain/geo/box';
import { distanceKm, type Point } from '@relief/domain/geo/point';

import type { MapFocus } from '../../ui/map/mapItem';

/** A marker, or a cluster of so many. */
export type Activity = Point & { count?: number };

const NEARBY_KM = 50;
const SMALLEST_RADIUS_KM = 1.5;
/** How many of the nearest posts the opening view takes in. */
const NEIGHBOURS = 5;
const REGION_KM = 300;
/** With this share of the posts in one region, the strays do not widen the view. */
const BULK = 0.8;

function weightOf(posts: Activity[]): number {
  return posts.reduce((sum, { count = 1 }) => sum + count, 0);
}

/** Around the posts, leaving out a few far strays. */
export function focusOnPosts(posts: Activity[]): MapFocus {
  const around = (center: Point) => posts.filter((post) => distanceKm(center, post) <= REGION_KM);
  const heaviest = [...posts]
    .sort((one, other) => weightOf([other]) - weightOf([one]))
    .slice(0, NEIGHBOURS);
  const region = heaviest.map(around).find((near) => weightOf(near) >= BULK * weightOf(posts));
  const [only] = posts;
  if (only && posts.length === 1) return { box: boxAround(only, SMALLEST_RADIUS_KM) };
  return { box: boxOfPoints(region ?? posts) };
}

/** The user if something is happening near them, else the newest active event, else the posts. */
export function openingFocus(
  position: Point | null,
  disasters: Disaster[],
  posts: Activity[],
): MapFocus | undefined {
  const active = disasters.filter((disaster) => disaster.active);
  if (position) {
    const near = posts
      .map((post) => distanceKm(position, post))
      .filter((km) => km <= NEARBY_KM)
      .sort((one, other) => one - other)
      .slice(0, NEIGHBOURS);
    if (near.length > 0 || posts.length === 0) {
      return { box: boxAround(position, Math.max(SMALLEST_RADIUS_KM, ...near)) };
    }
  }
  for (const { bbox } of active) {
    const inside = posts.filter((post) => boxContains(bbox, post));
    if (inside.length > 0) return focusOnPosts(inside);
  }
  if (posts.length > 0) return focusOnPosts(posts);
  return active[0] && { box: active[0].bbox };
}
