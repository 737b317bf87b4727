import { existsSync } from 'node:fs';

import { boxAround } from '@relief/domain/geo/box';
import { distanceKm, type Point } from '@relief/domain/geo/point';
import Sqlite from 'better-sqlite3';

import { bandOf } from './bands';
import { buildGazetteer } from './build';
import { GAZETTEER_FILE } from './file';
import type { Town } from './town';

const DETAILS = 'name, population, lat, lng, district, region, stateCode, countryCode, country';
const TOWNS = `select key, ${DETAILS} from towns join areas on areas.id = towns.area`;

/** Most points have a town within the first radius, which keeps the usual search short. */
const SEARCH_RADII_KM = [3, 12, 40, 100];
const COMPLETIONS = 200;

function open() {
  // A release holds the file. A source checkout makes it on first use.
  if (!existsSync(GAZETTEER_FILE)) buildGazetteer(GAZETTEER_FILE);
  const database = new Sqlite(GAZETTEER_FILE, { readonly: true });
  database.pragma('cache_size = -2000');
  return {
    byId: database.prepare<[number], Town>(`${TOWNS} where towns.rowid = ?`),
    byKeys: database.prepare<[string], Town>(
      `${TOWNS} where key in (select value from json_each(?))`,
    ),
    byOtherKeys: database.prepare<[string], Town>(
      `select other_names.key, ${DETAILS} from other_names
        join towns on towns.rowid = other_names.town join areas on areas.id = towns.area
        where other_names.key in (select value from json_each(?))`,
    ),
    byPrefix: database.prepare<[string, string], Town>(
      `${TOWNS} where key > ? and key < ? order by population desc limit ${COMPLETIONS}`,
    ),
    inBand: database.prepare<[number, number, number], Point & { id: number }>(
      'select rowid as id, lat, lng from towns where band = ? and lng between ? and ?',
    ),
    zip: database.prepare<[string], Point & { town: number | null }>(
      'select town, lat, lng from zips where zip = ?',
    ),
  };
}

let statements: ReturnType<typeof open> | undefined;

/** The file never changes, so one handle, opened on first use, serves the whole process. */
function file() {
  return (statements ??= open());
}

export function townsWithKeys(keys: readonly string[]): Town[] {
  return file().byKeys.all(JSON.stringify(keys));
}

/** Munich for "munchen". Each town's `key` is the one that found it. */
export function townsAlsoKnownAs(keys: readonly string[]): Town[] {
  return file().byOtherKeys.all(JSON.stringify(keys));
}

/** The largest towns whose names begin so. */
export function townsStartingWith(prefix: string): Town[] {
  return file().byPrefix.all(prefix, `${prefix}~`);
}

function townsAround(point: Point, radiusKm: number) {
  const [west, south, east, north] = boxAround(point, radiusKm);
  const { inBand } = file();
  const towns = [];
  for (let band = bandOf(south); band <= bandOf(north); band += 1) {
    if (west <= east) towns.push(...inBand.all(band, west, east));
    else towns.push(...inBand.all(band, west, 180), ...inBand.all(band, -180, east));
  }
  return towns;
}

export function townNearest(point: Point): Town | undefined {
  for (const radiusKm of SEARCH_RADII_KM) {
    const [nearest] = townsAround(point, radiusKm)
      .map((town) => ({ id: town.id, km: distanceKm(point, town) }))
      .sort((one, other) => one.km - other.km);
    if (nearest && nearest.km <= radiusKm) return file().byId.get(nearest.id);
  }
  return undefined;
}

export function findZip(zip: string): (Point & { town: Town }) | undefined {
  const row = file().zip.get(zip);
  if (!row) return undefined;
  const town = row.town === null ? townNearest(row) : file().byId.get(row.town);
  return town && { lat: row.lat, lng: row.lng, town };
}
