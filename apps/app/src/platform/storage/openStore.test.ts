import 'fake-indexeddb/auto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Store, StoreName } from '@relief/client/storage/store';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { openStore as openWatermelonStore } from './openStore';
import { openStore as openIndexedDbStore } from './openStore.web';

// Under Node, WatermelonDB's SQLite adapter keeps its files in the working folder.
const folder = mkdtempSync(join(tmpdir(), 'relief-'));
process.chdir(folder);
afterAll(() => rmSync(folder, { recursive: true }));

describe.each([
  ['WatermelonDB', openWatermelonStore],
  ['IndexedDB', openIndexedDbStore],
])('a store on %s', (_name, open: (name: StoreName) => Store) => {
  const store = open('outbox');
  beforeEach(() => store.clear());

  it('gives back any text unchanged, and nothing for an unknown key', async () => {
    const text = "Need insulin.\nराम '; drop table entries; -- 🌊";
    await store.write("it's a key", text);
    expect(await store.read("it's a key")).toBe(text);
    expect(await store.read('other')).toBeUndefined();
  });

  it('keeps one value for a key, and removes it', async () => {
    await Promise.all([store.write('a', '1'), store.write('a', '2'), store.write('b', '3')]);
    expect((await store.readAll()).sort()).toEqual(['2', '3']);
    await store.remove('a');
    await store.remove('never written');
    expect(await store.readAll()).toEqual(['3']);
  });

  it('has committed a write by the time that it resolves', async () => {
    await store.write('request', 'water');
    expect(await open('outbox').read('request')).toBe('water');
  });

  it('loses none of many updates that are made at once', async () => {
    const addOne = () => store.update('count', (count = '0') => String(Number(count) + 1));
    await Promise.all(Array.from({ length: 20 }, addOne));
    expect(await store.read('count')).toBe('20');
  });

  it('keeps the value, and stays usable, when an update fails', async () => {
    await store.write('a', 'before');
    const failing = store.update('a', () => {
      throw new Error('refused');
    });
    await expect(failing).rejects.toThrow('refused');
    expect(await store.read('a')).toBe('before');
  });

  it('keeps the outbox when the cache is cleared', async () => {
    const cache = open('cache');
    await Promise.all([store.write('a', 'waiting'), cache.write('a', 'copy')]);
    await cache.clear();
    expect(await cache.readAll()).toEqual([]);
    expect(await store.readAll()).toEqual(['waiting']);
  });
});
