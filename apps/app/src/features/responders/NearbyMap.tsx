import type { Point } from '@relief/domain/geo/point';
import type { HelpRequest } from '@relief/domain/requests/request';
import { useState } from 'react';

import { useT } from '../../i18n/useT';
import { type MapItem } from '../../ui/map/mapItem';
import { MapView } from '../../ui/map/MapView';
import { requestTitle } from '../../ui/RequestRow';
import { useNearbyRequests } from './useNearbyRequests';

/** Shows about a town's width. */
const TOWN_ZOOM = 11;

interface NearbyMapProps {
  around: Point;
  jobs: HelpRequest[];
  selectedId: string | undefined;
  onOpen: (requestId: string) => void;
}

/** The panel's own lists on a map, for a wide screen. */
export function NearbyMap({ around, jobs, selectedId, onOpen }: NearbyMapProps) {
  const t = useT();
  const nearby = useNearbyRequests(around, 0).data?.requests ?? [];
  // The map stays where the user left it while their own position moves on.
  const [focus] = useState({ center: around, zoom: TOWN_ZOOM });
  const requests = [...jobs, ...nearby.filter(({ id }) => !jobs.some((job) => job.id === id))];
  const items = requests.map((request): MapItem => {
    const { id, lat, lng, category = 'other', urgency = 'low' } = request;
    return {
      id,
      lat,
      lng,
      label: requestTitle(request, t),
      look: { type: 'request', category, urgency },
    };
  });
  return (
    <MapView
      label={t('responders.nearbyMap')}
      focus={focus}
      items={items}
      here={around}
      selectedId={selectedId}
      onSelect={onOpen}
    />
  );
}
