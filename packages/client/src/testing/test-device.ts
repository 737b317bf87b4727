import { randomUUID } from 'node:crypto';

import type { Device } from '../client';
import type { TokenStore } from '../session/session';
import { ManualClock } from './manual-clock';
import { MemoryStore } from './memory-store';

function memoryTokenStore(): TokenStore {
  let stored: string | null = null;
  return {
    read: async () => stored,
    write: async (value) => void (stored = value),
    clear: async () => void (stored = null),
  };
}

/** Its storage outlives any client that runs on it, as a phone's outlives the app. */
export function createTestDevice(
  network: Pick<Device, 'fetch' | 'openSocket'>,
  { clock = new ManualClock(), random = Math.random } = {},
) {
  return {
    fetch: (url, init) => network.fetch(url, init),
    openSocket: (url) => network.openSocket(url),
    stores: {
      outbox: new MemoryStore(),
      cache: new MemoryStore(),
      drafts: new MemoryStore(),
      preferences: new MemoryStore(),
    },
    tokenStore: memoryTokenStore(),
    clock,
    random,
    newId: () => randomUUID(),
    language: () => 'en',
  } satisfies Device;
}
