import type { queueRoute, QueueQuery } from '@relief/domain/dashboard/routes';
import { areaCenter, areaOf } from '@relief/domain/geo/area';
import { parseReference } from '@relief/domain/requests/reference';
import type { RouteReply } from '@relief/domain/route';

import type { Queries } from '../../db/engine';
import { slicePage } from '../../db/page';
import type { Services } from '../../services';
import { readRequests, requestMarker } from '../requests/index';
import type { QueueOrder } from './queue-order';

async function findByReference(db: Queries, search = '') {
  const reference = parseReference(search);
  if (!reference) return undefined;
  const query = db.selectFrom('requests').select('id').where('reference', '=', reference);
  return query.executeTakeFirst();
}

async function latestAssignments(db: Queries, requestIds: string[]) {
  const oldestFirst = db
    .selectFrom('assignments')
    .select(['request_id', 'state'])
    .where('request_id', 'in', requestIds)
    .orderBy('created_at')
    .orderBy('updated_at');
  const rows = requestIds.length === 0 ? [] : await oldestFirst.execute();
  return new Map(rows.map((row) => [row.request_id, row.state]));
}

export async function readQueue(
  { database: { read: db }, geocoder }: Services,
  order: QueueOrder,
  query: QueueQuery,
): Promise<RouteReply<typeof queueRoute>> {
  const matches = order.find(query);
  // A reference read over the radio is found whatever the filters say.
  const named = await findByReference(db, query.search);
  const found = named ? [named, ...matches.filter(({ id }) => id !== named.id)] : matches;
  const { rows, more } = slicePage(found, query.page);
  const pageIds = rows.map(({ id }) => id);
  const assignments = await latestAssignments(db, pageIds);

  const entries = (await readRequests(db, pageIds)).map((row) => {
    const marker = requestMarker({ ...row, hidden: 0 });
    return {
      marker,
      reference: row.reference,
      town: geocoder.nearestTown(areaCenter(areaOf(marker)))?.name ?? null,
      assignment: assignments.get(row.id) ?? null,
    };
  });
  return { entries, total: found.length, more };
}
