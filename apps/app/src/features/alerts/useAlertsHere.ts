import type { Alert } from '@relief/domain/alerts/alert';
import { listAlertsRoute } from '@relief/domain/alerts/routes';
import { distanceKm, publicPoint, type Point } from '@relief/domain/geo/point';
import { useEffect, useEffectEvent, useState } from 'react';

import { useConnection } from '../../data/useConnection';
import { useDraft } from '../../data/useDraft';
import { useNow } from '../../data/useNow';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useLanguage } from '../../i18n/useLanguage';
import { useDevicePosition } from '../location';
import { lastsAt } from './describeAlert';
import { ALERT_CHANGES } from './queries';

/** With no network, the last answer stands until the device is further than this from its point. */
const SAME_PLACE_KM = 2;

/** The alerts that hold the device. It never asks for permission, and sends a rounded point. */
export function useAlertsHere(): Alert[] {
  const { online } = useConnection();
  const { position } = useDevicePosition();
  // Kept as a draft, since drafts are cleared at sign-out and this says where someone was.
  const stored = useDraft<Point>('alertsAround');
  const [answered, setAnswered] = useState<Point>();
  const last = answered ?? stored.draft;

  const here = position && publicPoint(position);
  const isNearLast = last && (!here || distanceKm(here, last) <= SAME_PLACE_KM);
  const point = !online && isNearLast ? last : here;
  const { data } = useRouteQuery(
    listAlertsRoute,
    { query: { ...point, language: useLanguage().code } },
    { enabled: Boolean(point), persist: true, once: true, live: ALERT_CHANGES },
  );
  if (data && point && (point.lat !== answered?.lat || point.lng !== answered.lng)) {
    setAnswered(point);
  }

  const alerts = ((point && data?.alerts) ?? []).filter(lastsAt(useNow()));
  const isInside = alerts.length > 0;
  const store = useEffectEvent(() => {
    if (answered && isInside) stored.save(answered);
  });
  useEffect(() => store(), [answered, isInside]);
  return alerts;
}
