import { LRUCache } from 'lru-cache';

import type { Queries } from '../../../db/engine';
import type { Transaction } from '../../../db/transaction';
import { townNearest } from '../gazetteer/gazetteer';
import { streetNameOf } from '../language/street-name';
import type { Address, House, Street } from './address-book';
import { houseOf, spellingsOf, streetOf } from './entries';

const LARGEST_CHUNK = 256;
const REMEMBERED_STREETS = 5000;

export interface AddressEntry {
  street: Street;
  house: House;
}

/** Does the text work for each address, so that it happens outside the transaction. */
export function addressPreparer(): (address: Address) => AddressEntry {
  const streets = new LRUCache<string, Street>({ max: REMEMBERED_STREETS });
  return (given) => {
    // With neither a town nor a postcode, every Main Street in a file would be one street.
    const town = given.town || given.postcode ? given.town : (townNearest(given)?.name ?? '');
    const address = { ...given, town };
    const { street: name, postcode, lat, lng } = address;
    const key = [name, town, postcode, Math.floor(lat), Math.floor(lng)].join('\n');
    const street = streets.get(key) ?? streetOf(address);
    streets.set(key, street);
    return { street, house: houseOf(address, street.id) };
  };
}

/** Sizes are powers of two: each distinct size is one more prepared statement held in memory. */
function* evenChunks<Item>(items: readonly Item[]): Generator<Item[]> {
  let start = 0;
  for (let size = LARGEST_CHUNK; size >= 1; size /= 2) {
    for (; items.length - start >= size; start += size) yield items.slice(start, start + size);
  }
}

async function saveStreets(db: Queries, streets: Street[]): Promise<void> {
  const rows = streets.map(({ townKey, postcodeKey, ...street }) => ({
    ...street,
    town_key: townKey,
    postcode_key: postcodeKey,
  }));
  const newNames = new Set<string>();
  for (const chunk of evenChunks(rows)) {
    const insert = db.insertInto('streets').values(chunk);
    const added = await insert
      .onConflict((known) => known.doNothing())
      .returning('name')
      .execute();
    for (const { name } of added) newNames.add(name);
  }
  const spellings = [...newNames]
    .map(streetNameOf)
    .flatMap((name) => spellingsOf(name).map((spelling) => ({ spelling, core: name.core })));
  for (const chunk of evenChunks(spellings)) {
    const insert = db.insertInto('street_spellings').values(chunk);
    await insert.onConflict((known) => known.doNothing()).execute();
  }
}

/** Returns how many were new. An address that is known already keeps its position. */
export async function saveAddresses({ db }: Transaction, entries: AddressEntry[]): Promise<number> {
  await saveStreets(db, [...new Map(entries.map(({ street }) => [street.id, street])).values()]);
  const rows = entries.map(({ house: { streetId, ...house } }) => ({
    ...house,
    street_id: streetId,
  }));
  let added = 0;
  for (const chunk of evenChunks(rows)) {
    const insert = db.insertInto('houses').values(chunk);
    const result = await insert.onConflict((known) => known.doNothing()).executeTakeFirst();
    added += Number(result.numInsertedOrUpdatedRows);
  }
  return added;
}
