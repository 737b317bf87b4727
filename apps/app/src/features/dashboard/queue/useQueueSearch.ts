import { queueRoute, type QueueQuery } from '@relief/domain/dashboard/routes';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { coordinatorSources } from '../../../data/coordinatorSources';
import { usePage } from '../../../data/usePage';
import { useRouteQuery } from '../../../data/useRouteQuery';

const TYPING_PAUSE_MS = 200;

export const FILTER_NAMES = ['category', 'urgency', 'area', 'state'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];
type Filters = Required<Pick<QueueQuery, FilterName>>;

const NO_FILTERS: Filters = { category: [], urgency: [], area: [], state: [] };

/** What is typed and chosen, and the page of the queue that matches it. */
export function useQueueSearch(eventId: string | undefined, onNarrowed: () => void) {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [search] = useDebounce(text.trim(), TYPING_PAUSE_MS);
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
  const results = useRouteQuery(
    queueRoute,
    { query: { ...criteria, page: paging.page } },
    { keepPrevious: true, live: coordinatorSources(['request', 'assignment'], eventId) },
  );

  return {
    text,
    filters,
    paging,
    results,
    isNarrowed: Boolean(search) || FILTER_NAMES.some(listed),
    /** False while the results shown are those of earlier words. */
    isCurrent: search === text.trim() && !results.isRefreshing,
    type: (typed: string) => {
      setText(typed);
      onNarrowed();
    },
    filter: (part: Partial<Filters>) => {
      setFilters({ ...filters, ...part });
      onNarrowed();
    },
    clear: () => {
      setText('');
      setFilters(NO_FILTERS);
    },
  };
}

export type QueueSearch = ReturnType<typeof useQueueSearch>;
