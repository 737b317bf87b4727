import { useState } from 'react';

import { usePreference } from '../../data/usePreference';
import { useDisasters } from '../disasters';
import { useBatch } from './assign/useBatch';
import { useQueueSearch } from './queue/useQueueSearch';

export type Tab = 'queue' | 'followUps' | 'duplicates' | 'intake';

/** What the coordinator has chosen. Both layouts share it, so that turning a tablet loses nothing. */
export function useChoices() {
  const events = useDisasters().data?.events ?? [];
  const [chosenEventId, chooseEvent] = usePreference<string | null>('dashboardEvent', null);
  // The choice may have been made on another server.
  const event = events.find(({ id }) => id === chosenEventId);
  const eventId = event?.id;
  const [tab, setTab] = useState<Tab>('queue');
  const queue = useQueueSearch(eventId, () => setTab('queue'));
  return { events, event, eventId, chooseEvent, tab, setTab, queue, batch: useBatch() };
}

export type Choices = ReturnType<typeof useChoices>;
