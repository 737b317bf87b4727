import type { FastifyInstance } from 'fastify';

/**
 * There is no `upgrade-insecure-requests`: a shelter laptop serves plain HTTP. Styles may be
 * inline because react-native-web writes its style sheet at run time; scripts may not.
 */
function contentPolicy(outsideOrigins: string[]): string {
  return Object.entries({
    'default-src': ["'none'"],
    'script-src': ["'self'"],
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': ["'self'", 'data:', 'blob:', ...outsideOrigins],
    'font-src': ["'self'"],
    'connect-src': ["'self'", ...outsideOrigins],
    'worker-src': ["'self'", 'blob:'],
    'manifest-src': ["'self'"],
    'form-action': ["'self'"],
    'base-uri': ["'none'"],
    'frame-ancestors': ["'none'"],
  })
    .map(([directive, sources]) => [directive, ...sources].join(' '))
    .join('; ');
}

/** Browsers ignore these on plain HTTP, with an error in the console. */
const HTTPS_HEADERS = {
  'strict-transport-security': 'max-age=15552000',
  'cross-origin-opener-policy': 'same-origin',
};

/** `outsideUrls` are the services that the operator has told the web app to use. */
export function addSecurityHeaders(app: FastifyInstance, outsideUrls: string[]): void {
  const headers = {
    'content-security-policy': contentPolicy(outsideUrls.map((url) => new URL(url).origin)),
    'permissions-policy': 'geolocation=(self), camera=(), microphone=()',
    'referrer-policy': 'same-origin',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
  };
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers);
    if (request.protocol === 'https') reply.headers(HTTPS_HEADERS);
    done();
  });
}
