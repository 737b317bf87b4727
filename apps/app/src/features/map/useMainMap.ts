import { isOfKind } from '@relief/client/outbox/item';
import { boxContains } from '@relief/domain/geo/box';
import type { Marker } from '@relief/domain/live/change';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useLiveMap } from '../../data/useLiveMap';
import { useOutbox } from '../../data/useOutbox';
import { useKeys } from '../../platform/useKeys';
import type { MapHandle } from '../../ui/map/MapView';
import { useDisasters } from '../disasters';
import { useMapState } from './MapProvider';

const OWN_POST_ZOOM = 13;
/** Further out than this, a new post is lost among the others. */
const REGION_ZOOM = 8;

/** The Map screen: `map` holds the props of `LiveMap`, and `chosen` the last marker pressed. */
export function useMainMap() {
  const { filter, viewport, setViewport } = useMapState();
  const live = useLiveMap(viewport?.box ?? null, viewport?.zoom ?? 0, filter);
  const [chosen, onSelect] = useState<Marker | null>(null);
  const mapRef = useRef<MapHandle>(null);
  useKeys(chosen ? { Escape: () => onSelect(null) } : {});

  const disasters = useDisasters().data?.events;
  const showDisaster = useEffectEvent((eventId: string | undefined) => {
    const disaster = disasters?.find(({ id }) => id === eventId);
    if (disaster) mapRef.current?.show({ box: disaster.bbox });
  });
  useEffect(() => showDisaster(filter.eventId), [filter.eventId]);

  // Whoever has just posted expects to see the post.
  const ownPost = useOutbox().items.filter(isOfKind('status', 'request')).at(-1);
  const showOwnPost = useEffectEvent(() => {
    if (!ownPost) return;
    const { lat, lng } = ownPost.input.body;
    const inSight =
      viewport && viewport.zoom >= REGION_ZOOM && boxContains(viewport.box, { lat, lng });
    if (!inSight) mapRef.current?.show({ center: { lat, lng }, zoom: OWN_POST_ZOOM });
  });
  useEffect(() => showOwnPost(), [ownPost?.id]);

  const current = live.markers.find(({ id }) => id === chosen?.id);
  // As it now stands. One that has left the map is dropped, unless a cluster may hold it.
  const selected = current ?? (live.clusters.length > 0 ? chosen : null);
  return {
    map: { live, filter, mapRef, selected, onSelect, onViewChange: setViewport },
    chosen,
    viewport,
  };
}
