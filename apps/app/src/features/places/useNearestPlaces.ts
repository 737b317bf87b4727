import { boxAround } from '@relief/domain/geo/box';
import { distanceKm, roundTo, type Point } from '@relief/domain/geo/point';
import { MINUTE, SECOND } from '@relief/domain/limits';
import { ALL_MAPS_CHANNEL } from '@relief/domain/live/channels';
import type { Place } from '@relief/domain/places/place';
import { listNearestPlacesRoute } from '@relief/domain/places/routes';
import { useEffect } from 'react';

import { useConnection } from '../../data/useConnection';
import { usePreference } from '../../data/usePreference';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useDevicePosition, useLastRegion } from '../location';

const WATCHED_RADIUS_KM = 50;

type NearPlace = Place & { distanceKm: number };

/** Open ones first, then by distance. With no network it gives the last list that was loaded. */
export function useNearestPlaces(around: Point | null | undefined, { live = false } = {}) {
  const { online } = useConnection();
  // To 0.1°: it goes into an address and outlives a sign-out, and a short walk keeps the same list.
  const [lastLoaded, remember] = usePreference<Point | null>('placesAround', null);
  const wanted = around && { lat: roundTo(around.lat, 1), lng: roundTo(around.lng, 1) };
  const center = (online ? wanted : lastLoaded) ?? lastLoaded ?? wanted;

  const query = useRouteQuery(
    listNearestPlacesRoute,
    { query: center ?? { lat: 0, lng: 0 } },
    {
      enabled: Boolean(center),
      persist: true,
      once: !live,
      freshMs: live ? 0 : 10 * MINUTE,
      live:
        live && center
          ? {
              channel: ALL_MAPS_CHANNEL,
              box: boxAround(center, WATCHED_RADIUS_KM),
              when: (change) => change.type === 'place',
              throttleMs: 2 * SECOND,
            }
          : undefined,
    },
  );
  const isNew = query.data && (center?.lat !== lastLoaded?.lat || center?.lng !== lastLoaded?.lng);
  useEffect(() => {
    if (isNew && center) remember(center);
  }, [isNew, center, remember]);

  const from = around ?? center;
  const places = (query.data?.places ?? [])
    .map((place): NearPlace => ({ ...place, distanceKm: from ? distanceKm(from, place) : 0 }))
    .sort(
      (first, second) =>
        Number(second.state === 'open') - Number(first.state === 'open') ||
        first.distanceKm - second.distanceKm,
    );
  return { query, places };
}

/** Loads the nearest places while there is a network, for when there is none. */
export function KeepPlacesOffline() {
  const { position } = useDevicePosition();
  const { region } = useLastRegion();
  useNearestPlaces(position ?? region?.center);
  return null;
}
