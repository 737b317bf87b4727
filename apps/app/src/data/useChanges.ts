import type { Box } from '@relief/domain/geo/box';
import type { Change } from '@relief/domain/live/change';
import { useEffect, useEffectEvent } from 'react';

import { useClient } from './useClient';

interface ChangesOptions {
  /** Narrows what the server sends. Changes from outside it can still arrive. */
  box?: Box;
  /** Changes may have been missed. */
  onGap?: () => void;
}

/** Listens to a channel while the component is mounted. A change can arrive twice. */
export function useChanges(
  channel: string | null,
  onChanges: (changes: Change[]) => void,
  { box, onGap }: ChangesOptions = {},
): void {
  const { feed } = useClient();
  const handleChanges = useEffectEvent(onChanges);
  const handleGap = useEffectEvent(() => onGap?.());
  const boxText = box?.join(',');

  useEffect(() => {
    if (!channel) return undefined;
    return feed.subscribe({
      channel,
      box: boxText?.split(',').map(Number) as Box | undefined,
      onChanges: (changes) => handleChanges(changes),
      onGap: () => handleGap(),
    });
  }, [feed, channel, boxText]);
}
