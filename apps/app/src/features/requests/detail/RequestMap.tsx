import { boxAround } from '@relief/domain/geo/box';
import { publicPoint } from '@relief/domain/geo/point';
import { DISTANCES_KM } from '@relief/domain/limits';
import { ALL_MAPS_CHANNEL } from '@relief/domain/live/channels';
import { isLive } from '@relief/domain/requests/vocabulary';
import { getResponderRoute } from '@relief/domain/responders/routes';

import { useRouteQuery } from '../../../data/useRouteQuery';
import { useT } from '../../../i18n/useT';
import { DetailMap } from '../../../ui/map/DetailMap';
import type { MapItem } from '../../../ui/map/mapItem';
import { requestTitle } from '../../../ui/RequestRow';
import type { RequestContent } from '../form/requestForm';

interface RequestMapProps {
  request: RequestContent & { state?: string };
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
    look: { type: 'request', category, urgency, closed: !isLive(request.state ?? 'open') },
  };
  const items: [MapItem, ...MapItem[]] = [place];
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
  return <DetailMap label={t('requests.mapLabel')} items={items} />;
}
