import type { Point } from '@relief/domain/geo/point';
import type { Change, Marker, Signal } from '@relief/domain/live/change';
import { mapChannel } from '@relief/domain/live/channels';
import { sql } from 'kysely';

import { toIso } from '../clock';
import { chunks } from './chunks';
import type { Engine, Queries } from './engine';
import type { ChangeColumns } from './rows/core';

/** Responders and places belong to no event, so every map channel carries them. */
export const EVERY_MAP_CHANNEL = 'map:*';

/** For the servers alone: a user's tokens or role changed, so their sockets are checked again. */
export const ACCESS_CHANNEL = 'access';

/** True of every row. It lets SQLite use `changes_by_record`, which starts with the stretch. */
const IN_ANY_STRETCH = sql<boolean>`seq / 256 in (
  with recursive stretches (stretch) as (
    select min(seq) / 256 from changes
    union all
    select stretch + 1 from stretches where stretch < (select max(seq) / 256 from changes)
  )
  select stretch from stretches
)`;

export interface Reach {
  /** The public point that the marker has left, so that views of that place hear of it. */
  from?: Point;
  /** Reach every view, for a marker whose earlier point must not be kept. */
  everywhere?: boolean;
}

/** Collects a command's changes, and writes them in its transaction. */
export class ChangeLog {
  private rows: ChangeColumns[] = [];
  private readonly forgotten: { typeField: string; ids: string[] }[] = [];

  constructor(private readonly now: number) {}

  marker(marker: Marker, { from, everywhere }: Reach = {}): void {
    const channel = marker.eventId === undefined ? EVERY_MAP_CHANNEL : mapChannel(marker.eventId);
    const moved = from && (from.lat !== marker.lat || from.lng !== marker.lng);
    this.add(channel, marker, everywhere ? undefined : marker, moved ? from : undefined);
  }

  signal(channel: string, signal: Omit<Signal, 'at' | 'version'>, version = 1): void {
    this.add(channel, { ...signal, at: toIso(this.now), version });
  }

  accessChanged(userId: string): void {
    this.add(ACCESS_CHANNEL, { type: 'access', id: userId });
  }

  /** Removes all that has been logged of these records so far. Another type may have the same id. */
  forget(type: Marker['type'], recordIds: readonly string[]): void {
    const typeField = `"type":"${type}"`;
    const named = new Set(recordIds);
    this.rows = this.rows.filter(
      (row) => !(named.has(row.record_id) && row.payload.includes(typeField)),
    );
    for (const ids of chunks(recordIds)) this.forgotten.push({ typeField, ids });
  }

  async write(db: Queries, kind: Engine['kind']): Promise<void> {
    for (const { typeField, ids } of this.forgotten) {
      const rowsOf = (log: 'changes' | 'unnumbered_changes') =>
        db.deleteFrom(log).where('record_id', 'in', ids).where('payload', 'like', `%${typeField}%`);
      await rowsOf('unnumbered_changes').execute();
      const logged = rowsOf('changes');
      await (kind === 'sqlite' ? logged.where(IN_ANY_STRETCH) : logged).execute();
    }
    // SQLite has one writer, so rows commit in the order of their keys. PostgreSQL's do not, and
    // are numbered after their commit.
    const table = kind === 'sqlite' ? 'changes' : 'unnumbered_changes';
    for (const rows of chunks(this.rows)) await db.insertInto(table).values(rows).execute();
  }

  private add(
    channel: string,
    payload: Change | { type: 'access'; id: string },
    point?: Point,
    from?: Point,
  ): void {
    this.rows.push({
      channel,
      record_id: payload.id,
      lat: point?.lat ?? null,
      lng: point?.lng ?? null,
      from_lat: from?.lat ?? null,
      from_lng: from?.lng ?? null,
      payload: JSON.stringify(payload),
      at: this.now,
    });
  }
}
