import type { FastifyInstance, FastifyRequest, FastifyServerOptions } from 'fastify';

import { errorCodeOf } from '../db/engine';
import type { Settings } from '../settings';

/** A message may quote the input that caused it, so an error is logged as its kind and place. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const frames = (error.stack ?? '').replace(error.message, '').match(/^ +at .*/gm) ?? [];
  return { type: error.name, message: errorCodeOf(error), stack: frames.join('\n') };
}

/** The pattern, such as `/api/requests/:id`: an address may hold ids, text or a position. */
export function routeName(request: FastifyRequest): string {
  return request.routeOptions.url ?? 'unknown';
}

/** JSON lines on standard error, which leaves standard output to what is meant for people. */
export function loggerOptions({ logLevel }: Settings): FastifyServerOptions['logger'] {
  return {
    level: logLevel,
    stream: process.stderr,
    formatters: { level: (level) => ({ level }) },
    timestamp: () => `,"time":"${new Date().toISOString()}"`,
    serializers: {
      err: describeError,
      req: (request) => ({ method: request.method, url: routeName(request) }),
    },
    hooks: {
      // Given an error and no message, the logger would use the error's own.
      logMethod([subject, message], write) {
        const hasError = typeof subject === 'object' && message === undefined;
        write.call(this, subject, hasError ? 'failed' : message);
      },
    },
  };
}

/** Server faults are always logged. Other calls are logged at `debug`; metrics count them all. */
export function logCalls(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const status = reply.statusCode;
    const ms = Math.round(reply.elapsedTime);
    const call = { method: request.method, route: routeName(request), status, ms };
    request.log[status === 500 ? 'error' : 'debug'](call, 'call');
    done();
  });
}
