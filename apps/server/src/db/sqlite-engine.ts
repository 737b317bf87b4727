import { existsSync, writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Engine, Queries } from './engine';
import { createGroupCommit } from './group-commit';

function queriesOver(connection: Sqlite.Database): Queries {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (text) => connection.prepare(text),
  });
  const database = { prepare: (text: string) => statements.memo(text), close: () => {} };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

export function openSqlite(file: string): Engine {
  // SQLite would let every user read it. Its log files take on this file's mode.
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const writer = new Sqlite(file);
  writer.pragma('journal_mode = WAL');
  // With less than FULL, a commit in WAL mode is not synced, and a power cut loses it.
  writer.pragma('synchronous = FULL');
  writer.pragma('fullfsync = ON');
  // Erased text is overwritten in the file, not just unlinked.
  writer.pragma('secure_delete = ON');
  // A savepoint's undo log serves no recovery, and would otherwise spill into a temporary file.
  writer.pragma('temp_store = MEMORY');
  // In pages of 4 kB. A page that changes often is then copied out of the log, and synced, once.
  writer.pragma('wal_autocheckpoint = 20000');
  // SQLite's own wait for another process would block the event loop; the group commit waits.
  writer.pragma('busy_timeout = 0');
  const reader = new Sqlite(file, { readonly: true });

  const writeQueries = queriesOver(writer);
  const groupCommit = createGroupCommit(writer);
  return {
    kind: 'sqlite',
    read: queriesOver(reader),
    transact: (work) => groupCommit.run(() => work(writeQueries)),
    async close() {
      await groupCommit.idle();
      // The writer goes last: only it can fold the write-ahead log into the file and delete it.
      reader.close();
      writer.close();
    },
  };
}
