import { getTilesRoute } from '@relief/domain/tiles/routes';
import { NO_STREETS } from '@relief/domain/tiles/streetMap';
import type { ReactNode } from 'react';

import { useRouteQuery } from '../../data/useRouteQuery';
import { StreetsContext } from '../../ui/map/streets';

export function StreetsProvider({ children }: { children: ReactNode }) {
  const { data } = useRouteQuery(getTilesRoute, {});
  return <StreetsContext value={data?.streets ?? NO_STREETS}>{children}</StreetsContext>;
}
