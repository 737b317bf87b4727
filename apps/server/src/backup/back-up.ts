import { createWriteStream, statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { sql } from 'kysely';

import { requireExisting, withEngine, type Storage } from '../db/database';
import type { Engine, Queries } from '../db/engine';
import { FORMAT, readHeader, toLine, type Row } from './format';
import { appliedMigrations, NOT_COPIED, tablesOf } from './schema';

type StoredRow = Record<string, Row[number]>;

const ROWS_PER_FETCH = 200;

async function* readTable(db: Queries, kind: Engine['kind'], table: string) {
  if (kind === 'sqlite') {
    const anyTables = db.withTables<Record<string, StoredRow>>();
    yield* anyTables.selectFrom(table).selectAll().stream() as AsyncIterable<StoredRow>;
    return;
  }
  await sql`declare backup_rows no scroll cursor for select * from ${sql.id(table)}`.execute(db);
  const fetchMore = sql<StoredRow>`fetch ${sql.lit(ROWS_PER_FETCH)} from backup_rows`;
  for (;;) {
    const { rows } = await fetchMore.execute(db);
    yield* rows;
    if (rows.length < ROWS_PER_FETCH) break;
  }
  await sql`close backup_rows`.execute(db);
}

async function writeSnapshot(db: Queries, kind: Engine['kind'], file: string): Promise<number> {
  const migrations = await appliedMigrations(db);
  if (Object.keys(migrations).length === 0) throw new Error('this database holds no Relief Map');
  const tables = (await tablesOf(migrations)).filter((table) => !NOT_COPIED.has(table));

  let rowCount = 0;
  async function* lines() {
    const createdAt = new Date().toISOString();
    yield toLine({ format: FORMAT, createdAt, migrations: Object.keys(migrations) });
    for (const table of tables) {
      const rowsBefore = rowCount;
      for await (const row of readTable(db, kind, table)) {
        if (rowCount === rowsBefore) yield toLine({ table, columns: Object.keys(row) });
        rowCount += 1;
        yield toLine(Object.values(row));
      }
    }
    yield toLine({ rowCount });
  }
  await pipeline(
    lines,
    inBlocks,
    createGzip(),
    createWriteStream(file, { mode: 0o600, flush: true }),
  );
  return rowCount;
}

/** Each write to gzip is a trip to another thread, which costs more than a row does. */
async function* inBlocks(lines: AsyncIterable<string>) {
  let block = '';
  for await (const line of lines) {
    block += line;
    if (block.length < 64 * 1024) continue;
    yield block;
    block = '';
  }
  yield block;
}

/** Writes the database as it was at one instant, beside a running server. Returns the row count. */
export async function backUp(storage: Storage, file: string): Promise<number> {
  requireExisting(storage);
  if (statSync(file, { throwIfNoEntry: false })?.size && !(await readHeader(file))) {
    throw new Error(`${file} exists and is not a backup, so it was left alone`);
  }

  // An earlier backup of the same name is replaced only by a complete one.
  const partial = `${file}.${process.pid}.partial`;
  try {
    const rowCount = await withEngine(storage, ({ read, kind }) =>
      read
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((snapshot) => writeSnapshot(snapshot, kind, partial)),
    );
    await rename(partial, file);
    return rowCount;
  } finally {
    await rm(partial, { force: true });
  }
}
