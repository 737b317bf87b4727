import { distanceKm, type Point } from '@relief/domain/geo/point';

/** Beyond this, nearness says nothing about which place is meant, and size decides. */
const INFLUENCE_KM = 1500;

/** Where the user is looking, or where an event is. */
export interface Focus extends Point {
  /** Added to every distance from it, for a point that counts for less. */
  handicapKm?: number;
}

export function distanceToFocus(place: Point, focus: readonly Focus[]): number {
  const distances = focus.map((point) => distanceKm(point, place) + (point.handicapKm ?? 0));
  return Math.min(INFLUENCE_KM, ...distances);
}
