import type { PermissionRow, PermissionRows } from '../row';

const researcher: PermissionRow = { allowed: ['researcher'], on: ({ event }) => event };

export const historyRows: PermissionRows = {
  'GET /api/events/:id/export.csv': researcher,
  'GET /api/events/:id/summary': researcher,
};
