import { AREA_DEGREES, areaCenter } from '@relief/domain/geo/area';
import { boxOfPoints, type Box } from '@relief/domain/geo/box';
import { publicPoint } from '@relief/domain/geo/point';
import type { Marker } from '@relief/domain/live/change';
import { getRequestRoute } from '@relief/domain/requests/routes';
import { getStatusRoute } from '@relief/domain/statuses/routes';
import { memo, useEffect, useMemo, useRef, useState } from 'react';

import { useRouteQuery } from '../../data/useRouteQuery';
import type { MapHandle } from '../../ui/map/MapView';
import { LiveMapPane } from '../map';
import type { Selection } from './selection';
import type { Choices } from './useChoices';

function boxOfArea(id: string): Box {
  const { lat, lng } = areaCenter(id);
  const half = AREA_DEGREES / 2;
  return [lng - half, lat - half, lng + half, lat + half];
}

/** A post may be chosen from a list while it is in a cluster, or off the map altogether. */
function usePostMarker(selection: Selection): Marker | undefined {
  const read = (id = '') => [{ params: { id } }, { enabled: Boolean(id) }] as const;
  const request = useRouteQuery(getRequestRoute, ...read(selection.request)).data;
  const status = useRouteQuery(getStatusRoute, ...read(selection.status)).data;
  return useMemo(() => {
    const post = request ?? status;
    if (!post) return undefined;
    const { id, author, createdAt } = post;
    const common = {
      id,
      ...publicPoint(post),
      userType: author.userType,
      at: createdAt,
      version: 0,
    };
    if ('preset' in post) return { ...common, type: 'status', state: post.preset };
    const { state, category, urgency, headcount } = post;
    return { ...common, type: 'request', state, category, urgency, headcount };
  }, [request, status]);
}

interface DashboardMapProps {
  event: Choices['event'];
  filters: Choices['queue']['filters'];
  selection: Selection;
  onSelect: (selection: Selection) => void;
}

/** It loads its own markers, and has no use for the dashboard's counts and rows. */
export const DashboardMap = memo(function DashboardMap(props: DashboardMapProps) {
  const { event, selection, onSelect } = props;
  const { category, urgency, area } = props.filters;
  const eventId = event?.id;
  const map = useRef<MapHandle>(null);
  const [pressed, setPressed] = useState<Marker | null>(null);
  const post = usePostMarker(selection);
  const filter = useMemo(() => ({ eventId, category, urgency }), [eventId, category, urgency]);
  const areas = useMemo(() => area.map((id) => ({ id, box: boxOfArea(id) })), [area]);

  const eventBox = event?.bbox;
  useEffect(() => {
    const corners = areas.flatMap(({ box: [west, south, east, north] }) => [
      { lat: south, lng: west },
      { lat: north, lng: east },
    ]);
    const box = corners.length > 0 ? boxOfPoints(corners) : eventBox;
    if (box) map.current?.show({ box });
  }, [areas, eventBox]);

  return (
    <LiveMapPane
      mapRef={map}
      filter={filter}
      areas={areas}
      selected={post ?? (pressed?.id === selection.responder ? pressed : null)}
      onSelect={(marker) => {
        setPressed(marker);
        if (marker && marker.type !== 'place') onSelect({ [marker.type]: marker.id });
      }}
    />
  );
});
