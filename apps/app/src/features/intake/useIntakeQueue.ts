import { listIntakeRoute, type IntakeEntry } from '@relief/domain/intake/routes';
import { COORDINATORS_CHANNEL } from '@relief/domain/live/channels';

import { useRouteQuery } from '../../data/useRouteQuery';

/** A page of the "needs a location" queue and its total, kept up to date. For coordinators. */
export function useIntakeQueue(page = 0) {
  return useRouteQuery(
    listIntakeRoute,
    { query: { page } },
    {
      keepPrevious: true,
      live: { channel: COORDINATORS_CHANNEL, when: ({ type }) => type === 'intake' },
    },
  );
}

/** An entry as it was when it was chosen, and the page of the queue that it was on. */
export type ChosenEntry = IntakeEntry & { page: number };

/** With the texts that have come since. */
export function useLatestEntry(chosen: ChosenEntry): IntakeEntry {
  return useIntakeQueue(chosen.page).data?.entries.find(({ id }) => id === chosen.id) ?? chosen;
}
