import { boxAround, boxOfPoints } from '@relief/domain/geo/box';
import { distanceKm, publicPoint } from '@relief/domain/geo/point';
import { DISTANCES_KM } from '@relief/domain/limits';
import { ALL_MAPS_CHANNEL } from '@relief/domain/live/channels';
import { getResponderRoute } from '@relief/domain/responders/routes';

import { useRouteQuery } from '../../../data/useRouteQuery';
import { useT } from '../../../i18n/useT';
import { type MapItem, STREET_ZOOM } from '../../../ui/map/mapItem';
import { MapView } from '../../../ui/map/MapView';
import { requestTitle } from '../../../ui/RequestRow';
import type { RequestContent } from '../form/requestForm';

/** Nearer than this, fitting both markers would zoom in past the streets. */
const SAME_STREET_KM = 0.25;

interface RequestMapProps {
  request: RequestContent;
  /** The responder who holds it, shown while they are on duty. */
  responderId?: string | null;
}

export function RequestMap({ request, responderId }: RequestMapProps) {
  const t = useT();
  const { lat, lng, category, urgency } = request;
  const { data: responder } = useRouteQuery(
    getResponderRoute,
    { params: { id: responderId ?? '' } },
    {
      enabled: Boolean(responderId),
      live: {
        channel: ALL_MAPS_CHANNEL,
        box: boxAround(publicPoint(request), DISTANCES_KM.assignment),
        when: (change) => change.id === responderId,
      },
    },
  );

  const place: MapItem = {
    id: 'request',
    lat,
    lng,
    label: requestTitle(request, t),
    look: { type: 'request', category, urgency },
  };
  const items = [place];
  if (
    responderId &&
    responder &&
    responder.status !== 'offline' &&
    responder.lat !== null &&
    responder.lng !== null
  ) {
    const { id, displayName: label, status } = responder;
    items.push({
      id,
      label,
      lat: responder.lat,
      lng: responder.lng,
      look: { type: 'responder', status },
    });
  }
  const isSpread = items.some((item) => distanceKm(item, place) > SAME_STREET_KM);
  const box = isSpread ? boxOfPoints(items) : undefined;
  return (
    <MapView
      still
      height={160}
      label={t('requests.mapLabel')}
      items={items}
      focus={box ? { box } : { center: { lat, lng }, zoom: STREET_ZOOM - 1 }}
    />
  );
}
