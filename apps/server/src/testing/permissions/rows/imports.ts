import { randomUUID } from 'node:crypto';

import { upload } from '../../../features/imports/testing/import-file';
import { queueMessage } from '../../../features/intake/index';
import type { PermissionRow, PermissionRows } from '../row';
import { EVERYONE, type Scene } from '../scene';

const NEED = { category: 'water', urgency: 'high', headcount: 2 } as const;

/** Each importer acts on an upload of their own, and the others try the coordinator's. */
const onUpload: PermissionRow = {
  allowed: ['coordinator', 'admin'],
  async on(scene, caller) {
    const sender = caller === 'admin' ? scene.admin : scene.coordinator;
    const { path } = await upload(sender, 'places', 'name,lat,lng\nHall,1,2');
    return { id: path.split('/').at(-1) ?? '' };
  },
  harmless: true,
};

async function queuedEntry({ server }: Scene) {
  const id = randomUUID();
  const said = { text: 'Some secret details', address: '1 Secret Street', phone: '555 0199' };
  const entry = await server.services.database.write((tx) =>
    queueMessage(tx, { id, source: 'text_message', ...NEED, ...said }),
  );
  return { id: entry.id };
}
const onEntry: PermissionRow = { allowed: ['coordinator'], on: queuedEntry, harmless: true };

export const importRows: PermissionRows = {
  'GET /geocode': { allowed: EVERYONE, query: 'address=Springfield' },
  'GET /geocode/nearest-town': { allowed: EVERYONE, query: 'lat=39.8&lng=-89.65' },

  'POST /api/imports': { allowed: ['coordinator', 'admin'], query: 'kind=places', harmless: true },
  'POST /api/imports/:id/preview': onUpload,
  'POST /api/imports/:id/start': onUpload,
  'POST /api/imports/:id/stop': onUpload,
  'GET /api/imports/:id': onUpload,

  'GET /api/intake': onEntry,
  'POST /api/intake/:id/place': { ...onEntry, body: () => ({ ...NEED, lat: 1, lng: 2 }) },
  'POST /api/intake/:id/dismiss': onEntry,
};
