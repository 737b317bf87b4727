import { errorCodes, type FastifyInstance } from 'fastify';

/** Many calls take an optional body, so an empty one is no fault, however it is labelled. */
export function acceptEmptyJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body ? parseJson(request, body, done) : done(null, undefined)),
  );

  app.removeContentTypeParser('text/plain');
  app.addContentTypeParser('*', ({ headers, is404 }, _body, done) => {
    const isEmpty = !headers['transfer-encoding'] && !Number(headers['content-length']);
    done(isEmpty || is404 ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE());
  });
}
