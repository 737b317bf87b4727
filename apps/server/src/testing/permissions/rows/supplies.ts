import { randomUUID } from 'node:crypto';

import { SUPPLIERS } from '@relief/domain/supplies/shipment';

import type { PermissionRows } from '../row';
import { EVERYONE, type Scene } from '../scene';

const shipment = ({ open }: Scene) => ({
  id: randomUUID(),
  destLat: 39.8,
  destLng: -89.65,
  requestIds: [open.id],
  items: 'water',
  quantity: 1,
  eta: '2027-03-01T00:00:00Z',
});

export const supplyRows: PermissionRows = {
  'POST /api/shipments': { allowed: SUPPLIERS, body: shipment, harmless: true },
  'PATCH /api/shipments/:id': {
    allowed: ['aid'],
    on: (scene) => scene.aid.must('POST', '/api/shipments', shipment(scene)),
    harmless: true,
  },
  'GET /api/supplies': { allowed: SUPPLIERS, query: 'lat=39.8&lng=-89.65' },
  'GET /api/me/shipments': { allowed: SUPPLIERS },
  'GET /api/requests/:id/shipments': { allowed: EVERYONE, on: ({ open }) => open },
};
