import { Refusal } from '@relief/domain/errors';

import type { Created } from './transaction';

/** The answer to a create whose id exists: the record for its maker, a refusal for anyone else. */
export function repeatOf<Item>(
  record: Item,
  makerId: string | null,
  callerId: string | null,
): Created<Item> {
  if (makerId !== callerId) throw new Refusal('id_taken');
  return { record, created: false };
}
