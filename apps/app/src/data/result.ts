import { toCallError, type CallErrorKind } from '@relief/client/api/call-error';
import { isMessageKey, type Translate } from '@relief/domain/messages/translator';

export interface Failure {
  kind: CallErrorKind;
  code: string;
  /** In the user's language. */
  message: string;
  /** The input that caused it, as a dotted path. */
  field?: string;
  values?: Record<string, string | number>;
}

export type Result<Value> = { ok: true; value: Value } | { ok: false; failure: Failure };

/** The server words its own errors, in the language that the call asked for. */
export function toFailure(error: unknown, t: Translate): Failure {
  const { kind, details } = toCallError(error);
  const { code, field, values } = details;
  const key = `error.${code}`;
  const message = details.message ?? t(isMessageKey(key) ? key : 'error.failed', values);
  return { kind, code, message, field, values };
}

export function toResult<Value>(task: Promise<Value>, t: Translate): Promise<Result<Value>> {
  return task.then(
    (value) => ({ ok: true, value }),
    (error: unknown) => ({ ok: false, failure: toFailure(error, t) }),
  );
}
