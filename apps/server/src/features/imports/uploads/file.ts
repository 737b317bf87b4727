import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';

import { Refusal } from '@relief/domain/errors';
import {
  IMPORT_LIMITS,
  inMegabytes,
  mayImport,
  type ImportKind,
} from '@relief/domain/imports/vocabulary';

import { lockActor, type Actor } from '../../../auth/actor';
import type { Database } from '../../../db/database';
import type { Queries } from '../../../db/engine';
import type { UploadRow } from '../../../db/rows/uploads';
import type { Transaction } from '../../../db/transaction';
import { emptyTally } from '../run-import';
import { SLICE_BYTES, type TableFile } from '../table/table-file';
import { changeUpload, STATES_WITH_FILE, type Report } from './rows';

/** Each is a transaction of its own, so that a large file holds up no other write. */
const PIECE_BYTES = 16 * SLICE_BYTES;

export function requireUploadSize(bytes: number): void {
  if (bytes <= IMPORT_LIMITS.uploadBytes) return;
  throw new Refusal('file_too_large', {
    values: { limit: inMegabytes(IMPORT_LIMITS.uploadBytes) },
  });
}

async function beginUpload(tx: Transaction, user: Actor, kind: ImportKind): Promise<string> {
  if (!mayImport(user, kind)) throw new Refusal('forbidden');
  await lockActor(tx, user);
  // A user who sends another file has left the one before, unless it is being loaded.
  await tx.db
    .deleteFrom('uploads')
    .where('user_id', '=', user.id)
    .where('state', '!=', 'running')
    .execute();
  const others = tx.db.selectFrom('uploads').select('id').where('state', 'in', STATES_WITH_FILE);
  if ((await others.execute()).length >= IMPORT_LIMITS.uploadsAtOnce) {
    throw new Refusal('too_many_uploads');
  }
  const report: Report = { fraction: 0, tally: emptyTally(), notes: [], cause: null };
  const row: UploadRow = {
    id: randomUUID(),
    user_id: user.id,
    kind,
    state: 'uploaded',
    size: 0,
    used_at: tx.now,
    report: JSON.stringify(report),
    problems: '[]',
  };
  await tx.db.insertInto('uploads').values(row).execute();
  return row.id;
}

async function* inPieces(body: Readable): AsyncGenerator<Buffer> {
  let held = Buffer.alloc(0);
  // The connection stays open, so that a refusal still reaches the sender.
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    held = Buffer.concat([held, chunk]);
    for (; held.length >= PIECE_BYTES; held = held.subarray(PIECE_BYTES)) {
      yield held.subarray(0, PIECE_BYTES);
    }
  }
  if (held.length > 0) yield held;
}

/** Stores a file in the database, where every server can read it, and returns its id. */
export async function receiveUpload(
  database: Database,
  user: Actor,
  kind: ImportKind,
  body: Readable,
): Promise<string> {
  const id = await database.write((tx) => beginUpload(tx, user, kind));
  let size = 0;
  try {
    for await (const bytes of inPieces(body)) {
      const piece = { upload_id: id, position: size / PIECE_BYTES, bytes };
      requireUploadSize((size += bytes.length));
      await database.write(async (tx) => {
        if (!(await changeUpload(tx, id, ['uploaded'], { size }))) throw new Refusal('upload_gone');
        await tx.db.insertInto('upload_pieces').values(piece).execute();
      });
    }
  } catch (error) {
    await database.write((tx) => tx.db.deleteFrom('uploads').where('id', '=', id).execute());
    throw error;
  }
  return id;
}

export function fileOf(db: Queries, { id, size }: UploadRow): TableFile {
  const readPiece = (position: number) =>
    db
      .selectFrom('upload_pieces')
      .select('bytes')
      .where((row) => row.and({ upload_id: id, position }))
      .executeTakeFirstOrThrow(() => new Refusal('upload_gone'));

  async function* read(start: number, end: number) {
    for (let at = start; at < Math.min(end, size);) {
      const position = Math.floor(at / PIECE_BYTES);
      const offset = position * PIECE_BYTES;
      const wanted = (await readPiece(position)).bytes.subarray(at - offset, end - offset);
      for (let sliced = 0; sliced < wanted.length; sliced += SLICE_BYTES) {
        yield wanted.subarray(sliced, sliced + SLICE_BYTES);
      }
      at = offset + PIECE_BYTES;
    }
  }
  return { size, read };
}
