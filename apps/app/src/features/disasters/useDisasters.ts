import { listDisastersRoute } from '@relief/domain/disasters/routes';
import { MINUTE } from '@relief/domain/limits';

import { useRouteQuery } from '../../data/useRouteQuery';

/** Active events first, then newest first. Kept for use offline. */
export function useDisasters() {
  return useRouteQuery(listDisastersRoute, {}, { persist: true, freshMs: MINUTE });
}
