import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';

import { MINUTE } from '@relief/domain/limits';
import { LogController, type FastifyServerOptions } from 'fastify';

import type { Settings } from '../settings';
import { loggerOptions } from './logging';

/** Far above the longest form. Routes that take files state their own limit. */
export const LARGEST_BODY_BYTES = 256 * 1024;

function readCertificate({ tlsCert, tlsKey }: Settings) {
  if (!tlsCert && !tlsKey) return undefined;
  if (!tlsCert || !tlsKey) throw new Error('--tls-cert and --tls-key must be given together');
  try {
    const files = { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) };
    createSecureContext(files);
    return files;
  } catch (cause) {
    throw new Error('--tls-cert and --tls-key must be a PEM certificate and its key', { cause });
  }
}

export function httpOptions(settings: Settings): FastifyServerOptions {
  const https = readCertificate(settings);
  return {
    ...(https && { https }),
    logger: loggerOptions(settings),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy ?? false,
    bodyLimit: LARGEST_BODY_BYTES,
    // Of silence on a connection, and of a whole upload.
    connectionTimeout: 2 * MINUTE,
    requestTimeout: 30 * MINUTE,
    // A call that arrives on an open connection during shutdown is still served.
    return503OnClosing: false,
  };
}
