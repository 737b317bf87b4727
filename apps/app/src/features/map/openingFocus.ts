import type { Disaster } from '@relief/domain/disasters/disaster';
import { boxAround, boxContains, boxCorners, boxOfPoints, type Box } from '@relief/domain/geo/box';
import { distanceKm, type Point } from '@relief/domain/geo/point';

import type { MapFocus } from '../../ui/map/mapItem';

/** A marker, or a cluster of so many inside a box. */
type Activity = Point & { count?: number; bbox?: Box };

const NEARBY_KM = 50;
const SMALLEST_RADIUS_KM = 1;
/** For a user among so many posts that the server sent only their number. */
const CROWDED_RADIUS_KM = 3;
/** How many of the nearest posts the opening view takes in. */
const NEIGHBOURS = 5;
const REGION_KM = 300;
/** With this share of the posts in one region, the strays do not widen the view. */
const BULK = 0.8;

function weightOf(posts: Activity[]): number {
  return posts.reduce((sum, { count = 1 }) => sum + count, 0);
}

/** All of the posts, and some ground round the first point. */
function frame(first: Point, posts: Activity[]): MapFocus {
  const points = posts.flatMap((post) => (post.bbox ? boxCorners(post.bbox) : post));
  return { box: boxOfPoints([...boxCorners(boxAround(first, SMALLEST_RADIUS_KM)), ...points]) };
}

function focusOnPosts(posts: Activity[]): MapFocus | undefined {
  const heaviest = [...posts].sort((one, other) => weightOf([other]) - weightOf([one]));
  for (const center of heaviest.slice(0, NEIGHBOURS)) {
    const region = posts.filter((post) => distanceKm(center, post) <= REGION_KM);
    if (weightOf(region) >= BULK * weightOf(posts)) return frame(center, region);
  }
  return heaviest[0] && frame(heaviest[0], posts);
}

function focusOnUser(position: Point, posts: Activity[]): MapFocus | undefined {
  if (posts.some(({ bbox }) => bbox && boxContains(bbox, position))) {
    return { box: boxAround(position, CROWDED_RADIUS_KM) };
  }
  const near = posts
    .filter((post) => distanceKm(position, post) <= NEARBY_KM)
    .sort((one, other) => distanceKm(position, one) - distanceKm(position, other));
  return near.length > 0 || posts.length === 0
    ? frame(position, near.slice(0, NEIGHBOURS))
    : undefined;
}

function focusOnDisaster({ bbox }: Disaster, posts: Activity[]): MapFocus | undefined {
  const inside = posts.filter((post) => boxContains(bbox, post));
  const spillsOver = (post: Activity) =>
    post.bbox && !boxCorners(post.bbox).every((corner) => boxContains(bbox, corner));
  return inside.some(spillsOver) ? { box: bbox } : focusOnPosts(inside);
}

/** The user if something is happening near them, else the newest active event, else the posts. */
export function openingFocus(
  position: Point | null,
  disasters: Disaster[],
  posts: Activity[],
): MapFocus | undefined {
  const active = disasters.filter((disaster) => disaster.active);
  return (
    (position && focusOnUser(position, posts)) ??
    active.map((disaster) => focusOnDisaster(disaster, posts)).find(Boolean) ??
    focusOnPosts(posts) ??
    (active[0] && { box: active[0].bbox })
  );
}
