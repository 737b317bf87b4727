import type { Point } from '@relief/domain/geo/point';
import { PERIODS } from '@relief/domain/limits';

import type { Fix } from '../../platform/locationTypes';

/** What a form sends. */
export interface ChosenLocation extends Point {
  address?: string | null;
}

/** A fix that is rougher than this comes from the network, and can be in the wrong street. */
const ROUGH_METRES = 500;

/** Why a fix needs the user's word before it is used, if it does. */
export function doubtAbout(fix: Fix, deviceNow: number): 'old' | 'rough' | undefined {
  if (deviceNow - fix.takenAt > PERIODS.positionFixCurrent) return 'old';
  return (fix.accuracyMetres ?? 0) > ROUGH_METRES ? 'rough' : undefined;
}
