import type { FastifyInstance } from 'fastify';

/** Leaves an uploaded file unread: its handler streams `request.raw`, under a limit of its own. */
export function acceptFileBodies(app: FastifyInstance): void {
  app.addContentTypeParser('application/octet-stream', (_request, _body, done) => done(null));
}
