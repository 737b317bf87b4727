import { promisify } from 'node:util';

import { Refusal } from '@relief/domain/errors';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import { hashSecret } from '../auth/secrets';
import { bearerToken } from '../http/router';
import { routeName } from './logging';
import type { Pressure } from './pressure';

/** Serves `/metrics` in Prometheus's format, to callers who bring `token`. */
export function serveMetrics(app: FastifyInstance, token: string, pressure: Pressure): void {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const calls = new Histogram({
    name: 'relief_http_request_duration_seconds',
    help: 'Time taken to answer a call',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5],
    registers,
  });
  const overload = new Gauge({
    name: 'relief_overload',
    help: 'Above 0, map reads and exports are being shed; above 1, other reads by viewers too',
    registers,
  });
  const connections = new Gauge({
    name: 'relief_open_connections',
    help: 'Open connections, live sockets included',
    registers,
  });

  app.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: routeName(request), status: reply.statusCode };
    calls.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  app.get('/metrics', async (request, reply) => {
    // Comparing hashes keeps the time taken from telling how much of a guess was right.
    if (hashSecret(bearerToken(request) ?? '') !== hashSecret(token)) {
      throw new Refusal('unauthorized');
    }
    overload.set(pressure.level);
    connections.set(await promisify(app.server.getConnections.bind(app.server))());
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
