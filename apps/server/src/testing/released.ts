import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';

import { onTestFinished, vi } from 'vitest';

import { sqliteFile, type Storage } from '../db/database';
import { temporaryFolder } from './temporary-folder';

/** Invented data as one release stored it. */
export function releasedSample(version: string) {
  const path = (name: string) =>
    fileURLToPath(new URL(`../../../../tests/released/${version}/${name}`, import.meta.url));
  const json = (name: string) => JSON.parse(readFileSync(path(name), 'utf8'));
  const recorded = json('replies.json');
  return {
    backup: path('relief.backup'),
    /** Only where the outbox's format was new. */
    readDevice: () => json('device.json'),
    /** What that release answered, and a name and password that it took. */
    recorded,
    sqliteFolder(): Storage {
      const data = temporaryFolder();
      writeFileSync(sqliteFile(data), gunzipSync(readFileSync(path('reliefmap.sqlite.gz'))));
      return { data };
    },
    /** For the running test, so that no token has lapsed and no timer is due. */
    returnToItsDay(): void {
      vi.useFakeTimers({ toFake: ['Date'], now: new Date(recorded.at), shouldAdvanceTime: true });
      onTestFinished(() => void vi.useRealTimers());
    },
  };
}
