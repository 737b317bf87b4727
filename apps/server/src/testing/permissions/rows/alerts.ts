import { randomUUID } from 'node:crypto';

import type { PermissionRows } from '../row';
import { EVERYONE } from '../scene';

const feed = () => ({ id: randomUUID(), url: `http://agency.test/${randomUUID()}` });

export const alertRows: PermissionRows = {
  'GET /api/alerts': { allowed: EVERYONE, query: 'lat=39.8&lng=-89.65' },
  'GET /api/alerts/:id': { allowed: EVERYONE, on: () => ({ id: randomUUID() }), passes: 404 },
  'GET /api/alert-outlines': { allowed: EVERYONE, query: 'bbox=-90,39,-89,40' },
  'GET /api/admin/alert-feeds': { allowed: ['admin'] },
  'POST /api/admin/alert-feeds': { allowed: ['admin'], body: feed, harmless: true },
  'DELETE /api/admin/alert-feeds/:id': {
    allowed: ['admin'],
    on: ({ admin }) => admin.must('POST', '/api/admin/alert-feeds', feed()),
    harmless: true,
  },
};
