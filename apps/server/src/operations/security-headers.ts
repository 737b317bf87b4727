import type { FastifyInstance } from 'fastify';

import { WEB_APP_ROUTE } from './web-app';

/**
 * There is no `upgrade-insecure-requests`: a shelter laptop serves plain HTTP. Styles may be
 * inline because react-native-web writes its style sheet at run time; scripts may not.
 */
function contentPolicy(outsideUrls: string[]): string {
  const outsideOrigins = new Set(outsideUrls.map((url) => new URL(url).origin));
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

const HEADERS = {
  'permissions-policy': 'geolocation=(self), camera=(), microphone=()',
  'referrer-policy': 'same-origin',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

/** Kept for long by browsers. The map's worker would go on obeying a policy that came with it. */
const LASTING_FILES = /^\/(assets|basemap)\//;

/** The web app may call this server, `serviceUrls`, and the map style that is chosen just now. */
export function addSecurityHeaders(
  app: FastifyInstance,
  serviceUrls: string[],
  readMapStyleUrl: () => Promise<string | null>,
): void {
  const usualPolicy = contentPolicy(serviceUrls);
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(HEADERS);
    if (request.protocol === 'https') reply.headers(HTTPS_HEADERS);
    if (LASTING_FILES.test(request.url)) return;
    const styleUrl = request.routeOptions.url === WEB_APP_ROUTE && (await readMapStyleUrl());
    const policy = styleUrl ? contentPolicy([...serviceUrls, styleUrl]) : usualPolicy;
    reply.header('content-security-policy', policy);
  });
}
