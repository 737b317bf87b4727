import { requestChannel } from '@relief/domain/live/channels';
import { sql, type RawBuilder } from 'kysely';

import type { Queries } from '../db/engine';
import { withinBox } from '../db/within-box';
import { isMapChannel, sourcesOf, type Interest, type LoggedChange } from './logged-change';

/** In `meta`: changes up to this number are gone, so an earlier cursor cannot be served. */
export const PRUNED_THROUGH = 'changes_pruned_through';

interface LogState {
  /** Differs between databases, and after a restore. */
  epoch: string;
  prunedThrough: number;
}

export async function readLogState(db: Queries): Promise<LogState> {
  const query = db.selectFrom('meta').selectAll().where('key', 'in', ['epoch', PRUNED_THROUGH]);
  const values = new Map((await query.execute()).map(({ key, value }) => [key, value]));
  return {
    epoch: values.get('epoch') ?? '',
    prunedThrough: Number(values.get(PRUNED_THROUGH) ?? 0),
  };
}

export async function readLastNumber(db: Queries): Promise<number> {
  const query = db.selectFrom('changes').select('seq').orderBy('seq', 'desc').limit(1);
  return (await query.executeTakeFirst())?.seq ?? 0;
}

/** The SQL twin of how the hub sorts changes. */
function concerns({ channel, box }: Interest): RawBuilder<boolean> {
  const sources = sourcesOf(channel);
  const logged = sources ? sql`channel in (${sql.join(sources)})` : sql`channel like 'map:%'`;
  if (channel.startsWith(requestChannel(''))) {
    const id = channel.slice(requestChannel('').length);
    return sql`(${logged} or (record_id = ${id} and payload like '%"type":"request"%'))`;
  }
  if (!box || !isMapChannel(channel)) return sql`${logged}`;
  const [here, before] = [withinBox(box, 'lat', 'lng'), withinBox(box, 'from_lat', 'from_lng')];
  return sql`${logged} and (lat is null or ${here} or ${before})`;
}

interface Range {
  after: number;
  through?: number;
  limit: number;
}

/** The changes in a range of numbers, in order: all of them, or those of one interest. */
export async function readLog(
  db: Queries,
  { after, through, limit }: Range,
  interest?: Interest,
): Promise<LoggedChange[]> {
  let query = db
    .selectFrom('changes')
    .select(['seq', 'channel', 'payload', 'lat', 'lng', 'from_lat', 'from_lng'])
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(limit);
  if (through !== undefined) query = query.where('seq', '<=', through);
  if (interest) query = query.where(concerns(interest));
  const toPoint = (lat: number | null, lng: number | null) =>
    lat === null || lng === null ? null : { lat, lng };
  return (await query.execute()).map((row) => ({
    seq: row.seq,
    channel: row.channel,
    change: JSON.parse(row.payload) as LoggedChange['change'],
    json: row.payload,
    point: toPoint(row.lat, row.lng),
    from: toPoint(row.from_lat, row.from_lng),
  }));
}
