import { Throttle } from '@relief/client/time/throttle';
import type { Box } from '@relief/domain/geo/box';
import type { Change } from '@relief/domain/live/change';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { answerQueryKey } from './replies';
import { useClient } from './useClient';

const DEFAULT_THROTTLE_MS = 700;

/** A channel whose changes make a query load again. */
export interface LiveSource {
  channel: string;
  box?: Box;
  /** Picks the changes that matter. */
  when?: (change: Change) => boolean;
  throttleMs?: number;
}

export function useLiveRefetch(key: string, sources: LiveSource[]): void {
  const { feed, clock } = useClient();
  const queries = useQueryClient();
  const matters = useEffectEvent((index: number, changes: Change[]) =>
    changes.some(sources[index]?.when ?? (() => true)),
  );
  // As text, so that equal sources made anew on each render do not subscribe again.
  const described = JSON.stringify(sources);

  useEffect(() => {
    const stable = JSON.parse(described) as LiveSource[];
    if (stable.length === 0) return undefined;
    const queryKey = answerQueryKey(key);
    const refetch = () =>
      queries.refetchQueries({ queryKey, type: 'active' }, { cancelRefetch: false });
    const interval = Math.max(...stable.map((source) => source.throttleMs ?? DEFAULT_THROTTLE_MS));
    const throttle = new Throttle(clock, interval, () => {
      // A load under way may predate the change. Cancelling it would starve a slow link.
      if (queries.isFetching({ queryKey })) void refetch().then(refetch);
      else void refetch();
    });
    const cancels = stable.map(({ channel, box }, index) =>
      feed.subscribe({
        channel,
        box,
        onChanges: (changes) => matters(index, changes) && throttle.request(),
        onGap: () => throttle.request(),
      }),
    );
    return () => {
      throttle.cancel();
      for (const cancel of cancels) cancel();
    };
  }, [feed, clock, queries, key, described]);
}
