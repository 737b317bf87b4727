import { basename, dirname } from 'node:path';

import send from '@fastify/send';
import { Refusal } from '@relief/domain/errors';
import {
  chooseStyleRoute,
  getTileFileRoute,
  getTilesRoute,
  LARGEST_TILE_UPLOAD_BYTES,
  uploadTilesRoute,
  type Tiles,
} from '@relief/domain/tiles/routes';
import { NO_STREETS } from '@relief/domain/tiles/streetMap';

import type { Actor } from '../../auth/actor';
import type { Feature } from '../../feature';
import type { Services } from '../../services';
import { recordAudit } from '../audit/index';
import { describeExtract, extractPath, replaceExtract } from './extract-store';
import { readStyleUrl, writeStyleUrl } from './online-style';

export { readStyleUrl, replaceExtract, writeStyleUrl };

async function describeTiles({ database, settings }: Services): Promise<Tiles> {
  const styleUrl = await readStyleUrl(database.read);
  const file = await describeExtract(settings.data);
  if (styleUrl) return { streets: { source: 'online', styleUrl }, file };
  if (!file) return { streets: NO_STREETS, file };
  // A new address for each import keeps a browser from mixing pieces of two files.
  const path = `${getTileFileRoute.path}?version=${Date.parse(file.importedAt)}`;
  return { streets: { source: 'file', path }, file };
}

async function chooseStyle(services: Services, admin: Actor, styleUrl: string | null) {
  await services.database.write(async (tx) => {
    await writeStyleUrl(tx.db, styleUrl);
    await recordAudit(tx, admin, 'settings_changed');
  });
  return describeTiles(services);
}

async function* withinLimit(upload: AsyncIterable<Uint8Array>) {
  let bytes = 0;
  for await (const chunk of upload) {
    bytes += chunk.length;
    if (bytes > LARGEST_TILE_UPLOAD_BYTES) throw new Refusal('too_large');
    yield chunk;
  }
}

export const tiles: Feature = {
  routes(router, services) {
    const { data } = services.settings;
    router.handle(getTilesRoute, () => describeTiles(services));
    router.handle(chooseStyleRoute, ({ user, body }) => chooseStyle(services, user, body.styleUrl));

    router.handle(uploadTilesRoute, async ({ user, request }) => {
      if (Number(request.headers['content-length']) > LARGEST_TILE_UPLOAD_BYTES)
        throw new Refusal('too_large');
      await replaceExtract(data, withinLimit(request.raw));
      return chooseStyle(services, user, null);
    });

    router.handle(getTileFileRoute, async ({ request, reply }) => {
      const path = extractPath(data);
      const file = await send(request.raw, basename(path), { root: dirname(path), maxAge: '1d' });
      if (file.statusCode === 404) throw new Refusal('not_found');
      // Its tiles are compressed already, and a range must count the file's own bytes.
      return reply
        .code(file.statusCode)
        .headers(file.headers)
        .type('application/vnd.pmtiles')
        .send(file.stream);
    });
  },
};
