import * as z from 'zod';

import { CallError } from '../api/call-error';
import { isPostKind, KINDS, QUEUED_ROUTES, type Kind } from './kinds';

/**
 * Raise it when a record changes in a way that an older app would misread, and convert the older
 * formats in `recordSchema`. A record that cannot be read is left in storage, never removed.
 */
export const FORMAT = 1;

/** An outbox item as it is stored. */
export const recordSchema = z.object({
  format: z.literal(FORMAT),
  id: z.string(),
  server: z.string(),
  /** Null until someone confirms that what they wrote with no account is theirs. */
  accountId: z.string().nullable(),
  /** Orders the queue. Not a time, since the device's clock can be set back. */
  position: z.number(),
  /** Rises when the user changes it, so that the reply to an earlier text does not remove it. */
  revision: z.number(),
  kind: z.enum(KINDS),
  input: z.object({
    params: z.object({ id: z.string() }).optional(),
    body: z.record(z.string(), z.unknown()),
  }),
  writtenAt: z.number(),
  /** The device's own time of writing, if no reply had yet shown how wrong its clock was. */
  uncheckedTime: z.number().optional(),
  /** A send has begun, so the server may hold it, and `writtenAt` is final. */
  wasTried: z.boolean().optional(),
  /** The server may hold an earlier text under the same id. */
  wasEdited: z.boolean().optional(),
  /** Cancels a withdrawn request in case that it had arrived. It is not shown. */
  isWithdrawal: z.boolean().optional(),
  refusal: z.object({ code: z.string(), message: z.string() }).optional(),
});
export type OutboxRecord = z.output<typeof recordSchema>;
export type RecordInput = OutboxRecord['input'];

/** The request that a record makes, changes or is written under. */
export function requestIdOf({ kind, id, input }: OutboxRecord): string | undefined {
  return kind === 'request' ? id : input.params?.id;
}

/** Adds the id that makes a repeat harmless, and refuses now what the server would refuse. */
export function prepareBody(kind: Kind, body: object, id: string): RecordInput['body'] {
  const identity = isPostKind(kind) ? { id } : { operationId: id };
  const parsed = QUEUED_ROUTES[kind].body.safeParse({ ...body, ...identity });
  if (parsed.success) return parsed.data;
  throw new CallError('refused', {
    code: 'invalid',
    field: parsed.error.issues[0]?.path.join('.'),
  });
}
