import { itemsFor } from '@relief/client/outbox/item';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useT } from '../i18n/useT';
import { toResult } from './result';
import { useAccountId, useClient } from './useClient';

/** What this account has saved on the device and not sent, oldest first. */
export function useOutbox() {
  const t = useT();
  const { outbox } = useClient();
  const accountId = useAccountId();
  const records = useStore(outbox.shelf.records);

  return useMemo(() => {
    const items = itemsFor(records, accountId);
    return {
      items,
      /** Leaves out refused items, which wait for the user and not for a connection. */
      waitingCount: items.filter(({ state }) => state !== 'refused').length,
      /** Changes fields of a post that is not sent yet. Fails with `already_sent` once it is. */
      edit: (id: string, changes: object) => toResult(outbox.edit(id, changes), t),
      withdraw: (id: string) => toResult(outbox.withdraw(id), t),
      retry: (id: string) => toResult(outbox.retry(id), t),
      confirm: (id: string) => toResult(outbox.confirm(id), t),
    };
  }, [outbox, records, accountId, t]);
}
