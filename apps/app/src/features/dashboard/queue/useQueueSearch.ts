import type { QueueQuery } from '@relief/domain/dashboard/routes';
import { startTransition, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { createStore } from 'zustand/vanilla';

import { usePage } from '../../../data/usePage';

const TYPING_PAUSE_MS = 200;

export const FILTER_NAMES = ['category', 'urgency', 'area', 'state'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];
type Filters = Required<Pick<QueueQuery, FilterName>>;

const NO_FILTERS: Filters = { category: [], urgency: [], area: [], state: [] };

/** What is typed and chosen, and the query for the page of the queue that matches it. */
export function useQueueSearch(eventId: string | undefined, onNarrowed: () => void) {
  // In a store, so that a key renders the search box and nothing else.
  const [typed] = useState(() => createStore(() => ''));
  const [search, setSearch] = useState('');
  const searchAfterPause = useDebouncedCallback(
    () => startTransition(() => setSearch(typed.getState().trim())),
    TYPING_PAUSE_MS,
  );
  const [filters, setFilters] = useState(NO_FILTERS);
  const listed = (name: FilterName) => filters[name].join(',') || undefined;
  const criteria = {
    eventId,
    search: search || undefined,
    category: listed('category'),
    urgency: listed('urgency'),
    area: listed('area'),
    state: listed('state'),
  };
  const paging = usePage(JSON.stringify(criteria));

  return {
    typed,
    filters,
    paging,
    query: { ...criteria, page: paging.page },
    isNarrowed: Boolean(search) || FILTER_NAMES.some(listed),
    type: (text: string) => {
      typed.setState(text);
      searchAfterPause();
      onNarrowed();
    },
    filter: (part: Partial<Filters>) => {
      setFilters({ ...filters, ...part });
      onNarrowed();
    },
    clear: () => {
      typed.setState('');
      setSearch('');
      setFilters(NO_FILTERS);
    },
  };
}

export type QueueSearch = ReturnType<typeof useQueueSearch>;
