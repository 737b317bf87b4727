import { errorReply } from '@relief/domain/errors';
import { SECOND } from '@relief/domain/limits';
import type { Route } from '@relief/domain/route';

import { parseJson } from '../storage/json';
import { CallError, type CallErrorKind } from './call-error';

/**
 * A Wi-Fi login page or a proxy can answer with any status, so only a body in the server's own
 * format counts as its answer. Everything else is `unreachable`.
 */
export function readReply(route: Route, response: Response, text: string): unknown {
  if (!response.ok) throw readError(response, text);
  if (!route.reply) {
    if (response.status === 204) return undefined;
    throw new CallError('unreachable');
  }
  const reply = parseJson(route.reply, text);
  if (reply === undefined) throw new CallError('unreachable');
  return reply;
}

export function readError(response: Response, text: string): CallError {
  const { status } = response;
  const retryAfter = readRetryAfter(response.headers);
  const error = parseJson(errorReply, text)?.error;
  if (error) return new CallError(kindOf(status, error.code), { ...error, status, retryAfter });
  // From a proxy these two are about this call alone, which must not hold up the others.
  const kind = status === 413 || status === 500 ? 'failed' : 'unreachable';
  return new CallError(kind, { code: kind, status, retryAfter });
}

function kindOf(status: number, code: string): CallErrorKind {
  if (status === 401 && code === 'unauthorized') return 'unauthorized';
  if (status === 408 || status === 429 || status === 503) return 'busy';
  return status >= 500 ? 'failed' : 'refused';
}

/** The header holds seconds or a date. A date is measured against the sender's own clock. */
function readRetryAfter(headers: Headers): number | undefined {
  const value = headers.get('retry-after');
  if (!value) return undefined;
  const wait = /^\d+$/.test(value)
    ? Number(value) * SECOND
    : Date.parse(value) - Date.parse(headers.get('date') ?? '');
  return wait > 0 ? wait : undefined;
}

/** The server's time, unless the reply may have lain in a cache for more than a second. */
export function readServerTime(headers: Headers): number | undefined {
  const lifetime = /max-?age=(\d+)/.exec(headers.get('cache-control') ?? '')?.[1];
  if (Number(lifetime) > 1 || Number(headers.get('age')) > 1) return undefined;
  return Date.parse(headers.get('date') ?? '') || undefined;
}
