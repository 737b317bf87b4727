import type { Queries } from '../../db/engine';
import type { ListingRow } from '../../db/rows/family';
import { distanceBetween, isSlipFor, keyOf, keysOf, pairsOf, spellingsOf, wordsOf } from './names';

/** For a typed word, the commonest listed words that it may be a slip for. */
const CORRECTIONS = 12;

/** For one look-up, however many people share the name. */
const CANDIDATES = 100;

export async function indexName(db: Queries, { user_id, name }: ListingRow): Promise<void> {
  const words = wordsOf(name);
  const keys = keysOf(words).map((key) => ({ key, user_id }));
  await db.insertInto('name_keys').values(keys).execute();
  for (const word of new Set(words)) {
    await db
      .insertInto('name_spellings')
      .values(spellingsOf(word).map((spelling) => ({ spelling, word, uses: 1 })))
      .onConflict((conflict) =>
        conflict
          .columns(['spelling', 'word'])
          .doUpdateSet((row) => ({ uses: row('name_spellings.uses', '+', 1) })),
      )
      .execute();
  }
}

export async function unindexName(db: Queries, { user_id, name }: ListingRow): Promise<void> {
  const words = wordsOf(name);
  await db
    .deleteFrom('name_keys')
    .where((row) => row('key', 'in', keysOf(words)).and('user_id', '=', user_id))
    .execute();
  for (const word of new Set(words)) {
    const spellings = spellingsOf(word);
    await db
      .updateTable('name_spellings')
      .set((row) => ({ uses: row('uses', '-', 1) }))
      .where((row) => row('spelling', 'in', spellings).and('word', '=', word))
      .execute();
    await db
      .deleteFrom('name_spellings')
      .where((row) => row('spelling', 'in', spellings).and('uses', '=', 0))
      .execute();
  }
}

/** The typed word, and the listed words that it may be a slip for. */
async function readingsOf(db: Queries, typed: string): Promise<string[]> {
  const rows = await db
    .selectFrom('name_spellings')
    .select('word')
    .where('spelling', 'in', spellingsOf(typed))
    .orderBy('uses', 'desc')
    .execute();
  const near = [...new Set(rows.map(({ word }) => word))].filter((word) => isSlipFor(typed, word));
  return [typed, ...near.slice(0, CORRECTIONS)];
}

function readListings(db: Queries, keys: string[]): Promise<ListingRow[]> {
  const holders = db.selectFrom('name_keys').select('user_id').where('key', 'in', keys);
  const query = db.selectFrom('listings').selectAll();
  return query.where('user_id', 'in', holders.limit(CANDIDATES)).execute();
}

/** Listings with this name, the closest first. It reads keys only, never the whole table. */
export async function findListings(db: Queries, name: string): Promise<ListingRow[]> {
  const typed = wordsOf(name);
  const readings = await Promise.all(typed.map((word) => readingsOf(db, word)));
  const nearKeys =
    readings.length === 1
      ? readings
      : pairsOf(readings).map(([ones, others]) =>
          ones.flatMap((one) => others.map((other) => keyOf([one, other]))),
        );
  // Exact keys are read by themselves, so that a common name one slip away cannot crowd them out.
  const lookUps = [...keysOf(typed).map((key) => [key]), ...nearKeys];
  const found = (await Promise.all(lookUps.map((keys) => readListings(db, keys)))).flat();
  return [...new Map(found.map((listing) => [listing.id, listing])).values()]
    .flatMap((listing) => {
      const distance = distanceBetween(typed, wordsOf(listing.name));
      return distance === null ? [] : { listing, distance };
    })
    .sort((one, other) => one.distance - other.distance)
    .map(({ listing }) => listing);
}
