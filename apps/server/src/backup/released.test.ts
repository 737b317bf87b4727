import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { withEngine, type Storage } from '../db/database';
import { migrate } from '../db/migrate';
import { releasedSample } from '../testing/released';
import { temporaryFolder } from '../testing/temporary-folder';
import { TestCaller } from '../testing/test-caller';
import { emptyStorage } from '../testing/test-storage';
import { testServer } from '../testing/use-test-server';
import { readEntries } from './format';
import { restore } from './restore';

async function restored(backup: string): Promise<Storage> {
  const storage = await emptyStorage();
  await restore(storage, backup);
  return storage;
}

async function storedRows(backup: string): Promise<Map<string, object[]>> {
  const tables = new Map<string, object[]>();
  let current = { table: '', columns: [] as string[] };
  for await (const entry of readEntries(backup)) {
    if (Array.isArray(entry)) {
      const row = Object.fromEntries(current.columns.map((name, at) => [name, entry[at]]));
      tables.get(current.table)?.push(row);
    } else if ('table' in entry) {
      current = entry;
      tables.set(entry.table, []);
    }
  }
  // A restore renews the feed's epoch, which is all that this table holds.
  tables.delete('meta');
  return tables;
}

describe.each(['0.1.0', '0.2.0'])('what %s stored', (version) => {
  const sample = releasedSample(version);

  test.each([
    ['database', async () => sample.sqliteFolder()],
    ['backup', () => restored(sample.backup)],
  ])('the %s keeps every row, reply, token and password', async (_, open) => {
    sample.returnToItsDay();
    const storage = await open();

    await withEngine(storage, async (engine) => {
      await migrate(engine);
      for (const [table, stored] of await storedRows(sample.backup)) {
        const { rows } = await sql`select * from ${sql.id(table)}`.execute(engine.read);
        expect(rows, table).toHaveLength(stored.length);
        for (const row of stored) expect(rows, table).toContainEqual(expect.objectContaining(row));
      }
    });

    const server = await testServer(storage);
    for (const { path, token, body } of sample.recorded.replies) {
      expect(await new TestCaller(server.url, token).must('GET', path), path).toMatchObject(body);
    }
    expect((await server.viewer.post('/api/sessions', sample.recorded.signIn)).status).toBe(200);
  });

  test('an upgraded database has the schema of a new one, so no released migration has changed', async () => {
    const schemaOf = (storage: Storage) =>
      withEngine(storage, async (engine) => {
        await migrate(engine);
        return (await sql`select name, sql from sqlite_master order by name`.execute(engine.read))
          .rows;
      });
    expect(await schemaOf(sample.sqliteFolder())).toEqual(
      await schemaOf({ data: temporaryFolder() }),
    );
  });
});
