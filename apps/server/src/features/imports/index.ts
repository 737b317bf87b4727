import {
  getImportRoute,
  previewImportRoute,
  startImportRoute,
  stopImportRoute,
  uploadImportRoute,
} from '@relief/domain/imports/routes';
import { MINUTE } from '@relief/domain/limits';

import type { Feature } from '../../feature';
import { translatorFor } from '../../http/language';
import type { Call } from '../../http/router';
import { openImport, type ImportSource } from './open-import';
import { previewImport } from './preview';
import { requireUploadSize } from './upload';
import { Uploads } from './uploads';

export { openImport } from './open-import';
export { emptyTally, runImport } from './run-import';

export const imports: Feature = {
  routes(router, services) {
    const uploads = new Uploads(services.clock);
    const sweep = setInterval(() => {
      uploads.dropIdle().catch((err: unknown) => services.log.error({ err }, 'upload not removed'));
    }, MINUTE);
    router.app.addHook('preClose', async () => {
      clearInterval(sweep);
      await uploads.drop();
    });

    function sourceOf({
      user,
      params,
      body,
      request,
    }: Call<typeof startImportRoute>): ImportSource {
      const { file, kind } = uploads.getWithFile(user, params.id);
      const t = translatorFor(request);
      return { file, kind, options: body, actor: user, geocoder: services.geocoder, t };
    }

    router.handle(uploadImportRoute, async ({ user, query, request }) => {
      requireUploadSize(Number(request.headers['content-length'] ?? 0));
      return { id: (await uploads.add(user, query.kind, request.raw)).id };
    });
    router.handle(previewImportRoute, (call) => previewImport(sourceOf(call)));
    router.handle(startImportRoute, async (call) => {
      const upload = uploads.get(call.user, call.params.id);
      if (upload.progress.state === 'uploaded') {
        const source = sourceOf(call);
        const opened = await openImport(source);
        if (opened.obstacle) throw opened.obstacle;
        upload.start(opened, services, source.t);
      }
      return upload.progress;
    });
    router.handle(getImportRoute, ({ user, params }) => uploads.get(user, params.id).progress);
    router.handle(stopImportRoute, async ({ user, params }) => {
      const upload = uploads.get(user, params.id);
      await upload.stop();
      return upload.progress;
    });
  },
};
