import * as z from 'zod';

import { parseJson } from './json';
import type { Store } from './store';

const INDEX_KEY = 'index';
const MOST_ENTRIES = 300;
const MOST_CHARACTERS = 3_000_000;

/** Keys and sizes, the most recently saved first. */
const indexSchema = z.array(z.tuple([z.string(), z.number()]));

export interface Cached<Value> {
  value: Value;
  savedAt: number;
}

/**
 * Copies of the server's replies, for reading with no network. It is bounded and disposable, so
 * a storage failure reads as a miss and is never reported.
 */
export class OfflineCache {
  private pending: Promise<unknown> = Promise.resolve();

  constructor(private readonly store: Store) {}

  read<Value>(key: string, schema: z.ZodType<Value>): Promise<Cached<Value> | undefined> {
    const entrySchema = z.object({ value: schema, savedAt: z.number() });
    return this.inTurn(
      async () => parseJson(entrySchema, await this.store.read(key)) as Cached<Value> | undefined,
    );
  }

  write(key: string, entry: Cached<unknown>): Promise<void> {
    const text = JSON.stringify(entry);
    if (text.length > MOST_CHARACTERS) return this.remove(key);
    return this.inTurn(async () => {
      const evicted: string[] = [];
      await this.store.update(INDEX_KEY, (stored) => {
        const others = (parseJson(indexSchema, stored) ?? []).filter(([other]) => other !== key);
        const kept: z.output<typeof indexSchema> = [[key, text.length]];
        let total = text.length;
        for (const [other, size] of others) {
          total += size;
          if (kept.length < MOST_ENTRIES && total <= MOST_CHARACTERS) kept.push([other, size]);
          else evicted.push(other);
        }
        return JSON.stringify(kept);
      });
      await Promise.all(evicted.map((other) => this.store.remove(other)));
      await this.store.write(key, text);
    });
  }

  remove(key: string): Promise<void> {
    return this.inTurn(() => this.store.remove(key));
  }

  clear(): Promise<void> {
    return this.inTurn(() => this.store.clear());
  }

  /** In order, so that a write begun before a sign-out cannot land after the clearing. */
  private inTurn<Result>(task: () => Promise<Result>): Promise<Result | undefined> {
    const result = this.pending.then(task).catch(() => undefined);
    this.pending = result;
    return result;
  }
}
