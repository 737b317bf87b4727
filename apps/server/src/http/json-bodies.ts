import type { FastifyInstance } from 'fastify';

/** Many calls take an optional body, so an empty one is no fault even when labelled as JSON. */
export function acceptEmptyJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null, undefined)),
  );
}
