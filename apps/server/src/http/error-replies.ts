import { ERROR_STATUS, Refusal, type ErrorCode, type ErrorReply } from '@relief/domain/errors';
import { describeIssue } from '@relief/domain/messages/describe-issue';
import type { Translate } from '@relief/domain/messages/translator';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { errorCodeOf, isOutage } from '../db/engine';
import { translatorFor } from './language';

type Explanation = ErrorReply['error'] & { code: ErrorCode };

function explainInvalid(error: z.ZodError, t: Translate): Explanation {
  const problems = error.issues.slice(0, 10).map((issue) => ({
    field: issue.path.join('.') || 'body',
    problem: describeIssue(issue, t),
  }));
  const message = problems.map((values) => t('invalid.field', values)).join(' ');
  return { code: 'invalid', message, field: problems[0]?.field };
}

function codeOf(error: unknown): ErrorCode {
  if (isOutage(error)) return 'unavailable';
  const status = (error as Partial<FastifyError>).statusCode ?? 500;
  if (status === 404) return 'not_found';
  if (status === 413) return 'too_large';
  if (status === 429) return 'rate_limited';
  return status < 500 ? 'invalid' : 'internal';
}

/** Any error as the API words it. Nothing of an unexpected one reaches the caller. */
export function explainError(error: unknown, t: Translate): Explanation {
  if (error instanceof z.ZodError) return explainInvalid(error, t);
  if (error instanceof Refusal) {
    const { field, values } = error.details;
    const problem = t(`error.${error.code}`, values);
    const namesField = field && error.code === 'invalid';
    const message = namesField ? t('invalid.field', { field, problem }) : problem;
    return { code: error.code, message, field, values };
  }
  const code = codeOf(error);
  const unreadable = code === 'invalid' && errorCodeOf(error).startsWith('FST_ERR_CTP_');
  return { code, message: t(unreadable ? 'invalid.json' : `error.${code}`) };
}

const DEFAULT_RETRY_SECONDS = 5;

/** Sets the status and `Retry-After` of a failed call, and logs it if it was not expected. */
export function markFailure(
  error: unknown,
  code: ErrorCode,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const status = ERROR_STATUS[code];
  if (status >= 500 && !(error instanceof Refusal))
    request.log.error({ err: error }, 'call failed');

  const asked = error instanceof Refusal ? error.details.retryAfterSeconds : undefined;
  const retryAfter = asked ?? (status === 503 ? DEFAULT_RETRY_SECONDS : undefined);
  if (retryAfter !== undefined) reply.header('retry-after', retryAfter);
  reply.code(status);
}

export function replyWithError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const explanation = explainError(error, translatorFor(request));
  markFailure(error, explanation.code, request, reply);
  void reply.type('application/json').send({ error: explanation });
}
