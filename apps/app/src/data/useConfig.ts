import { getConfigRoute, type Config } from '@relief/domain/config/routes';

import { useRouteQuery } from './useRouteQuery';

export function useConfig(): Config | undefined {
  return useRouteQuery(getConfigRoute, {}, { persist: true, freshMs: 60_000 }).data;
}
