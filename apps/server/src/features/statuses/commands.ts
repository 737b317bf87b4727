import { actingType } from '@relief/domain/accounts/roles';
import { Refusal } from '@relief/domain/errors';
import { coarsePoint, publicPoint } from '@relief/domain/geo/point';
import { PERIODS } from '@relief/domain/limits';
import type { NewStatus } from '@relief/domain/statuses/routes';

import { lockActor, type Actor } from '../../auth/actor';
import { writtenTime } from '../../clock';
import type { Reach } from '../../db/change-log';
import type { Queries } from '../../db/engine';
import { repeatOf } from '../../db/repeat';
import type { StatusRow } from '../../db/rows/statuses';
import type { Created, Transaction } from '../../db/transaction';
import type { Timer } from '../../feature';
import type { Announcements } from '../../reactions';
import { loadTagger } from '../disasters/index';
import { statusMarker } from './view';

export const selectStatuses = (db: Queries) => db.selectFrom('statuses').selectAll();

export function readCurrentStatus(db: Queries, userId: string): Promise<StatusRow | undefined> {
  return selectStatuses(db)
    .where('user_id', '=', userId)
    .where('replaced_at', 'is', null)
    .executeTakeFirst();
}

export async function changeStatus(
  tx: Transaction,
  before: StatusRow,
  patch: Partial<StatusRow>,
  reach?: Reach,
): Promise<StatusRow> {
  const columns = { ...patch, version: before.version + 1 };
  await tx.db.updateTable('statuses').set(columns).where('id', '=', before.id).execute();
  const after = { ...before, ...columns };
  if (before.replaced_at === null) tx.publish.marker(statusMarker(after), reach);
  return after;
}

/** A status that arrives after one written later goes straight into the history. */
export async function postStatus(
  tx: Transaction,
  actor: Actor,
  input: NewStatus,
): Promise<Created<StatusRow>> {
  await lockActor(tx, actor);
  const earlier = await selectStatuses(tx.db).where('id', '=', input.id).executeTakeFirst();
  if (earlier) return repeatOf(earlier, earlier.user_id, actor.id);
  const eventId = (await loadTagger(tx.db, [input]))(input);
  if (eventId instanceof Refusal) throw eventId;

  const writtenAt = writtenTime(input.writtenAt, tx.now);
  const current = await readCurrentStatus(tx.db, actor.id);
  const isLatest = !current || writtenAt >= current.written_at;
  if (current && isLatest) await changeStatus(tx, current, { replaced_at: tx.now });

  const shown = publicPoint(input);
  const status: StatusRow = {
    id: input.id,
    user_id: actor.id,
    author_type: actingType(actor),
    event_id: eventId,
    place_id: input.preset === 'going_to_rally_point' ? (input.placeId ?? null) : null,
    preset: input.preset,
    note: input.note ?? null,
    lat: input.lat,
    lng: input.lng,
    public_lat: shown.lat,
    public_lng: shown.lng,
    address: input.address ?? null,
    written_at: writtenAt,
    created_at: tx.now,
    replaced_at: isLatest ? null : tx.now,
    faded: 0,
    hidden: 0,
    version: 1,
  };
  await tx.db.insertInto('statuses').values(status).execute();
  if (isLatest) {
    tx.publish.marker(statusMarker(status));
    await tx.announce('statusPosted', { status });
  }
  return { record: status, created: true };
}

export const fadeStatuses: Timer = async ({ database, clock }) => {
  const selectDue = (db: Queries) =>
    selectStatuses(db)
      .where('replaced_at', '<=', clock() - PERIODS.postFade)
      .where((row) => row('faded', '=', row.lit(0)))
      .limit(100);
  if (!(await selectDue(database.read).executeTakeFirst())) return false;
  await database.write(async (tx) => {
    for (const row of await tx.lock(selectDue(tx.db)).execute()) {
      const { lat, lng } = coarsePoint(row);
      await changeStatus(tx, row, { faded: 1, public_lat: lat, public_lng: lng });
    }
  });
  return true;
};

export async function eraseStatuses(tx: Transaction, { user }: Announcements['accountDeleted']) {
  const rows = await tx.lock(selectStatuses(tx.db).where('user_id', '=', user.id)).execute();
  tx.publish.forget(
    'status',
    rows.map((row) => row.id),
  );
  for (const row of rows) {
    const { lat, lng } = coarsePoint(row);
    const point = { lat, lng, public_lat: lat, public_lng: lng };
    const patch = { ...point, note: null, address: null, place_id: null };
    const after = await changeStatus(tx, row, patch, { everywhere: true });
    // Its removal from the map has just been forgotten, and some readers have yet to hear of it.
    if (row.replaced_at !== null && !row.faded) {
      tx.publish.marker(statusMarker(after), { everywhere: true });
    }
  }
}
