import { Readable } from 'node:stream';

import { exportDisasterRoute, getHistorySummaryRoute } from '@relief/domain/history/routes';

import type { Feature } from '../../feature';
import { readDisaster } from '../disasters/index';
import { exportCsv } from './export';
import { summarize } from './summary';

export const history: Feature = {
  routes(router, { database }) {
    router.handle(exportDisasterRoute, async ({ params, query, reply }) => {
      const disaster = await readDisaster(database.read, params.id);
      const text = exportCsv(database.read, disaster, query.records, query);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="relief-map-${query.records}.csv"`)
        .send(Readable.from(text, { objectMode: false }));
    });
    router.handle(getHistorySummaryRoute, async ({ params, query }) => {
      const { id } = await readDisaster(database.read, params.id);
      return summarize(database.read, id, query, query.utcOffset);
    });
  },
};
