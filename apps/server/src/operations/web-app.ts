import { existsSync } from 'node:fs';
import { sep } from 'node:path';

import fastifyStatic from '@fastify/static';
import { Refusal } from '@relief/domain/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

export const WEB_APP_ROUTE = '/*';

/** An unknown address under these, or of a file, is an error and not a screen. */
const NOT_A_SCREEN = /^\/(api|assets|basemap|geocode|health|lite|metrics|tiles)(\/|$)|\.\w+$/;

function cachePolicy(file: string): string {
  // Their names hold a hash of their content.
  if (file.startsWith(`${sep}assets${sep}`)) return 'public, max-age=31536000, immutable';
  return file.startsWith(`${sep}basemap${sep}`) ? 'public, max-age=86400' : 'no-cache';
}

function isScreen({ method, url }: FastifyRequest): boolean {
  return (method === 'GET' || method === 'HEAD') && !NOT_A_SCREEN.test(url.replace(/\?.*/s, ''));
}

/** Serves the built web app from `folder`, and its first page for the address of any screen. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  const isBuilt = existsSync(`${folder}/index.html`);
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root: folder,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, file) {
        response.setHeader('cache-control', cachePolicy(file.slice(folder.length)));
        response.setHeader('vary', 'accept-encoding');
      },
    });
  } else {
    app.log.warn('the web app is not built; run "npm run build"');
  }

  app.setNotFoundHandler((request, reply) => {
    if (!isBuilt || !isScreen(request)) throw new Refusal('not_found');
    return reply.code(200).sendFile('index.html');
  });
}
