import { appSchema, Database, Model, Q, tableSchema } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import type { Store, StoreName } from '@relief/client/storage/store';

/**
 * WatermelonDB empties a database whose version changes with no migration. Records therefore
 * carry their own format inside `value`, and this schema stays as it is.
 */
const schema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: 'entries',
      columns: [
        { name: 'name', type: 'string', isIndexed: true },
        { name: 'value', type: 'string' },
      ],
    }),
  ],
});

class Entry extends Model {
  static override table = 'entries';

  get value(): string {
    return this._getRaw('value') as string;
  }

  fill(name: string, value: string): void {
    this._setRaw('name', name);
    this._setRaw('value', value);
  }
}

export function openStore(name: StoreName): Store {
  const database = new Database({
    adapter: new SQLiteAdapter({ dbName: `relief-${name}`, schema, jsi: false }),
    modelClasses: [Entry],
  });
  const entries = database.get<Entry>(Entry.table);

  async function find(key: string): Promise<Entry | undefined> {
    const [entry] = await entries.query(Q.where('name', key)).fetch();
    return entry;
  }

  const update: Store['update'] = (key, change) =>
    database.write(async () => {
      const entry = await find(key);
      const value = change(entry?.value);
      // Replaced, not updated: an update changes the model in memory even when its commit fails.
      await database.batch(
        entry?.prepareDestroyPermanently(),
        value !== undefined && entries.prepareCreate((created) => created.fill(key, value)),
      );
    });

  return {
    read: async (key) => (await find(key))?.value,
    readAll: async () => (await entries.query().fetch()).map((entry) => entry.value),
    write: (key, value) => update(key, () => value),
    update,
    remove: (key) => update(key, () => undefined),
    clear: () => database.write(() => entries.query().destroyAllPermanently()),
    // A phone runs one copy of the app.
    watch: () => () => undefined,
  };
}
