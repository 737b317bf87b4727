import type { Client } from '@relief/client/client';
import { accountIdOf } from '@relief/client/session/session-state';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error('useClient needs to be inside DataProvider');
  return client;
}

/** Whose data is on screen: null for a viewer. */
export function useAccountId(): string | null {
  return useStore(useClient().session.store, accountIdOf);
}
