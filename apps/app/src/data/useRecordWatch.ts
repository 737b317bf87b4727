import { boxAround } from '@relief/domain/geo/box';
import { publicPoint, type Point } from '@relief/domain/geo/point';
import { ALL_MAPS_CHANNEL } from '@relief/domain/live/channels';
import type { Route } from '@relief/domain/route';

import { replyKey } from './replies';
import { useClient } from './useClient';
import { useLiveRefetch, type LiveSource } from './useLiveRefetch';

/** Wide enough to hold the public point, also when it is coarsened. */
const WATCHED_RADIUS_KM = 1;

interface WatchOptions {
  /** Watched as well, for a record that is not on the map. */
  privateChannel?: string;
  /** Wider for a record that moves. */
  radiusKm?: number;
}

/** Reads one record's route again whenever the map reports a change to it. */
export function useRecordWatch(
  route: Route,
  id: string,
  position: Point | undefined,
  { privateChannel, radiusKm = WATCHED_RADIUS_KM }: WatchOptions = {},
): void {
  const when: LiveSource['when'] = (change) => change.id === id;
  const sources: LiveSource[] = [];
  if (position) {
    const box = boxAround(publicPoint(position), radiusKm);
    sources.push({ channel: ALL_MAPS_CHANNEL, box, when });
  }
  if (privateChannel) sources.push({ channel: privateChannel, when });
  useLiveRefetch(replyKey(useClient(), route, { params: { id } }), sources);
}
