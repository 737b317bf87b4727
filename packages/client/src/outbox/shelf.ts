import { createStore } from 'zustand/vanilla';

import { parseJson } from '../storage/json';
import type { Store } from '../storage/store';
import { recordSchema, type OutboxRecord } from './record';

/**
 * The stored records for one server, oldest first. Each has a key of its own and storage is the
 * only truth, so tabs can share it without a lock: at worst both send, and the server stores one.
 */
export class Shelf {
  readonly records = createStore<OutboxRecord[]>(() => []);
  private lastRead: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: Store,
    private readonly server: string,
  ) {}

  /** Reads take turns, so that an older one cannot replace a newer one on screen. */
  read(): Promise<OutboxRecord[]> {
    const read = this.lastRead.then(() => this.readNow());
    this.lastRead = read.catch(() => undefined);
    return read;
  }

  /** Rejects only if the record was not committed. */
  async add(record: Omit<OutboxRecord, 'position'>): Promise<void> {
    const last = (await this.read()).at(-1);
    const position = (last?.position ?? 0) + 1;
    await this.store.write(record.id, JSON.stringify({ ...record, position }));
    await this.read().catch(() => undefined);
  }

  /** Changes a record as it stands in storage now. Returning undefined removes it. */
  async change(id: string, change: (record: OutboxRecord) => OutboxRecord | undefined) {
    await this.store.update(id, (text) => {
      const record = parseJson(recordSchema, text);
      if (!record) return text;
      const changed = change(record);
      return changed && JSON.stringify(changed);
    });
    await this.read();
  }

  private async readNow(): Promise<OutboxRecord[]> {
    const records = (await this.store.readAll())
      .flatMap((text) => parseJson(recordSchema, text) ?? [])
      .filter((record) => record.server === this.server)
      .sort((first, second) => first.position - second.position);
    const isSame = JSON.stringify(records) === JSON.stringify(this.records.getState());
    if (!isSame) this.records.setState(records, true);
    return records;
  }
}
