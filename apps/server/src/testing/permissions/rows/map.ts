import { randomUUID } from 'node:crypto';

import type { PermissionRow, PermissionRows } from '../row';
import { EVERYONE } from '../scene';

const read = (query?: PermissionRow['query']): PermissionRow => ({ allowed: EVERYONE, query });
const onStore: PermissionRow = {
  allowed: ['company', 'coordinator', 'admin'],
  on: ({ store }) => store,
};
const BOX = 'bbox=-90,39,-89,40';

export const mapRows: PermissionRows = {
  'GET /api/map': read(`${BOX}&zoom=16`),
  'GET /api/map/list': read(`${BOX}&closed=true`),
  'GET /api/changes': read('channel=map:all'),
  'GET /api/nearby': read('lat=39.8&lng=-89.65'),

  'GET /api/events': read(),
  'POST /api/events': {
    allowed: ['coordinator', 'admin'],
    body: () => ({ id: randomUUID(), name: 'Fire', kind: 'wildfire', bbox: [0, 0, 1, 1] }),
    harmless: true,
  },
  'POST /api/events/:id/close': { allowed: ['coordinator', 'admin'], on: ({ event }) => event },

  'GET /api/open-data.geojson': read(),
  'GET /api/places/nearest': read('lat=39.8&lng=-89.7'),
  'GET /api/places': read(BOX),
  'GET /api/places/:id': { ...onStore, allowed: EVERYONE },
  'POST /api/places': {
    allowed: ['aid', 'coordinator', 'admin'],
    body: () => ({ id: randomUUID(), kind: 'shelter', name: 'Hall', lat: 1, lng: 2 }),
    harmless: true,
  },
  'PATCH /api/places/:id': { ...onStore, harmless: true },
  'POST /api/places/:id/supplied': { ...onStore, harmless: true },
  'DELETE /api/places/:id': onStore,

  'GET /api/tiles': read(),
  'GET /tiles/streets.pmtiles': { allowed: EVERYONE, passes: 404 },
  'PUT /api/admin/tiles/style': { allowed: ['admin'], body: () => ({ styleUrl: null }) },
  'PUT /api/admin/tiles/file': { allowed: ['admin'], passes: 400 },
};
