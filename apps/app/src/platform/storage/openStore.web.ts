import type { Store, StoreName } from '@relief/client/storage/store';
import { openDB, type IDBPDatabase, type IDBPObjectStore } from 'idb';

type Schema = { entries: { key: string; value: string } };
type Entries = IDBPObjectStore<Schema, ['entries'], 'entries', 'readwrite'>;

/**
 * IndexedDB, not WatermelonDB: its web adapter saves on a timer and lets tabs overwrite each
 * other, so a post could be lost after the app had said "saved".
 */
export function openStore(name: StoreName): Store {
  const databaseName = `relief-${name}`;
  let connection: Promise<IDBPDatabase<Schema>> | undefined;

  // Browsers close connections (Safari in the background, any when site data is cleared), so the
  // next call opens a new one.
  function connect(): Promise<IDBPDatabase<Schema>> {
    connection ??= openDB<Schema>(databaseName, 1, {
      upgrade: (database) => database.createObjectStore('entries'),
      blocking: disconnect,
      terminated: disconnect,
    });
    return connection;
  }

  function disconnect(): void {
    connection?.then((database) => database.close()).catch(() => undefined);
    connection = undefined;
  }

  async function withDatabase<Result>(task: (database: IDBPDatabase<Schema>) => Promise<Result>) {
    try {
      return await task(await connect());
    } catch (error) {
      disconnect();
      throw error;
    }
  }

  async function commit(change: (entries: Entries) => Promise<unknown>): Promise<void> {
    await withDatabase(async (database) => {
      // By default a browser reports a commit before the data is on disk.
      const durability = name === 'outbox' ? 'strict' : 'relaxed';
      const transaction = database.transaction('entries', 'readwrite', { durability });
      await Promise.all([change(transaction.store), transaction.done]);
    });
    const channel = new BroadcastChannel(databaseName);
    channel.postMessage('changed');
    channel.close();
  }

  return {
    read: (key) => withDatabase((database) => database.get('entries', key)),
    readAll: () => withDatabase((database) => database.getAll('entries')),
    async write(key, value) {
      await commit((entries) => entries.put(value, key));
      if (name === 'outbox') askNotToBeEvicted();
    },
    update: (key, change) =>
      commit(async (entries) => {
        const value = change(await entries.get(key));
        await (value === undefined ? entries.delete(key) : entries.put(value, key));
      }),
    remove: (key) => commit((entries) => entries.delete(key)),
    clear: () => commit((entries) => entries.clear()),
    watch(listener) {
      const channel = new BroadcastChannel(databaseName);
      channel.addEventListener('message', listener);
      return () => channel.close();
    },
  };
}

/** A browser that is short of space deletes a site's data, unless it has agreed not to. */
function askNotToBeEvicted(): void {
  // Pages on plain HTTP have no `navigator.storage`.
  globalThis.navigator?.storage?.persist().catch(() => undefined);
}
