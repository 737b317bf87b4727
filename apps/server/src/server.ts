import Fastify, { type FastifyInstance } from 'fastify';

import { createAuthenticator } from './auth/tokens';
import type { Clock } from './clock';
import { readMeta } from './db/meta';
import { FEATURES, openFeatureDatabase } from './features';
import {
  createAlertReader,
  FeedPoller,
  systemResolver,
  type Resolver,
} from './features/alerts/index';
import { createGeocoder } from './features/geocoding/index';
import { replyWithError } from './http/error-replies';
import { acceptFileBodies } from './http/file-bodies';
import { acceptEmptyJsonBodies } from './http/json-bodies';
import { describeApi } from './http/openapi';
import { Router } from './http/router';
import { Feed } from './live/feed';
import { MapIndex } from './live/map-index/map-index';
import { startLive } from './live/start-live';
import { httpOptions } from './operations/http-options';
import { prepareApp } from './operations/prepare-app';
import type { Services } from './services';
import type { Settings } from './settings';
import { startTimers, type Timers } from './timers';

export interface Server {
  app: FastifyInstance;
  router: Router;
  services: Services;
  timers: Timers;
}

/** Builds the server without listening. `app.close()` stops all of it. */
export async function buildServer(
  settings: Settings,
  clock: Clock = Date.now,
  resolve: Resolver = systemResolver,
): Promise<Server> {
  const app = Fastify({ ...httpOptions(settings), frameworkErrors: replyWithError });
  const database = await openFeatureDatabase(settings, clock);
  // Hooks run in reverse order at closing, so the database outlives everything that uses it.
  app.addHook('onClose', () => database.close());

  const authenticate = createAuthenticator(database, clock);
  const services: Services = {
    settings,
    clock,
    log: app.log,
    database,
    geocoder: createGeocoder(database.read),
    alertFeeds: new FeedPoller(database, clock, app.log, resolve),
    readAlerts: createAlertReader(database.read, clock),
    authenticate,
    feed: new Feed(database),
    mapIndex: new MapIndex(clock),
    markerSources: FEATURES.flatMap((feature) => feature.markers ?? []),
  };

  acceptEmptyJsonBodies(app);
  acceptFileBodies(app);
  app.setErrorHandler(replyWithError);
  // Devices correct their clocks by this header.
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('date', new Date(clock()).toUTCString());
    done();
  });
  await prepareApp(app, settings, database);

  const router = new Router(app, authenticate);
  for (const feature of FEATURES) feature.routes?.(router, services);
  await startLive(router, services, FEATURES);

  let apiDescription: string | undefined;
  app.get('/api/openapi.json', (_request, reply) =>
    reply.type('application/json').send((apiDescription ??= JSON.stringify(describeApi(router)))),
  );
  app.get('/health', async () => {
    await readMeta(database.read, 'epoch');
    return { status: 'ready' };
  });

  const timers = startTimers(
    FEATURES.flatMap((feature) => feature.timers ?? []),
    services,
  );
  app.addHook('onClose', () => services.alertFeeds.stop());
  app.addHook('onClose', () => timers.stop());
  return { app, router, services, timers };
}
