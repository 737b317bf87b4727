import { requestContent } from '@relief/domain/requests/routes';

import type { PostKind } from './kinds';
import { prepareBody, type OutboxRecord } from './record';

const EDITABLE_FIELDS: Record<PostKind, string[]> = {
  request: [...Object.keys(requestContent.shape), 'phoneWithheld'],
  status: ['preset', 'note', 'lat', 'lng'],
  message: ['body'],
};

/**
 * A repeated id changes nothing on the server. So when a post was edited after an earlier text had
 * arrived unnoticed, the reply shows the earlier text, and the edit has to follow on its own: as a
 * change to the request, or as a newer status or message.
 */
export function correctionOf(
  record: OutboxRecord,
  reply: Record<string, unknown>,
  newId: () => string,
): OutboxRecord | undefined {
  if (!record.wasEdited) return undefined;
  const { kind, input } = record;
  const fields = EDITABLE_FIELDS[kind as PostKind];
  const isStored = (field: string) =>
    input.body[field] === undefined ||
    JSON.stringify(input.body[field]) === JSON.stringify(reply[field]);
  // No reply shows the callback number, so there is no telling which one is stored.
  if (fields.every(isStored) && !input.body.onBehalfOf) return undefined;

  const fresh = { ...record, revision: record.revision + 1, wasTried: false, wasEdited: false };
  if (kind !== 'request') {
    return { ...fresh, input: { ...input, body: prepareBody(kind, input.body, newId()) } };
  }
  const body = prepareBody('edit', input.body, newId());
  return { ...fresh, kind: 'edit', input: { params: { id: record.id }, body } };
}

/** What takes the place of a withdrawn record: a request that may have arrived is cancelled. */
export function withdrawalOf(record: OutboxRecord, newId: () => string): OutboxRecord | undefined {
  if (record.kind !== 'request' || !record.wasTried) return undefined;
  const body = prepareBody('cancel', { reason: 'no_longer_needed' }, newId());
  return {
    ...record,
    kind: 'cancel',
    input: { params: { id: record.id }, body },
    revision: record.revision + 1,
    isWithdrawal: true,
    wasEdited: false,
    refusal: undefined,
  };
}
