import type { Store } from '../storage/store';

/** A device's storage for tests. Tabs share one; `isFull` makes every write fail. */
export class MemoryStore implements Store {
  isFull = false;
  readonly values = new Map<string, string>();
  private readonly listeners = new Set<() => void>();

  async read(key: string) {
    return this.values.get(key);
  }

  async readAll() {
    return [...this.values.values()];
  }

  write(key: string, value: string) {
    return this.update(key, () => value);
  }

  async update(key: string, change: (value: string | undefined) => string | undefined) {
    const value = change(this.values.get(key));
    if (value === undefined) this.values.delete(key);
    else if (this.isFull) throw new Error('The storage is full');
    else this.values.set(key, value);
    for (const listener of this.listeners) listener();
  }

  remove(key: string) {
    return this.update(key, () => undefined);
  }

  async clear() {
    this.values.clear();
  }

  watch(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}
