import type { Store, StoreName } from '@relief/client/storage/store';

import { openStore } from '../platform/storage/openStore';

/** Opened once for the life of the app: WatermelonDB allows one connection to a database. */
export const stores: Record<StoreName, Store> = {
  outbox: openStore('outbox'),
  cache: openStore('cache'),
  drafts: openStore('drafts'),
  preferences: openStore('preferences'),
};
