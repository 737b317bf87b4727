import { dashboardCountsRoute } from '@relief/domain/dashboard/routes';
import { useState } from 'react';

import { coordinatorSources } from '../../data/coordinatorSources';
import { usePreference } from '../../data/usePreference';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useDisasters } from '../disasters';
import { useBatch } from './assign/useBatch';
import { useQueueSearch } from './queue/useQueueSearch';

export type Tab = 'queue' | 'followUps' | 'duplicates' | 'intake';

/** All that the wide and the narrow layout share, so that turning a tablet loses nothing. */
export function useDashboard() {
  const events = useDisasters().data?.events ?? [];
  const [chosenEventId, chooseEvent] = usePreference<string | null>('dashboardEvent', null);
  // The choice may have been made on another server.
  const event = events.find(({ id }) => id === chosenEventId);
  const eventId = event?.id;
  const [tab, setTab] = useState<Tab>('queue');
  const counts = useRouteQuery(
    dashboardCountsRoute,
    { query: { eventId } },
    { keepPrevious: true, live: coordinatorSources(['request', 'responder'], eventId) },
  );
  const queue = useQueueSearch(eventId, () => setTab('queue'));
  return { events, event, eventId, chooseEvent, tab, setTab, counts, queue, batch: useBatch() };
}

export type Dashboard = ReturnType<typeof useDashboard>;
