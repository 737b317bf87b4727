import { boxAround } from '@relief/domain/geo/box';
import { publicPoint, type Point } from '@relief/domain/geo/point';
import { SECOND } from '@relief/domain/limits';
import { ALL_MAPS_CHANNEL } from '@relief/domain/live/channels';
import type { Category } from '@relief/domain/requests/vocabulary';

import type { LiveSource } from '../../data/useLiveRefetch';

/** Which open requests the board is about. */
export interface Scope {
  center: Point;
  radiusKm: number;
  categories: Category[];
}

export function scopeQuery({ center, radiusKm, categories }: Scope) {
  return { ...publicPoint(center), radiusKm, category: categories.join(',') };
}

export function requestChangesIn({ center, radiusKm }: Scope): LiveSource {
  return {
    channel: ALL_MAPS_CHANNEL,
    box: boxAround(center, radiusKm),
    when: (change) => change.type === 'request',
    throttleMs: 2 * SECOND,
  };
}
