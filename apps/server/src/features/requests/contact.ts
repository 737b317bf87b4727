import { randomUUID } from 'node:crypto';

import { Refusal } from '@relief/domain/errors';
import { userChannel } from '@relief/domain/live/channels';

import type { Actor } from '../../auth/actor';
import { People } from '../../auth/people';
import { toIso } from '../../clock';
import type { Queries } from '../../db/engine';
import type { RequestRow } from '../../db/rows/requests';
import type { Transaction } from '../../db/transaction';
import { readRequest, standingOf } from './rows';

const READINGS_SHOWN = 200;

async function numberFor(db: Queries, row: RequestRow, reader: Actor): Promise<string | null> {
  const { activeResponder, coordinator } = standingOf(row, reader);
  if (!activeResponder && !(coordinator && row.behalf_phone)) throw new Refusal('forbidden');
  if (row.phone_withheld) return null;
  if (row.behalf_phone) return row.behalf_phone;
  const query = db.selectFrom('users').select('phone').where('id', '=', row.user_id);
  return (await query.executeTakeFirstOrThrow()).phone;
}

/** A command, since no number is given out before its reading is logged. */
export async function readContact(tx: Transaction, reader: Actor, requestId: string) {
  const row = await readRequest(tx.db, requestId);
  const phone = await numberFor(tx.db, row, reader);
  if (phone) {
    const id = randomUUID();
    await tx.db
      .insertInto('contact_readings')
      .values({ id, request_id: requestId, reader_id: reader.id, at: tx.now })
      .execute();
    tx.publish.signal(userChannel(row.user_id), { type: 'reading', id, state: 'read', requestId });
  }
  return { phone };
}

export async function listContactReadings(db: Queries, user: Actor, requestId: string) {
  if (!standingOf(await readRequest(db, requestId), user).keeper) throw new Refusal('forbidden');
  const rows = await db
    .selectFrom('contact_readings')
    .selectAll()
    .where('request_id', '=', requestId)
    .orderBy('at', 'desc')
    .limit(READINGS_SHOWN)
    .execute();
  const people = await People.load(
    db,
    rows.map((row) => row.reader_id),
  );
  return rows.map((row) => ({ reader: people.person(row.reader_id), at: toIso(row.at) }));
}
