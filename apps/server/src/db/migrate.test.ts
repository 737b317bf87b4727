import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { emptyStorage } from '../testing/test-storage';
import { withEngine, type Storage } from './database';
import type { Queries } from './engine';
import { migrate } from './migrate';
import type { Migration } from './migration';
import { MIGRATIONS } from './migrations/index';

const run = (storage: Storage, migrations?: Record<string, Migration>) =>
  withEngine(storage, (engine) => migrate(engine, migrations));

async function readAll(db: Queries) {
  const tables: Record<string, unknown[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    tables[name] = (await sql`select * from ${sql.id(name)}`.execute(db)).rows;
  }
  return tables;
}

const contentsOf = (storage: Storage) => withEngine(storage, ({ read }) => readAll(read));

/** Puts a row in each table that has none, so that later migrations meet data. */
async function seed(db: Queries) {
  const contents = await readAll(db);
  for (const { name, columns } of await db.introspection.getTables()) {
    if (contents[name].length > 0) continue;
    const names = sql.join(columns.map((column) => sql.id(column.name)));
    const values = columns.map(({ dataType }) =>
      /text|blob|bytea/i.test(dataType) ? 'seeded' : 1,
    );
    await sql`insert into ${sql.id(name)} (${names}) values (${sql.join(values)})`.execute(db);
  }
}

test('each migration keeps the rows that were there before it', async () => {
  const steps = Object.entries(MIGRATIONS);
  await withEngine(await emptyStorage(), async (engine) => {
    let before = {};
    for (let count = 1; count <= steps.length; count++) {
      await migrate(engine, Object.fromEntries(steps.slice(0, count)));
      const { migrations, ...after } = await readAll(engine.read);
      expect(migrations).toHaveLength(count);
      expect(after, `after ${steps[count - 1][0]}`).toMatchObject(before);
      await engine.transact(seed);
      const { migrations: _names, ...seeded } = await readAll(engine.read);
      before = seeded;
    }
  });
});

test('an upgrade that fails leaves the database as it was', async () => {
  const storage = await emptyStorage();
  await run(storage);
  await withEngine(storage, (engine) => engine.transact(seed));
  const before = await contentsOf(storage);

  const upgrade = run(storage, {
    ...MIGRATIONS,
    works: (db) => db.schema.dropTable('tokens').execute(),
    fails: () => Promise.reject(new Error('halfway')),
  });
  await expect(upgrade).rejects.toThrow('halfway');
  expect(await contentsOf(storage)).toEqual(before);
});

test('a database from a newer version is refused untouched', async () => {
  const storage = await emptyStorage();
  const [first] = Object.entries(MIGRATIONS);
  await run(storage, Object.fromEntries([first, ['from-the-future', async () => {}]]));
  const before = await contentsOf(storage);

  await expect(run(storage)).rejects.toThrow('newer Relief Map');
  expect(await contentsOf(storage)).toEqual(before);
});

test('servers that start together apply each migration once', async () => {
  const storage = await emptyStorage();
  let runs = 0;
  const migrations = { ...MIGRATIONS, counted: async () => void (runs += 1) };
  await Promise.all(Array.from({ length: 4 }, () => run(storage, migrations)));
  expect(runs).toBe(1);
});
