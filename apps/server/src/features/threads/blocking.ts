import type { Transaction } from '../../db/transaction';
import type { Announcements } from '../../reactions';
import { setOfferState } from './offers';

async function shutOut(tx: Transaction, ownerId: string, helperId: string): Promise<void> {
  const offers = await tx.db
    .selectFrom('offers')
    .innerJoin('requests', 'requests.id', 'offers.request_id')
    .selectAll('offers')
    .select('reference')
    .where((row) => row.and({ helper_id: helperId, 'requests.user_id': ownerId }))
    .execute();
  for (const { reference, ...offer } of offers) {
    await setOfferState(tx, offer, { id: offer.request_id, reference }, 'blocked');
  }
}

/** After a block, neither has an offer on the other's requests, or a place in their threads. */
export async function endOffersBetween(
  tx: Transaction,
  { blocker, blockedId }: Announcements['userBlocked'],
): Promise<void> {
  await shutOut(tx, blocker.id, blockedId);
  await shutOut(tx, blockedId, blocker.id);
}
