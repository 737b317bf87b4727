/**
 * - `unreachable`: no answer from our server. The call may or may not have been applied.
 * - `unauthorized`: the server refused the token.
 * - `busy`: the server asks every call to wait (429, 503).
 * - `failed`: the server broke on this call (500), or its reply could not be read.
 * - `refused`: a rule or a field is against it, and repeating it will not help.
 */
export type CallErrorKind = 'unreachable' | 'unauthorized' | 'busy' | 'failed' | 'refused';

interface CallErrorDetails {
  code: string;
  /** The server's own words, in the language that the call asked for. */
  message?: string;
  field?: string;
  values?: Record<string, string | number>;
  status?: number;
  /** In milliseconds. */
  retryAfter?: number;
}

export class CallError extends Error {
  override readonly name = 'CallError';

  constructor(
    readonly kind: CallErrorKind,
    readonly details: CallErrorDetails = { code: kind },
    options?: ErrorOptions,
  ) {
    super(details.message ?? details.code, options);
  }
}

export function toCallError(error: unknown): CallError {
  return error instanceof CallError ? error : new CallError('failed', undefined, { cause: error });
}
