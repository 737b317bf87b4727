import { mkdirSync, renameSync } from 'node:fs';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';

import { placeKey, wordsOf } from '../language/words';
import { bandOf } from './bands';
import { readTowns, readZips, type SourceTown, type SourceZip } from './sources';

const TABLES = `
  create table areas (id integer primary key, district, region, stateCode, countryCode, country);
  create table towns (key, name, area, population, band, lat, lng);
  create table other_names (key, town, primary key (key, town)) without rowid;
  create table zips (zip primary key, town, lat, lng) without rowid;`;

const INDEXES = `
  create index towns_by_key on towns (key);
  create index towns_by_position on towns (band, lng);
  vacuum;`;

/** The ZIP list has no populations; this stands in for one when equal names are ranked. */
const PEOPLE_PER_ZIP = 500;
/** Keeps the file small. Lesser towns seldom have a second name that people use. */
const LEAST_PEOPLE_FOR_OTHER_NAMES = 5000;
/** No digits, and long enough not to be an airport's code or a common word. */
const USABLE_OTHER_KEY = /^[a-z]{4,}$/;

function keyOf(town: SourceTown): string {
  return placeKey(wordsOf(town.name));
}

function otherKeysOf(town: SourceTown): Set<string> {
  if (town.population < LEAST_PEOPLE_FOR_OTHER_NAMES) return new Set();
  const keys = town.otherNames
    // GeoNames writes its own transliterations in lower case, and nobody types those.
    .filter((name) => !/^[a-z]/.test(name))
    .map((name) => placeKey(wordsOf(name)));
  const ownKey = keyOf(town);
  return new Set(keys.filter((key) => key !== ownKey && USABLE_OTHER_KEY.test(key)));
}

function identityOf(town: SourceTown): string {
  return `${town.stateCode}.${keyOf(town)}`;
}

/** Places with a post office that are too small for the list of towns, such as Chimney Rock. */
function postalTowns(zips: SourceZip[], towns: SourceTown[]): SourceTown[] {
  const listed = new Set(towns.filter((town) => town.stateCode).map(identityOf));
  const added = new Map<string, SourceTown>();
  for (const { town } of zips) {
    if (!town || listed.has(identityOf(town))) continue;
    const first = added.get(identityOf(town)) ?? town;
    added.set(identityOf(town), { ...first, population: first.population + PEOPLE_PER_ZIP });
  }
  return [...added.values()];
}

function fill(database: Sqlite.Database): void {
  const addArea = database.prepare('insert into areas values (null, ?, ?, ?, ?, ?)');
  const addTown = database.prepare('insert into towns values (?, ?, ?, ?, ?, ?, ?)');
  const addOtherName = database.prepare('insert into other_names values (?, ?)');
  const addZip = database.prepare('insert into zips values (?, ?, ?, ?)');
  const countries = new Intl.DisplayNames('en', { type: 'region' });
  const areaIds = new Map<string, number | bigint>();
  const townIds = new Map<string, number | bigint>();
  const towns = readTowns();
  const zips = readZips();

  for (const town of [...towns, ...postalTowns(zips, towns)]) {
    const { name, population, lat, lng } = town;
    const area = [town.district, town.region, town.stateCode, town.countryCode];
    const areaId =
      areaIds.get(area.join()) ?? addArea.run(area, countries.of(town.countryCode)).lastInsertRowid;
    areaIds.set(area.join(), areaId);
    const added = addTown.run(keyOf(town), name, areaId, population, bandOf(lat), lat, lng);
    for (const key of otherKeysOf(town)) addOtherName.run(key, added.lastInsertRowid);
    if (town.stateCode) townIds.set(identityOf(town), added.lastInsertRowid);
  }
  for (const { zip, town, lat, lng } of zips) {
    addZip.run(zip, town ? townIds.get(identityOf(town)) : null, lat, lng);
  }
}

/** Writes the world's towns and the US ZIP codes to one SQLite file, which appears whole or not at all. */
export function buildGazetteer(file: string): void {
  mkdirSync(dirname(file), { recursive: true });
  const unfinished = `${file}.${crypto.randomUUID()}.tmp`;
  const database = new Sqlite(unfinished);
  database.exec(TABLES);
  database.transaction(() => fill(database))();
  database.exec(INDEXES);
  database.close();
  renameSync(unfinished, file);
}
