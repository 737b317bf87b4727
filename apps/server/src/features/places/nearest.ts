import { boxAround } from '@relief/domain/geo/box';
import { distanceKm, type Point } from '@relief/domain/geo/point';
import { sql } from 'kysely';

import type { Queries } from '../../db/engine';
import type { PlaceRow } from '../../db/rows/places';
import { withinBox } from '../../db/within-box';
import { selectPlaces } from './commands';

/** Searched in turn, so that a place with many near it never sorts those of a whole region. */
const RADII_KM = [10, 50, 300];

/** Nearest first, by a flat-earth distance that is close enough at this range. */
function selectNearest(db: Queries, { lat, lng }: Point, radiusKm: number) {
  const northward = sql`(lat - ${lat})`;
  const apart = sql`abs(lng - ${lng})`;
  const shortWayRound = sql`(case when ${apart} > 180 then 360 - ${apart} else ${apart} end)`;
  const eastward = sql`(${shortWayRound} * ${Math.cos((lat * Math.PI) / 180)})`;
  return selectPlaces(db)
    .where(withinBox(boxAround({ lat, lng }, radiusKm), 'lat', 'lng'))
    .orderBy(sql`${northward} * ${northward} + ${eastward} * ${eastward}`)
    .orderBy('id');
}

export async function findNearestPlaces(
  db: Queries,
  center: Point,
  { limit, onlyOpenShelters = false }: { limit: number; onlyOpenShelters?: boolean },
): Promise<PlaceRow[]> {
  let rows: PlaceRow[] = [];
  for (const radiusKm of RADII_KM) {
    let query = selectNearest(db, center, radiusKm).limit(limit);
    if (onlyOpenShelters)
      query = query.where('kind', '=', 'shelter').where('state', '!=', 'closed');
    rows = await query.execute();
    const farthest = rows[limit - 1];
    if (farthest && distanceKm(center, farthest) <= radiusKm) break;
  }
  return rows;
}
