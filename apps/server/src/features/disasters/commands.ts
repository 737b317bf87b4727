import type { Disaster } from '@relief/domain/disasters/disaster';
import type { NewDisaster } from '@relief/domain/disasters/routes';
import { Refusal } from '@relief/domain/errors';

import type { Actor } from '../../auth/actor';
import { toIso } from '../../clock';
import type { Queries } from '../../db/engine';
import { repeatOf } from '../../db/repeat';
import type { DisasterRow } from '../../db/rows/disasters';
import type { Created, Transaction } from '../../db/transaction';
import { recordAudit } from '../audit/index';

export function presentDisaster(row: DisasterRow): Disaster {
  return {
    id: row.id,
    name: row.name,
    kind: row.kind,
    active: row.ended_at === null,
    bbox: [row.west, row.south, row.east, row.north],
    startedAt: toIso(row.started_at),
    endedAt: row.ended_at === null ? null : toIso(row.ended_at),
  };
}

function selectDisaster(db: Queries, id: string) {
  return db.selectFrom('disasters').selectAll().where('id', '=', id);
}

export async function readDisaster(db: Queries, id: string): Promise<Disaster> {
  const row = await selectDisaster(db, id).executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return presentDisaster(row);
}

export async function createDisaster(
  tx: Transaction,
  actor: Actor,
  { id, name, kind, bbox: [west, south, east, north] }: NewDisaster,
): Promise<Created<Disaster>> {
  const earlier = await selectDisaster(tx.db, id).executeTakeFirst();
  if (earlier) return repeatOf(presentDisaster(earlier), earlier.created_by, actor.id);

  const row: DisasterRow = {
    id,
    name,
    kind,
    west,
    south,
    east,
    north,
    created_by: actor.id,
    started_at: tx.now,
    ended_at: null,
  };
  await tx.db.insertInto('disasters').values(row).execute();
  await recordAudit(tx, actor, 'event_created', id);
  return { record: presentDisaster(row), created: true };
}

export async function closeDisaster(tx: Transaction, actor: Actor, id: string): Promise<Disaster> {
  const { numUpdatedRows } = await tx.db
    .updateTable('disasters')
    .set({ ended_at: tx.now })
    .where('id', '=', id)
    .where('ended_at', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await recordAudit(tx, actor, 'event_closed', id);
  return readDisaster(tx.db, id);
}
