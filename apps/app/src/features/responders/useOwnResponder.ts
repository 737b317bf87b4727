import { hasRole } from '@relief/domain/accounts/roles';
import type { Point } from '@relief/domain/geo/point';
import { PERIODS } from '@relief/domain/limits';
import type { Responder } from '@relief/domain/responders/responder';
import { getResponderRoute } from '@relief/domain/responders/routes';

import { useRouteQuery } from '../../data/useRouteQuery';
import { useSession } from '../../data/useSession';
import type { Fix } from '../../platform/locationTypes';

/** The signed-in responder's own status, position and equipment. */
export function useOwnResponder() {
  const { user } = useSession();
  const enabled = hasRole(user, 'responder');
  const query = useRouteQuery(
    getResponderRoute,
    { params: { id: user?.id ?? '' } },
    { enabled, persist: true },
  );
  return enabled ? query : { ...query, data: undefined };
}

/** Where a responder is. Off duty, the last position says nothing about that. */
export function dutyPosition({ status, lat, lng }: Responder): Point | null {
  return status === 'offline' || lat === null || lng === null ? null : { lat, lng };
}

/** An old fix is never reported as where a responder is now. */
export function isCurrent(fix: Fix): boolean {
  return Date.now() - fix.takenAt <= PERIODS.positionFixCurrent;
}
