import { boxCenter } from '@relief/domain/geo/box';

import { centerOf } from './PinMap';
import { useActiveDisaster, useStartingFocus } from './startingFocus';
import { useDevicePosition } from './useDevicePosition';

/**
 * The point that a list is about until the user chooses one: the device's, or else where the map
 * would open. `preferEvent` is for people who work on a disaster from far away.
 */
export function useHereabouts({ preferEvent = false } = {}) {
  const { position } = useDevicePosition();
  const disaster = useActiveDisaster();
  const guess = centerOf(useStartingFocus());
  if (preferEvent && disaster) return { point: boxCenter(disaster.bbox), isDevice: false };
  return { point: position ?? guess, isDevice: position !== null };
}
