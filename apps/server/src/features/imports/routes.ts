import { Refusal } from '@relief/domain/errors';
import {
  getImportRoute,
  previewImportRoute,
  startImportRoute,
  stopImportRoute,
  uploadImportRoute,
} from '@relief/domain/imports/routes';

import type { UploadRow } from '../../db/rows/uploads';
import { translatorFor } from '../../http/language';
import type { Call, Router } from '../../http/router';
import type { Services } from '../../services';
import { openImport, type ImportSource } from './open-import';
import { previewImport } from './preview';
import { fileOf, receiveUpload, requireUploadSize } from './uploads/file';
import { loadUpload } from './uploads/load';
import { changeUpload, presentProgress, readUpload, STATES_WITH_FILE } from './uploads/rows';

type ReadingCall = Call<typeof startImportRoute>;

export function registerImportRoutes(router: Router, services: Services): void {
  const { database, geocoder, log } = services;
  const closing = new AbortController();
  const loads = new Set<Promise<unknown>>();
  router.app.addHook('preClose', async () => {
    closing.abort();
    await Promise.all(loads);
  });

  const uploadOf = ({ user, params }: Call<typeof getImportRoute>) =>
    readUpload(database.read, user, params.id);
  const progressOf = async (call: Call<typeof getImportRoute>) =>
    presentProgress(await uploadOf(call), translatorFor(call.request));

  function sourceOf(upload: UploadRow, { user, body, request }: ReadingCall): ImportSource {
    const file = fileOf(database.read, upload);
    const t = translatorFor(request);
    return { file, kind: upload.kind, options: body, actor: user, geocoder, t };
  }

  /** Returns once it runs. Of two servers that are asked at once, one does the work. */
  async function start(upload: UploadRow, source: ImportSource): Promise<void> {
    const { id } = upload;
    const opened = await openImport(source);
    if (opened.obstacle) throw opened.obstacle;
    if (!(await database.write((tx) => changeUpload(tx, id, ['uploaded'], { state: 'running' }))))
      return;
    const load: Promise<unknown> = loadUpload(services, id, opened, {
      t: source.t,
      signal: closing.signal,
    })
      .catch((err: unknown) => log.error({ err }, 'the end of an import was not stored'))
      .finally(() => loads.delete(load));
    loads.add(load);
  }

  router.handle(uploadImportRoute, async ({ user, query, request }) => {
    requireUploadSize(Number(request.headers['content-length'] ?? 0));
    return { id: await receiveUpload(database, user, query.kind, request.raw) };
  });
  router.handle(previewImportRoute, async (call) => {
    const upload = await uploadOf(call);
    const hasFile = await database.write((tx) => changeUpload(tx, upload.id, STATES_WITH_FILE));
    if (!hasFile) throw new Refusal('upload_gone');
    return previewImport(sourceOf(upload, call));
  });
  router.handle(startImportRoute, async (call) => {
    const upload = await uploadOf(call);
    if (upload.state === 'uploaded') await start(upload, sourceOf(upload, call));
    return progressOf(call);
  });
  router.handle(getImportRoute, progressOf);
  router.handle(stopImportRoute, async (call) => {
    const { id } = await uploadOf(call);
    await database.write((tx) => changeUpload(tx, id, STATES_WITH_FILE, { state: 'stopped' }));
    return progressOf(call);
  });
}
