import { useStore } from 'zustand';

import { useClient } from './useClient';

/** Whether the server answered last time. Never a reason not to try. */
export function useConnection(): { online: boolean } {
  return { online: useStore(useClient().link.store, ({ isOnline }) => isOnline) };
}
