import type { FastifyInstance, FastifyRequest } from 'fastify';

/** A shared cache may hold it for a second. A browser always asks, since it reloads on a change. */
const SHARED_BRIEFLY = 'public, max-age=0, s-maxage=1';

/** An address or a position that someone entered. */
const PRIVATE_PARAMETERS = ['address', 'lat'];

function isPublicRead({ method, headers, query, routeOptions }: FastifyRequest): boolean {
  const { route } = routeOptions.config;
  return (
    (method === 'GET' || method === 'HEAD') &&
    route?.access === 'public' &&
    !PRIVATE_PARAMETERS.some((name) => name in (query as object)) &&
    !headers.authorization
  );
}

/**
 * Nothing is cacheable unless it is a viewer's read of a public route. A handler that knows better
 * sets the header itself, except where only some callers may read.
 */
export function addCacheHeaders(app: FastifyInstance): void {
  app.addHook('onSend', (request, reply, _payload, done) => {
    const access = request.routeOptions.config.route?.access ?? 'public';
    if (reply.statusCode >= 400 || access !== 'public') {
      reply.header('cache-control', 'no-store');
    } else if (!reply.hasHeader('cache-control')) {
      const shared = isPublicRead(request);
      reply.header('cache-control', shared ? SHARED_BRIEFLY : 'no-store');
      if (shared) reply.header('vary', 'authorization, accept-language');
    }
    done();
  });
}
