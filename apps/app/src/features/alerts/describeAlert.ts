import type { Alert, AlertOutline } from '@relief/domain/alerts/alert';
import type { Point } from '@relief/domain/geo/point';

import type { MapArea } from '../../ui/map/mapItem';
import { ALERT_COLORS } from '../../ui/palette';

const LONGEST_TITLE = 70;

/** Some issuers translate only the headline. Others fill it with dates, which makes it long. */
export function titleOf({ event, headline }: Alert): string {
  return headline && headline.length <= LONGEST_TITLE ? headline : event;
}

/** A saved copy can outlast what it tells of. */
export function lastsAt(now: number) {
  return ({ endsAt }: { endsAt: string }) => Date.parse(endsAt) > now;
}

/** The gravest comes last, so that it is drawn on top. */
export function toAreas(outlines: AlertOutline[]): (MapArea & { outline: Point[] })[] {
  return outlines
    .map(({ severity, corners }, index) => ({
      id: `alert-${index}`,
      color: ALERT_COLORS[severity],
      outline: corners.map(([lat, lng]) => ({ lat, lng })),
    }))
    .reverse();
}
