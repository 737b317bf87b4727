import { getMapRoute } from '@relief/domain/map/routes';
import { useMemo, useState } from 'react';

import { useRouteQuery } from '../../data/useRouteQuery';
import { WORLD_FOCUS, type MapFocus } from '../../ui/map/mapItem';
import { useDisasters } from '../disasters';
import { useDevicePosition, useLastRegion } from '../location';
import { openingFocus } from './openingFocus';

/** The whole world, without the places, which may cover a country where nothing is happening. */
const OVERVIEW = { query: { type: 'request,responder,status', zoom: 9 } };

/** Where a map opens. It follows what is learnt, until `settle` says that the user has taken over. */
export function useOpeningFocus() {
  const [settled, setSettled] = useState<MapFocus>();
  const { position } = useDevicePosition();
  const disasters = useDisasters().data;
  const overview = useRouteQuery(getMapRoute, OVERVIEW, { enabled: !settled }).data;
  const guess = useLastRegion().region ?? WORLD_FOCUS;

  const known = useMemo(() => {
    const posts = overview ? [...overview.clusters, ...overview.markers] : [];
    return openingFocus(position, overview ? (disasters?.events ?? []) : [], posts);
  }, [position, disasters, overview]);

  const focus = settled ?? known ?? guess;
  return { focus, isGuess: !settled && !known, settle: () => setSettled(focus) };
}
