import type { Change } from '@relief/domain/live/change';
import { ALL_MAPS_CHANNEL, COORDINATORS_CHANNEL, mapChannel } from '@relief/domain/live/channels';

import type { LiveSource } from './useLiveRefetch';

/** In a disaster something changes all the time, so a list reloads at most this often. */
const THROTTLE_MS = 2000;

/** Follows these types of change, in one event or in all, for a coordinator's lists and counts. */
export function coordinatorSources(types: Change['type'][], eventId?: string): LiveSource[] {
  return [eventId ? mapChannel(eventId) : ALL_MAPS_CHANNEL, COORDINATORS_CHANNEL].map(
    (channel) => ({
      channel,
      when: ({ type }) => types.includes(type),
      throttleMs: THROTTLE_MS,
    }),
  );
}
