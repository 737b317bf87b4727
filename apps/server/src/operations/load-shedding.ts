import { randomInt } from 'node:crypto';

import { Refusal } from '@relief/domain/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Pressure } from './pressure';

const MAP_OR_EXPORT = /^\/api\/(map|places)(\/|$)|^\/tiles\/|\/export|\.(csv|geojson)$/;
const NEEDED_TO_ASK_FOR_HELP = /^\/(geocode|lite|api\/config)/;

/** The pressure at which calls like this one start to be refused. One step higher, all are. */
function givesWayAt({ method, headers, routeOptions }: FastifyRequest): number {
  const path = routeOptions.config.route?.path;
  if (!path || (method !== 'GET' && method !== 'HEAD')) return Infinity;
  if (MAP_OR_EXPORT.test(path)) return 0;
  return headers.authorization || NEEDED_TO_ASK_FOR_HELP.test(path) ? Infinity : 1;
}

/** Under overload map reads and exports give way first, then viewers' reads, and writes never. */
export function shedLoad(app: FastifyInstance, pressure: Pressure): void {
  app.addHook('onRequest', (request, _reply, done) => {
    const refused = pressure.level > 0 && Math.random() < pressure.level - givesWayAt(request);
    // Spread out, so that those who were refused do not all come back together.
    done(refused ? new Refusal('unavailable', { retryAfterSeconds: randomInt(2, 10) }) : undefined);
  });
}
