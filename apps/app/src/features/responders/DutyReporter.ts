import { distanceKm } from '@relief/domain/geo/point';
import { MINUTE, SECOND } from '@relief/domain/limits';
import { moveResponderRoute } from '@relief/domain/responders/routes';
import { useEffect, useEffectEvent } from 'react';

import { useClient } from '../../data/useClient';
import { getFix, getPermission, watchPosition } from '../../platform/location';
import type { Fix } from '../../platform/locationTypes';
import { isAppVisible } from '../../platform/visibility';
import { dutyPosition, isCurrent, useOwnResponder } from './useOwnResponder';

const CHECK_EVERY = 20 * SECOND;
/** The public point is no finer than this. */
const NOTABLE_MOVE_KM = 0.1;
/** Well inside the 30 minutes after which a responder shows as stale. */
const REPORT_AT_LEAST_EVERY = 10 * MINUTE;

/** Shares a responder's position while they are on duty, whichever screen is open. Draws nothing. */
export function DutyReporter(): null {
  const client = useClient();
  const own = useOwnResponder();
  const known = own.data ? dutyPosition(own.data) : null;

  const reportIfDue = useEffectEvent(async (watched: Fix | undefined) => {
    if (!own.data || !known || !isAppVisible()) return;
    const isOverdue =
      client.serverClock.now() - Date.parse(own.data.updatedAt) >= REPORT_AT_LEAST_EVERY;
    let point =
      watched && isCurrent(watched) && distanceKm(watched, known) >= NOTABLE_MOVE_KM
        ? watched
        : undefined;
    if (!point && isOverdue) {
      const result = await getFix();
      if (result.ok) point = result.fix;
    }
    if (!point || !isCurrent(point)) return;
    // A report that fails is simply due again at the next check.
    const body = { lat: point.lat, lng: point.lng };
    await client.api.call(moveResponderRoute, { body }).then(own.refetch, () => undefined);
  });

  const isOnDuty = known !== null;
  useEffect(() => {
    if (!isOnDuty) return undefined;
    let stop: (() => void) | undefined;
    let isOver = false;
    void getPermission().then((permission) => {
      if (isOver || permission !== 'granted') return;
      let watched: Fix | undefined;
      const stopWatching = watchPosition((fix) => (watched = fix));
      const timer = setInterval(() => void reportIfDue(watched), CHECK_EVERY);
      stop = () => {
        stopWatching();
        clearInterval(timer);
      };
    });
    return () => {
      isOver = true;
      stop?.();
    };
  }, [isOnDuty]);

  return null;
}
