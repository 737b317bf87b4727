import { SECOND } from '@relief/domain/limits';
import type { FastifyInstance } from 'fastify';

/** Below the ten seconds after which `docker stop` kills a process. */
const GRACE_MS = 8 * SECOND;

async function shutDown(app: FastifyInstance): Promise<void> {
  app.log.info('stopping');
  // A connection that was busy at the signal would otherwise stay open once it has its answer.
  setInterval(() => app.server.closeIdleConnections(), 100).unref();
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  await app.close();
}

/** Calls in progress finish, then the database is closed. A second Ctrl-C ends it at once. */
export function stopOnSignals(app: FastifyInstance): void {
  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => void shutDown(app));
}
