import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { useAccountId } from '../../data/useClient';
import { useDraft } from '../../data/useDraft';
import type { NearbyRequest } from './entries';

const NONE: NearbyRequest[] = [];

/** Shares a change at once between the inbox, its count and the notifier. */
const latest = createStore<{ accountId?: string | null; requests?: NearbyRequest[] }>(() => ({}));

/**
 * The part of the inbox that lives on this device, newest first. It shows where the responder has
 * been, so it is stored as a draft is: for one account, and only until they sign out.
 */
export function useNearbyNews() {
  const accountId = useAccountId();
  const stored = useDraft<NearbyRequest[]>('nearbyRequests');
  const changed = useStore(latest, (state) =>
    state.accountId === accountId ? state.requests : undefined,
  );

  function keep(requests: NearbyRequest[]) {
    latest.setState({ accountId, requests });
    stored.save(requests);
  }
  return [changed ?? stored.draft ?? NONE, keep] as const;
}
