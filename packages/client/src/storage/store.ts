/** Text by key, on the device. Each promise settles only after its transaction has committed. */
export interface Store {
  read(key: string): Promise<string | undefined>;
  readAll(): Promise<string[]>;
  write(key: string, value: string): Promise<void>;
  /** Reads and writes in one transaction. Returning undefined removes the key. */
  update(key: string, change: (value: string | undefined) => string | undefined): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
  /** Calls back when another tab has written. Returns a function that stops listening. */
  watch(listener: () => void): () => void;
}

/** Each is a database of its own, so that dropping the cache cannot touch the outbox. */
export type StoreName = 'outbox' | 'cache' | 'drafts' | 'preferences';
