import { boxCenter, boxWidth, type Box } from '@relief/domain/geo/box';
import { KM_PER_DEGREE } from '@relief/domain/geo/point';
import type { Translate } from '@relief/domain/messages/translator';

/** "120 × 80 km", measured across the middle. */
export function describeAreaSize(box: Box, t: Translate): string {
  const narrowing = Math.cos((boxCenter(box).lat * Math.PI) / 180);
  const km = (degrees: number) => Math.max(1, Math.round(degrees * KM_PER_DEGREE));
  return t('disasters.size', { width: km(boxWidth(box) * narrowing), height: km(box[3] - box[1]) });
}
