import { boxAround } from '@relief/domain/geo/box';
import type { Point } from '@relief/domain/geo/point';
import { sql } from 'kysely';

import type { Queries } from '../../db/engine';
import { withinBox } from '../../db/within-box';
import { selectPlaces } from './commands';

const RADIUS_KM = 300;

/** Nearest first, by a flat-earth distance that is close enough at this range. */
export function selectNearestPlaces(db: Queries, { lat, lng }: Point) {
  const northward = sql`(lat - ${lat})`;
  const apart = sql`abs(lng - ${lng})`;
  const shortWayRound = sql`(case when ${apart} > 180 then 360 - ${apart} else ${apart} end)`;
  const eastward = sql`(${shortWayRound} * ${Math.cos((lat * Math.PI) / 180)})`;
  return selectPlaces(db)
    .where(withinBox(boxAround({ lat, lng }, RADIUS_KM), 'lat', 'lng'))
    .orderBy(sql`${northward} * ${northward} + ${eastward} * ${eastward}`)
    .orderBy('id');
}
