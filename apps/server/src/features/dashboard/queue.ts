import type { queueRoute, QueueQuery } from '@relief/domain/dashboard/routes';
import { areaOf } from '@relief/domain/geo/area';
import { PAGE_SIZE } from '@relief/domain/paging';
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
  // A reference read over the radio is found whatever the filters say.
  const named = await findByReference(db, query.search);
  const pageEnd = (query.page + 1) * PAGE_SIZE;
  const { leading, count } = order.find(query, pageEnd, named?.id);
  const total = named ? count + 1 : count;
  const { rows } = slicePage(named ? [named, ...leading] : leading, query.page);
  const pageIds = rows.map(({ id }) => id);
  const assignments = await latestAssignments(db, pageIds);

  const entries = (await readRequests(db, pageIds)).map((row) => {
    const marker = requestMarker({ ...row, hidden: 0 });
    return {
      marker,
      reference: row.reference,
      town: geocoder.townOfArea(areaOf(marker)),
      assignment: assignments.get(row.id) ?? null,
    };
  });
  return { entries, total, more: total > pageEnd };
}
