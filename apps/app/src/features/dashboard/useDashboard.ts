import { dashboardCountsRoute, queueRoute } from '@relief/domain/dashboard/routes';
import { useDeferredValue, useMemo } from 'react';

import { coordinatorSources } from '../../data/coordinatorSources';
import { useRouteQuery } from '../../data/useRouteQuery';
import type { Choices } from './useChoices';

/**
 * The choices, with the server's answers to them. A new answer changes the result only in a
 * background render, which gives way to any key or gesture.
 */
export function useDashboard(choices: Choices) {
  const { eventId, queue } = choices;
  const counts = useRouteQuery(
    dashboardCountsRoute,
    { query: { eventId } },
    { keepPrevious: true, live: coordinatorSources(['request', 'responder'], eventId) },
  );
  const results = useRouteQuery(
    queueRoute,
    { query: queue.query },
    { keepPrevious: true, live: coordinatorSources(['request', 'assignment'], eventId) },
  );
  const answers = useDeferredValue({ counts, results, searched: queue.query.search ?? '' });
  return useMemo(() => ({ ...choices, ...answers }), [choices, answers]);
}

export type Dashboard = ReturnType<typeof useDashboard>;
