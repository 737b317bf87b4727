import { describe, expect, it } from 'vitest';
import * as z from 'zod';

import { MemoryStore } from '../testing/memory-store';
import { OfflineCache } from './offline-cache';

function openCache() {
  const store = new MemoryStore();
  const cache = new OfflineCache(store);
  return {
    store,
    cache,
    write: (key: string, value: unknown) => cache.write(key, { value, savedAt: 1 }),
    read: async (key: string) => (await cache.read(key, z.string()))?.value,
  };
}

describe('the offline cache', () => {
  it('drops what was saved longest ago when it holds too many entries', async () => {
    const { store, write, read } = openCache();
    for (let index = 0; index < 350; index++) {
      await write(`reply ${index}`, 'text');
      await write('thread', 'kept fresh');
    }
    expect(store.values.size).toBeLessThanOrEqual(301);
    expect(await read('reply 0')).toBeUndefined();
    expect(await read('thread')).toBe('kept fresh');
  });

  it('stays under its size, and refuses one entry that would fill it', async () => {
    const { store, write, read } = openCache();
    for (const key of 'abcde') await write(key, 'x'.repeat(900_000));
    await write('huge', 'x'.repeat(3_000_001));
    expect([...store.values.keys()].sort()).toEqual(['c', 'd', 'e', 'index']);
    expect(await read('huge')).toBeUndefined();
  });

  it('reads a copy in an older shape, or a failed write, as a miss', async () => {
    const { store, write, read } = openCache();
    await write('old', { shape: 'older' });
    store.isFull = true;
    await write('new', 'text');
    expect([await read('old'), await read('new')]).toEqual([undefined, undefined]);
  });

  it('keeps nothing that was being written when it was cleared', async () => {
    const { store, cache, write } = openCache();
    await Promise.all([write('phone', '555 0100'), cache.clear()]);
    expect(store.values.size).toBe(0);
  });
});
