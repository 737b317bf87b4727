import { distanceKm, type Point } from '@relief/domain/geo/point';

/** Beyond this, nearness says nothing about which place is meant, and size decides. */
const INFLUENCE_KM = 1500;
/** The user's own view counts for more than an event: later points seem this much farther. */
const LATER_POINT_FACTOR = 2;

/** How far a place is from what the user is looking at, or else from an active event. */
export function distanceToFocus(place: Point, focus: readonly Point[]): number {
  const distances = focus.map(
    (point, at) => distanceKm(point, place) * (at === 0 ? 1 : LATER_POINT_FACTOR),
  );
  return Math.min(INFLUENCE_KM, ...distances);
}
