import type { QueueEntry } from '@relief/domain/dashboard/routes';
import { CAPS } from '@relief/domain/limits';
import { useState } from 'react';

import { useT } from '../../../i18n/useT';
import { showToast } from '../../../platform/toast';

/** The requests that are ticked, in the order of ticking. They outlast a change of filter. */
export function useBatch() {
  const t = useT();
  const [ticked, setTicked] = useState<QueueEntry[]>();
  const entries = ticked ?? [];
  const has = ({ marker }: QueueEntry) => entries.some((entry) => entry.marker.id === marker.id);
  const limit = CAPS.requestsAtOnce;

  /** Also starts the selecting. */
  function add(added: QueueEntry[]) {
    const all = [...new Set([...entries, ...added.filter((entry) => !has(entry))])];
    if (all.length > limit) showToast(t('dashboard.selectionFull', { limit }), 'error');
    setTicked(all.slice(0, limit));
  }

  return {
    isOn: ticked !== undefined,
    entries,
    has,
    add,
    toggle(entry: QueueEntry) {
      if (has(entry)) setTicked(entries.filter(({ marker }) => marker.id !== entry.marker.id));
      else add([entry]);
    },
    stop: () => setTicked(undefined),
  };
}

export type Batch = ReturnType<typeof useBatch>;
