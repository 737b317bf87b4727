import { Refusal } from '@relief/domain/errors';
import { translateEnglish } from '@relief/domain/messages/translator';

import { explainError } from '../http/error-replies';

/** One line: what could not be done, then each cause in turn. */
export function describeFailure(error: unknown): string {
  if (error instanceof Refusal) return explainError(error, translateEnglish).message;
  if (!(error instanceof Error)) return String(error);
  // Node reports a host whose addresses all refused it as a list, with no message of its own.
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);
  const message = error.message.replace(/\s*\n\s*/g, ' ');
  return error.cause ? `${message}: ${describeFailure(error.cause)}` : message;
}
