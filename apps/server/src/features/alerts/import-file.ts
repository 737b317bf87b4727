import { createReadStream } from 'node:fs';

import type { Database } from '../../db/database';
import type { CapMessage } from './cap/message';
import { readCap } from './cap/read-cap';
import { parseXml } from './cap/xml';
import { readLimited } from './read-limited';
import { saveAlert, type SaveOutcome } from './store';

/** Loads every CAP message in a file. Links in it are not followed. */
export async function importAlertFile(database: Database, path: string) {
  const messages = readCap(parseXml(await readLimited(createReadStream(path))));
  return database.write(async (tx) => {
    const results: { message: CapMessage; outcome: SaveOutcome }[] = [];
    for (const message of messages)
      results.push({ message, outcome: await saveAlert(tx, message) });
    return results;
  });
}
