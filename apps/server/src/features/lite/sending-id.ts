import { NIL, v5 as nameToId } from 'uuid';

/**
 * The id that makes a repeat harmless. Someone who goes back to a form and writes something else
 * sends its id again, so what they wrote is part of it.
 */
export function sendingId(formId: string, content: unknown): string {
  return nameToId(JSON.stringify([formId, content]), NIL);
}
