import { resolve } from 'node:path';

import fastifyCompress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

import type { Database } from '../db/database';
import { readStyleUrl } from '../features/tiles/index';
import { followAcceptLanguage } from '../http/language';
import { packagePath } from '../package-path';
import type { Settings } from '../settings';
import { addCacheHeaders } from './cache-headers';
import { shedLoad } from './load-shedding';
import { logCalls } from './logging';
import { Pressure } from './pressure';
import { addRateLimits } from './rate-limits';
import { addSecurityHeaders } from './security-headers';
import { serveWebApp } from './web-app';

const DEFAULT_OVERLOAD_MS = 200;

/** Everything that surrounds the routes. It must come before they are added. */
export async function prepareApp(
  app: FastifyInstance,
  settings: Settings,
  database: Database,
): Promise<void> {
  const { overloadMs = settings.rateLimits === 'on' ? DEFAULT_OVERLOAD_MS : 0 } = settings;
  const pressure = new Pressure(overloadMs);
  if (overloadMs > 0) app.addHook('onClose', pressure.watch());

  logCalls(app);
  const services = settings.posthogKey ? [settings.posthogHost] : [];
  // The page must load while the database is away, since it keeps posts until it is back.
  addSecurityHeaders(app, services, () => readStyleUrl(database.read).catch(() => null));
  followAcceptLanguage(app);
  shedLoad(app, pressure);
  if (settings.rateLimits === 'on') await addRateLimits(app);
  addCacheHeaders(app);
  if (settings.metricsToken) {
    const { serveMetrics } = await import('./metrics');
    serveMetrics(app, settings.metricsToken, pressure);
  }
  // The web app is compressed when it is built, so it comes before the plugin.
  await serveWebApp(app, resolve(settings.webFolder ?? packagePath('dist/web')));
  await app.register(fastifyCompress, { encodings: ['br', 'gzip'], globalDecompression: false });
}
