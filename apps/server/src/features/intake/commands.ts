import { Refusal } from '@relief/domain/errors';
import { detailsFrom, type Placement } from '@relief/domain/intake/routes';

import { lockActor, type Actor } from '../../auth/actor';
import type { IntakeEntryRow } from '../../db/rows/intake';
import type { RequestRow } from '../../db/rows/requests';
import type { Transaction } from '../../db/transaction';
import { recordAudit } from '../audit/index';
import { createRequest } from '../requests/index';
import { asRequest } from './as-request';
import { closeEntries, presentEntry } from './entries';

async function lockEntry(tx: Transaction, actor: Actor, id: string): Promise<IntakeEntryRow> {
  await lockActor(tx, actor);
  const query = tx.db.selectFrom('intake_entries').selectAll().where('id', '=', id);
  const row = await tx.lock(query).executeTakeFirst();
  if (!row) throw new Refusal('not_found');
  return row;
}

/** Texts join an entry while it is open on a screen, and closing it erases them. */
function requireRead(row: IntakeEntryRow, textsSeen = Infinity): void {
  if (presentEntry(row).texts.length > textsSeen) throw new Refusal('unread_text');
}

/** The request takes the entry's id, so that a repeat by the same coordinator changes nothing. */
export async function placeEntry(
  tx: Transaction,
  actor: Actor,
  id: string,
  placement: Placement,
): Promise<RequestRow> {
  const row = await lockEntry(tx, actor, id);
  if (row.state !== 'waiting') {
    const own = tx.db.selectFrom('requests').selectAll().where('user_id', '=', actor.id);
    return own.where('id', '=', id).executeTakeFirstOrThrow(() => new Refusal('already_handled'));
  }
  if (typeof placement.privateDetails === 'string') requireRead(row, placement.textsSeen);
  const entry = presentEntry(row);
  const text = placement.privateDetails ?? detailsFrom(entry);
  const call = {
    ...entry,
    ...placement,
    address: placement.address ?? entry.address,
    text: text || null,
  };
  const input = { ...asRequest(call, placement), needs: placement.needs };
  const { record } = await createRequest(tx, { author: actor, input, reference: row.reference });
  await closeEntries(tx, [id], 'placed');
  return record;
}

export async function dismissEntry(
  tx: Transaction,
  actor: Actor,
  id: string,
  textsSeen?: number,
): Promise<void> {
  const row = await lockEntry(tx, actor, id);
  if (row.state === 'placed') throw new Refusal('already_handled');
  if (row.state === 'dismissed') return;
  requireRead(row, textsSeen);
  await closeEntries(tx, [id], 'dismissed');
  await recordAudit(tx, actor, 'intake_dismissed');
}
