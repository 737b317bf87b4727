import { boxCenter } from '@relief/domain/geo/box';
import { sql } from 'kysely';

import type { Queries } from '../../../db/engine';
import type { AddressBook, House, Scope } from './address-book';

const MOST_CORES = 40;
const MOST_STREETS = 60;
/** 12, 12 A, 12 B and so on. */
const MOST_WITH_ONE_NUMBER = 60;
/** Enough to find one on the same side of the street. */
const NEIGHBOURS = 4;

function selectStreets(db: Queries, scope: Scope) {
  const streets = db
    .selectFrom('streets')
    .select(['id', 'name', 'town', 'region', 'postcode', 'core', 'lat', 'lng'])
    .select(['town_key as townKey', 'postcode_key as postcodeKey'])
    .limit(MOST_STREETS);
  if (scope === 'anywhere') return streets;
  if ('townKeys' in scope) return streets.where('town_key', 'in', scope.townKeys);
  if ('postcodeKeys' in scope) return streets.where('postcode_key', 'in', scope.postcodeKeys);
  const [west, south, east, north] = scope.box;
  const { lat, lng } = boxCenter(scope.box);
  return streets
    .where((street) => street.between('lat', south, north))
    .where((street) => {
      const sides = [street('lng', '>=', west), street('lng', '<=', east)];
      return west <= east ? street.and(sides) : street.or(sides);
    })
    .orderBy(sql`abs(lat - ${lat}) + abs(lng - ${lng})`);
}

/** Three short walks along the primary key, however long the street is. */
function selectHouses(streetId: number, number: number) {
  const houses = sql`select street_id as "streetId", number, label, lat, lng
    from houses where street_id = ${streetId}`;
  return sql`
    select * from (${houses} and number = ${number} limit ${sql.lit(MOST_WITH_ONE_NUMBER)}) as same
    union all select * from
      (${houses} and number < ${number} order by number desc limit ${sql.lit(NEIGHBOURS)}) as below
    union all select * from
      (${houses} and number > ${number} order by number limit ${sql.lit(NEIGHBOURS)}) as above`;
}

/** The imported addresses. */
export function databaseAddressBook(db: Queries): AddressBook {
  return {
    async coresSpelled(spellings) {
      const known = db.selectFrom('street_spellings').select('core').distinct();
      const rows = await known.where('spelling', 'in', spellings).limit(MOST_CORES).execute();
      return rows.map(({ core }) => core);
    },
    async coresStartingWith(prefix) {
      const rows = await db
        .selectFrom('street_spellings')
        .select('core')
        // Keys hold only digits and small letters, which every collation sorts alike.
        .where((row) => row.between('spelling', prefix, `${prefix}zzzz`))
        .whereRef('spelling', '=', 'core')
        .orderBy('spelling')
        .limit(MOST_CORES)
        .execute();
      return rows.map(({ core }) => core);
    },
    streets(scope, cores) {
      const streets = selectStreets(db, scope);
      return (cores ? streets.where('core', 'in', cores) : streets).execute();
    },
    async housesAround(streetIds, number) {
      const selects = streetIds.map((id) => selectHouses(id, number));
      return (await sql<House>`${sql.join(selects, sql` union all `)}`.execute(db)).rows;
    },
  };
}
