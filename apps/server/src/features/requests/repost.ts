import { randomUUID } from 'node:crypto';

import { Refusal } from '@relief/domain/errors';
import type { Outcome } from '@relief/domain/requests/vocabulary';

import { lockActor, type Actor } from '../../auth/actor';
import type { RequestRow } from '../../db/rows/requests';
import type { Created, Transaction } from '../../db/transaction';
import { changeRequest } from './change';
import { createRequest } from './create';
import { lockRequest, readRequest, requireAction } from './rows';
import { needsOf } from './view';

/** A request is reposted once: asking again gives the same new request. */
export async function repost(
  tx: Transaction,
  actor: Actor,
  old: RequestRow,
  { id, uncapped, author = actor }: { id: string; uncapped: boolean; author?: Actor },
): Promise<Created<RequestRow>> {
  if (old.reposted_as) return { record: await readRequest(tx.db, old.reposted_as), created: false };
  if (old.description === '') throw new Refusal('wrong_state');

  const result = await createRequest(tx, {
    author,
    repostOf: old,
    uncapped,
    input: {
      id,
      category: old.category,
      urgency: old.urgency,
      headcount: old.headcount,
      description: old.description,
      privateDetails: old.private_details,
      needs: needsOf(old),
      lat: old.lat,
      lng: old.lng,
      address: old.address,
      eventId: old.event_id ?? undefined,
      onBehalfOf: old.behalf_name ? { name: old.behalf_name, phone: old.behalf_phone } : null,
      phoneWithheld: old.phone_withheld === 1,
    },
  });
  if (!result.created) throw new Refusal('id_taken');
  const patch = { reposted_as: id, duplicate_of: null };
  await changeRequest(tx, old, { actor, action: 'reposted', patch });
  return result;
}

export async function repostRequest(
  tx: Transaction,
  actor: Actor,
  requestId: string,
  newId: string,
): Promise<Created<RequestRow>> {
  await lockActor(tx, actor);
  const old = await lockRequest(tx, requestId);
  requireAction('repost', old, actor);
  return repost(tx, actor, old, { id: newId, uncapped: false });
}

/** The answer to "Did help come?". */
export async function reportOutcome(
  tx: Transaction,
  actor: Actor,
  requestId: string,
  outcome: Outcome,
): Promise<RequestRow> {
  await lockActor(tx, actor);
  const row = await lockRequest(tx, requestId);
  requireAction('report_outcome', row, actor);
  if (row.outcome === outcome) return row;

  const answered = await changeRequest(tx, row, { actor, action: outcome, patch: { outcome } });
  if (outcome === 'helped') return answered;
  await repost(tx, actor, answered, { id: randomUUID(), uncapped: true });
  return readRequest(tx.db, requestId);
}
