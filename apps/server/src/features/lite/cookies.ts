import { DAY, SECOND } from '@relief/domain/limits';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { createSecret, hashSecret, isSameSecret } from '../../auth/secrets';

const SESSION = 'relief_session';
/** Stands in for the session before sign-in, so that another site cannot sign someone in either. */
const GUEST = 'relief_guest';
const LANGUAGE = 'relief_language';

/** `Secure` only over HTTPS, since a shelter laptop serves plain HTTP. The API never reads them. */
const OPTIONS = { path: '/lite', httpOnly: true, sameSite: 'lax', secure: 'auto' } as const;

/** The server ends an idle token long before this. */
const KEPT_SECONDS = (365 * DAY) / SECOND;

export function sessionToken(request: FastifyRequest): string | undefined {
  return request.cookies[SESSION];
}

export function keepSession(reply: FastifyReply, token: string, isSharedDevice: boolean): void {
  reply.setCookie(SESSION, token, isSharedDevice ? OPTIONS : { ...OPTIONS, maxAge: KEPT_SECONDS });
}

export function dropSession(reply: FastifyReply): void {
  reply.clearCookie(SESSION, OPTIONS);
}

export function keptLanguage(request: FastifyRequest): string | undefined {
  return request.cookies[LANGUAGE];
}

export function keepLanguage(reply: FastifyReply, code: string): void {
  reply.setCookie(LANGUAGE, code, { ...OPTIONS, maxAge: KEPT_SECONDS });
}

function secretOf(request: FastifyRequest): string | undefined {
  return request.cookies[SESSION] || request.cookies[GUEST];
}

const prove = (salt: string, secret: string) => `${salt}.${hashSecret(`${salt}.${secret}`)}`;

/**
 * Shows that a form came from one of these pages. It needs no `Origin` or `Sec-Fetch-Site`, which
 * old browsers and plain HTTP lack. The salt keeps a compressed page's size from giving it away.
 */
export function createFormProof(request: FastifyRequest, reply: FastifyReply): string {
  let secret = secretOf(request);
  if (!secret) {
    secret = createSecret();
    reply.setCookie(GUEST, secret, OPTIONS);
  }
  return prove(createSecret().slice(0, 12), secret);
}

export function isFormProof(request: FastifyRequest, proof = ''): boolean {
  const secret = secretOf(request);
  const [salt = ''] = proof.split('.');
  return Boolean(secret && isSameSecret(proof, prove(salt, secret)));
}
