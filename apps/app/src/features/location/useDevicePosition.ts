import { PERIODS } from '@relief/domain/limits';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getFix, getPermission } from '../../platform/location';
import type { Fix, FixResult } from '../../platform/locationTypes';

const queryKey = ['devicePosition'];

async function fixWithoutAsking(): Promise<Fix | null> {
  if ((await getPermission()) !== 'granted') return null;
  const result = await getFix();
  return result.ok ? result.fix : null;
}

/** Takes one new fix, asking for permission if need be, and shares it with every screen. */
export function useLocate(): () => Promise<FixResult> {
  const queries = useQueryClient();
  return async () => {
    const result = await getFix();
    if (result.ok) queries.setQueryData(queryKey, result.fix);
    return result;
  };
}

/** The last fix, for distances and the map's dot. It never prompts, and never watches. */
export function useDevicePosition() {
  const { data } = useQuery({
    queryKey,
    queryFn: fixWithoutAsking,
    staleTime: ({ state }) => (state.data ? PERIODS.positionFixCurrent : 0),
    networkMode: 'always',
  });
  return { position: data ?? null, locate: useLocate() };
}
